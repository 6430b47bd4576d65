export { VenueFormScreen as default } from "@/components/venues/VenueForm";
