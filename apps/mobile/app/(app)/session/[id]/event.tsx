export { PostEventScreen as default } from "@/components/events/PostEventScreen";
