export { DeskScreen as default } from "@/components/events/DeskScreen";
