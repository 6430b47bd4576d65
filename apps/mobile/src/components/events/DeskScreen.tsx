import { listDeskRows, type PostedEvent } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { useEventEntriesQuery } from "@/api/eventsApi";
import { Button, Column, Empty, Failed, Loaded, Loading, Row, RowGroup, Screen, Text } from "@/components/ui";
import { useRoutedEvent } from "@/hooks/events/useRoutedEvent";
import { useSession } from "@/hooks/session/useSession";
import { PAGE_PADDING } from "@/theme";

import { describePlaces } from "./describeEvent";
import { DeskLine } from "./DeskLine";
import { EventUnavailable } from "./EventUnavailable";
import { WalkInForm } from "./WalkInForm";

const simplify = (name: string) =>
  name
    .normalize("NFD")
    .replace(/[\u0300-\u036f]/g, "")
    .trim()
    .toLowerCase();

function Desk({ event }: { event: PostedEvent }) {
  const entries = useEventEntriesQuery(event.id);
  const { session, status, reload } = useSession(event.sessionId);
  const [typed, setTyped] = useState("");
  const rows = session && entries.data && listDeskRows(session, entries.data.items);
  const shown = rows?.filter(({ name }) => simplify(name).includes(simplify(typed))) ?? [];

  const pinned = rows && (
    <Column gap={8} style={{ paddingHorizontal: PAGE_PADDING }}>
      <Row wrap style={{ justifyContent: "space-between", rowGap: 0 }}>
        <Text role="status" variant="title" tone="accentText" maxFontSizeMultiplier={1.4}>
          {rows.filter((row) => row.state === "checked_in").length} checked in
        </Text>
        <Text tone="muted" maxFontSizeMultiplier={1.4}>
          {describePlaces(event)}
        </Text>
      </Row>
      <WalkInForm sessionId={event.sessionId} name={typed} onChange={setTyped} />
    </Column>
  );
  const openSession = () => router.navigate(`/session/${event.sessionId}`);

  return (
    <Screen
      title="Check-in desk"
      subtitle={`${event.code} · ${event.title}`}
      pinned={pinned}
      footer={event.isHost && <Button kind="primary" label="Open session" onPress={openSession} />}
    >
      <Loaded query={entries}>
        {() => {
          if (status === "loading") return <Loading />;
          if (!session) return <Failed error="The session can't be loaded" onRetry={reload} />;
          if (shown.length === 0)
            return typed ? (
              <Empty icon="user-plus" title="Not on the list" hint="Tap Add to check them in as a walk-in." />
            ) : (
              <Empty icon="users" title="Nobody has joined yet" hint="Share the code, or add a walk-in." />
            );
          return (
            <>
              <RowGroup>
                {shown.map((row) => (
                  <DeskLine key={row.id} row={row} session={session} />
                ))}
              </RowGroup>
              <Text variant="small" tone="muted">
                Whoever checks in is drawn from the next round. The button beside a switch marks a no-show,
                which frees the place.
              </Text>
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
