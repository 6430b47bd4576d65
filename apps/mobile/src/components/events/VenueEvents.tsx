import { Section, Text } from "@/components/ui";

import { EventList } from "./EventList";

export function VenueEvents({ venueId }: { venueId: string }) {
  return (
    <Section title="Events here">
      <EventList
        filter={{ venueId }}
        empty={
          <Text tone="muted">No events yet. To hold one here, make a session and post it as an event.</Text>
        }
      />
    </Section>
  );
}
