import { eventPath } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { IconButton, Screen, TabStrip } from "@/components/ui";
import { useRoutedEvent } from "@/hooks/events/useRoutedEvent";

import { EventActions } from "./EventActions";
import { EventFacts } from "./EventFacts";
import { EventStandings } from "./EventStandings";
import { EventUnavailable } from "./EventUnavailable";

const TABS = [
  { value: "details", label: "Details" },
  { value: "standings", label: "Standings" }
];

export function EventScreen() {
  const routed = useRoutedEvent();
  const [tab, setTab] = useState("details");
  const { event } = routed;
  if (!event || routed.isGone) return <EventUnavailable {...routed} />;
  return (
    <Screen
      title={event.title}
      actions={
        event.isHost && (
          <IconButton
            icon="edit-2"
            label="Edit event"
            onPress={() => router.push(`${eventPath(event.code)}/edit`)}
          />
        )
      }
      wide
      view={tab}
      pinned={<TabStrip label="Event" options={TABS} value={tab} onChange={setTab} />}
      footer={<EventActions event={event} />}
    >
      {tab === "details" ? <EventFacts event={event} /> : <EventStandings eventId={event.id} />}
    </Screen>
  );
}
