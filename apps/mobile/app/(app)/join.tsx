export { JoinScreen as default } from "@/components/events/JoinScreen";
