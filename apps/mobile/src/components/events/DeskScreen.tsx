import { listDeskRows, type PostedEvent } from "@pickleball/shared";
import { router } from "expo-router";

import { useEventEntriesQuery } from "@/api/eventsApi";
import { Button, Empty, Failed, Loaded, Loading, RowGroup, Screen, Text } from "@/components/ui";
import { useRoutedEvent } from "@/hooks/events/useRoutedEvent";
import { useSession } from "@/hooks/session/useSession";

import { describePlaces } from "./describeEvent";
import { DeskLine } from "./DeskLine";
import { EventUnavailable } from "./EventUnavailable";
import { WalkInForm } from "./WalkInForm";

function Desk({ event }: { event: PostedEvent }) {
  const entries = useEventEntriesQuery(event.id);
  const { session, status, reload } = useSession(event.sessionId);
  return (
    <Screen
      title="Check-in desk"
      subtitle={`${event.title} · ${event.code}`}
      footer={
        event.isHost && (
          <Button
            kind="primary"
            label="Open session"
            onPress={() => router.navigate(`/session/${event.sessionId}`)}
          />
        )
      }
    >
      <Loaded query={entries}>
        {({ items }) => {
          if (status === "loading") return <Loading />;
          if (!session) return <Failed error="The session can't be loaded" onRetry={reload} />;
          const rows = listDeskRows(session, items);
          return (
            <>
              <Text role="status" variant="score">
                {rows.filter((row) => row.state === "checked_in").length} checked in
              </Text>
              <Text tone="muted">
                {describePlaces(event)}. Whoever checks in is drawn from the next round.
              </Text>
              <WalkInForm sessionId={session.id} />
              {rows.length === 0 && (
                <Empty icon="users" title="Nobody has joined yet" hint="Share the code, or add a walk-in." />
              )}
              <RowGroup>
                {rows.map((row) => (
                  <DeskLine key={row.id} row={row} session={session} />
                ))}
              </RowGroup>
            </>
          );
        }}
      </Loaded>
    </Screen>
  );
}

export function DeskScreen() {
  const routed = useRoutedEvent();
  return routed.event && !routed.isGone ? <Desk event={routed.event} /> : <EventUnavailable {...routed} />;
}
