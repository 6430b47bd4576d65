import {
  eventPath,
  MAX_SESSION_PLAYERS,
  MAX_SINGLE_COURT_PLAYERS,
  type EventDetails,
  type PostedEvent
} from "@pickleball/shared";
import { Redirect, router } from "expo-router";
import { useState } from "react";

import { useChangeEventMutation } from "@/api/eventsApi";
import { Button, ConfirmSheet, Note, toastDone } from "@/components/ui";
import { useRoutedEvent } from "@/hooks/events/useRoutedEvent";
import { useSession } from "@/hooks/session/useSession";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";

import { EventForm } from "./EventForm";
import { EventUnavailable } from "./EventUnavailable";

/** Once play has started, ending it is the live screen's job. */
function CancelEvent({ sessionId }: { sessionId: string }) {
  const { session } = useSession(sessionId);
  const { attempt } = useSessionCommands(sessionId);
  const [isAsking, setAsking] = useState(false);
  if (session?.status !== "draft") return null;
  return (
    <>
      <Button kind="danger" icon="slash" label="Cancel event" onPress={() => setAsking(true)} />
      {isAsking && (
        <ConfirmSheet
          destructive
          title="Cancel this event?"
          message="Its session is cancelled too, and those who joined are told. This can't be undone."
          confirmLabel="Cancel the event"
          cancelLabel="Keep it"
          onConfirm={async () => (await attempt({ type: "cancel" })) && router.dismissTo("/")}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function EditEventForm({ event }: { event: PostedEvent }) {
  const { id, code, joinedCount, format } = event;
  const [changeEvent] = useChangeEventMutation();
  const [start] = useState(event);
  const max = format === "single_court" ? MAX_SINGLE_COURT_PLAYERS : MAX_SESSION_PLAYERS;

  async function save(details: EventDetails) {
    await changeEvent({ ...details, id }).unwrap();
    router.dismissTo(eventPath(code));
    toastDone("Event saved");
  }

  return (
    <EventForm
      title="Edit event"
      saveLabel="Save"
      start={start}
      places={{ min: Math.max(1, joinedCount), max }}
      onSave={save}
    >
      <Note text="The code and the QR stay the same. Those who joined are told of a new time or venue." />
      <CancelEvent sessionId={event.sessionId} />
    </EventForm>
  );
}

export function EditEventScreen() {
  const routed = useRoutedEvent();
  const { event } = routed;
  if (!event || routed.isGone) return <EventUnavailable {...routed} />;
  return event.isHost ? <EditEventForm event={event} /> : <Redirect href={eventPath(event.code)} />;
}
