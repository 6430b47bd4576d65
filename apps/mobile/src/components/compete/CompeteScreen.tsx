import { TOURNAMENT_KINDS, WEEKDAY_NAMES } from "@pickleball/shared";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { useLeaguesInfiniteQuery } from "@/api/competeApi";
import { Button, Columns, Empty, ListRow, Loaded, Row, RowGroup, Screen, Section } from "@/components/ui";
import { useSessionList } from "@/hooks/session/useSessionList";
import { useOnReturn } from "@/hooks/useOnReturn";

import { StatusBadge } from "./StatusBadge";
import { showDayAndClock } from "./times";
import { useMyTournaments } from "./tournament/useMyTournaments";

interface ListProps<Item> {
  title: string;
  query: {
    data?: Item[];
    error?: unknown;
    hasNextPage: boolean;
    refetch(): unknown;
    fetchNextPage(): unknown;
  };
  empty: ReactNode;
  children(item: Item): ReactNode;
}

function CompetitionList<Item>({ title, query, empty, children }: ListProps<Item>) {
  useOnReturn(query.refetch);
  return (
    <Section title={title}>
      <Loaded query={query}>
        {(items) => (items.length === 0 ? empty : <RowGroup>{items.map(children)}</RowGroup>)}
      </Loaded>
      {query.hasNextPage && (
        <Button label="Show more" aria-label={`Show more: ${title}`} onPress={() => query.fetchNextPage()} />
      )}
    </Section>
  );
}

export function CompeteScreen() {
  const leagues = useLeaguesInfiniteQuery();
  const tournaments = useMyTournaments();
  const live = useSessionList("live").items;
  const isLive = (id: string) => live.some((session) => session.id === id);

  const footer = (
    <Row>
      <Button grow label="New tournament" onPress={() => router.push("/new-tournament")} />
      <Button grow kind="primary" label="New league" onPress={() => router.push("/new-league")} />
    </Row>
  );
  return (
    <Screen wide title="Leagues" place="tab" footer={footer}>
      <Columns>
        <CompetitionList
          title="My leagues"
          query={{ ...leagues, data: leagues.data?.pages.flatMap((page) => page.items) }}
          empty={
            <Empty icon="calendar" title="No leagues yet" hint="Start one, or ask an admin to add you." />
          }
        >
          {({ id, name, season, weekday }) => (
            <ListRow
              key={id}
              title={name}
              detail={`${season} · ${WEEKDAY_NAMES[weekday]}s`}
              onPress={() => router.push(`/league/${id}`)}
            />
          )}
        </CompetitionList>
        <CompetitionList
          title="My tournaments"
          query={tournaments}
          empty={<Empty icon="award" title="No tournaments yet" hint="Build a schedule for 4 to 32 teams." />}
        >
          {({ id, name, kind, startsAt, status }) => (
            <ListRow
              key={id}
              title={name}
              detail={`${TOURNAMENT_KINDS[kind]}\n${showDayAndClock(startsAt)}`}
              trailing={<StatusBadge status={isLive(id) ? "live" : status} />}
              onPress={() => router.push(`/tournament/${id}`)}
            />
          )}
        </CompetitionList>
      </Columns>
    </Screen>
  );
}
