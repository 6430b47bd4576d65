export { NearbyScreen as default } from "@/components/events/NearbyScreen";
