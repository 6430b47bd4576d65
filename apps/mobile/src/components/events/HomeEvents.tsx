import { router } from "expo-router";

import { Button, Row, Section, Text } from "@/components/ui";
import { useMyEvents } from "@/hooks/events/useMyEvents";

import { EventList } from "./EventList";

export function JoinActions() {
  return (
    <Row>
      <Button grow icon="hash" label="Join by code" onPress={() => router.push("/join")} />
      <Button grow icon="camera" label="Scan QR" onPress={() => router.push("/join?scan=1")} />
    </Row>
  );
}

export function HomeEvents() {
  const mine = useMyEvents();
  return (
    <>
      <Section title="My upcoming events">
        <EventList
          filter={{ list: "mine" }}
          lastSeen={mine}
          empty={<Text tone="muted">Events that you join or host show here.</Text>}
        />
      </Section>
      <Section title="Events at my venues">
        <EventList
          filter={{ list: "myVenues" }}
          except={mine}
          empty={<Text tone="muted">Nothing new. Events at the venues that you join show here.</Text>}
        />
        <Button icon="map-pin" label="Nearby events" onPress={() => router.push("/nearby")} />
      </Section>
    </>
  );
}
