export { VenuesScreen as default } from "@/components/venues/VenuesScreen";
