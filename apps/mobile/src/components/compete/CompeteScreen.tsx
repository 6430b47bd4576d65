import { TOURNAMENT_KINDS, WEEKDAY_NAMES } from "@pickleball/shared";
import { router, useFocusEffect } from "expo-router";
import { useCallback } from "react";

import { useLeaguesQuery, useTournamentsQuery } from "@/api/competeApi";
import { Button, Empty, ListRow, Loaded, Row, RowGroup, Screen, Section } from "@/components/ui";

import { StatusBadge } from "./StatusBadge";
import { showDayAndClock } from "./times";

export function CompeteScreen() {
  const [leagues, tournaments] = [useLeaguesQuery(), useTournamentsQuery()];
  const [reloadLeagues, reloadTournaments] = [leagues.refetch, tournaments.refetch];
  useFocusEffect(
    useCallback(() => {
      void reloadLeagues();
      void reloadTournaments();
    }, [reloadLeagues, reloadTournaments])
  );

  const footer = (
    <Row>
      <Button grow label="New tournament" onPress={() => router.push("/new-tournament")} />
      <Button grow kind="primary" label="New league" onPress={() => router.push("/new-league")} />
    </Row>
  );
  return (
    <Screen title="Leagues" place="tab" footer={footer}>
      <Section title="My leagues">
        <Loaded query={leagues}>
          {({ items }) =>
            items.length === 0 ? (
              <Empty icon="calendar" title="No leagues yet" hint="Start one, or ask an admin to add you." />
            ) : (
              <RowGroup>
                {items.map(({ id, name, season, weekday }) => (
                  <ListRow
                    key={id}
                    icon="calendar"
                    title={name}
                    detail={`${season} · ${WEEKDAY_NAMES[weekday]}s`}
                    onPress={() => router.push(`/league/${id}`)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </Section>
      <Section title="My tournaments">
        <Loaded query={tournaments}>
          {({ items }) =>
            items.length === 0 ? (
              <Empty icon="award" title="No tournaments yet" hint="Build a schedule for 4 to 32 teams." />
            ) : (
              <RowGroup>
                {items.map(({ id, name, kind, startsAt, status }) => (
                  <ListRow
                    key={id}
                    title={name}
                    detail={`${TOURNAMENT_KINDS[kind]} · ${showDayAndClock(startsAt)}`}
                    trailing={<StatusBadge status={status} />}
                    onPress={() => router.push(`/tournament/${id}`)}
                  />
                ))}
              </RowGroup>
            )
          }
        </Loaded>
      </Section>
    </Screen>
  );
}
