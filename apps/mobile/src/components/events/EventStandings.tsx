import { useEventPlayQuery } from "@/api/eventsApi";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { Empty, Loaded } from "@/components/ui";

export function EventStandings({ eventId }: { eventId: string }) {
  const play = useEventPlayQuery(eventId);
  return (
    <Loaded query={play}>
      {({ roundNumber, standings, standingsRule }) =>
        roundNumber === 0 ? (
          <Empty icon="bar-chart-2" title="Play hasn't started" hint="Standings show here as games finish." />
        ) : (
          <StandingsTable rows={standings} explanation={standingsRule} />
        )
      }
    </Loaded>
  );
}
