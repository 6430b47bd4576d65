export { NewGroupScreen as default } from "@/components/chat/NewGroupScreen";
