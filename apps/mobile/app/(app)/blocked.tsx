export { BlockedScreen as default } from "@/components/chat/BlockedScreen";
