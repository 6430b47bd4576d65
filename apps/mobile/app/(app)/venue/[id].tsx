export { VenueScreen as default } from "@/components/venues/VenueScreen";
