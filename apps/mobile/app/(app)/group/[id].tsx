export { GroupScreen as default } from "@/components/chat/GroupScreen";
