import { router } from "expo-router";

import { HomeEvents, JoinActions } from "@/components/events/HomeEvents";
import { playAgainPath } from "@/components/setup/playAgainPath";
import {
  Button,
  Card,
  Column,
  Columns,
  Empty,
  ListRow,
  Loading,
  RowGroup,
  Screen,
  Section
} from "@/components/ui";
import { useSessionList } from "@/hooks/session/useSessionList";
import { useMe } from "@/hooks/useMe";

import { ActiveSessions } from "./ActiveSessions";
import { PastSessionRow } from "./SessionRows";
import { listSomeNames } from "./sessionWords";

const PAST_SHOWN = 3;

export function HomeScreen() {
  const me = useMe();
  const live = useSessionList("live");
  const drafts = useSessionList("draft");
  const past = useSessionList("past");
  const last = past.items.find((it) => it.hostId === me.id && it.status === "finished");
  return (
    <Screen wide place="tab" title="Home">
      <Columns>
        <>
          <ActiveSessions live={live} drafts={drafts} />
          <Column gap={8}>
            <Button
              kind="primary"
              icon="zap"
              label="Quick start"
              onPress={() => router.push("/quick-start")}
            />
            <Button icon="plus" label="New session" onPress={() => router.push("/new-session")} />
            <JoinActions />
            {last && (
              <Card style={{ paddingVertical: 0 }}>
                <ListRow
                  icon="repeat"
                  title="Same people as last time"
                  detail={listSomeNames(last)}
                  onPress={() => router.push(playAgainPath(last))}
                />
              </Card>
            )}
          </Column>
        </>
        <>
          <HomeEvents />
          {past.items.length > 0 && (
            <Section
              title="Past sessions"
              action={<Button kind="quiet" label="See all" onPress={() => router.push("/history")} />}
            >
              <RowGroup>
                {past.items.slice(0, PAST_SHOWN).map((session) => (
                  <PastSessionRow key={session.id} session={session} />
                ))}
              </RowGroup>
            </Section>
          )}
          {live.items.length + drafts.items.length + past.items.length === 0 &&
            (past.isLoading ? (
              <Loading />
            ) : (
              <Empty
                icon="sun"
                title={past.isError ? "No sessions on this phone" : "No sessions yet"}
                hint="Quick start is for two to four people on one court. New session has every format."
              />
            ))}
        </>
      </Columns>
    </Screen>
  );
}
