import { checkInOpensAt, eventPath, holdsPlace, type EntryState, type PostedEvent } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { useJoinEventMutation, useSetEntryMutation } from "@/api/eventsApi";
import { Button, ConfirmSheet, Note, Row, Text } from "@/components/ui";
import { useCheckInWindow } from "@/hooks/events/useCheckInWindow";
import { useMe } from "@/hooks/useMe";
import { useTask } from "@/hooks/useTask";

import { describeStart } from "./describeEvent";

export function EventActions({ event }: { event: PostedEvent }) {
  const { id: eventId, myState, isHost } = event;
  const { id: profileId } = useMe();
  const [join] = useJoinEventMutation();
  const [setEntry] = useSetEntryMutation();
  const [isLeaving, setLeaving] = useState(false);
  const canCheckIn = useCheckInWindow(event.startsAt);
  const { run, busy, error } = useTask((state: EntryState) => {
    setLeaving(false);
    return (state === "joined" ? join(eventId) : setEntry({ eventId, profileId, state })).unwrap();
  });
  const kind = isHost ? "secondary" : "primary";

  return (
    <>
      <Note tone="danger" text={error} />
      {myState === "no_show" && (
        <Note tone="next" text="The host marked you as a no-show. Join again if you are coming." />
      )}
      {myState === "joined" && !canCheckIn && (
        <Text variant="small" tone="muted" center>
          Check-in opens {describeStart(checkInOpensAt(event.startsAt))}
        </Text>
      )}
      <Row>
        {holdsPlace(myState) ? (
          <Button
            grow
            label="Leave"
            disabled={busy}
            onPress={() =>
              myState === "checked_in" || event.status === "full" ? setLeaving(true) : run("left")
            }
          />
        ) : (
          <Button grow kind={kind} label="Join" busy={busy} onPress={() => run("joined")} />
        )}
        {myState === "joined" && canCheckIn && (
          <Button grow kind={kind} label="Check in" busy={busy} onPress={() => run("checked_in")} />
        )}
        {(isHost || myState === "checked_in") && (
          <Button
            grow
            kind={kind}
            label="Open session"
            onPress={() => router.navigate(`/session/${event.sessionId}`)}
          />
        )}
      </Row>
      {isHost && (
        <Button
          kind="primary"
          icon="check-square"
          label="Check-in desk"
          onPress={() => router.push(`${eventPath(event.code)}/desk`)}
        />
      )}
      {isLeaving && (
        <ConfirmSheet
          destructive
          title="Leave this event?"
          message={
            myState === "checked_in"
              ? "You won't be drawn again, and your place goes to someone else. Your results so far stay."
              : "It is full, so you may not get your place back."
          }
          confirmLabel="Leave the event"
          onConfirm={() => run("left")}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
