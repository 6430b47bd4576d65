import { Screen } from "@/components/ui";

export default function VenuesPage() {
  return <Screen place="tab" title="Venues" />;
}
