export { SessionScreen as default } from "@/components/live/SessionScreen";
