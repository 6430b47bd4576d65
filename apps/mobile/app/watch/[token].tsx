export { WatchScreen as default } from "@/components/spectator/WatchScreen";
