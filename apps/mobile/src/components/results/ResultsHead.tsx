import { formatLabel, listSessionResults, type Session, type StandingRow } from "@pickleball/shared";

import { dayOf, titleOf } from "@/components/home/sessionWords";
import { countOf, describeRules } from "@/components/live/wording";
import { Card, Column, Text } from "@/components/ui";

const MOST_WINNERS_NAMED = 4;

function labelLeaders({ status }: Session, count: number) {
  if (status !== "finished") return "In the lead";
  return count === 1 ? "Winner" : "Joint winners";
}

export function ResultsHead({ session, rows }: { session: Session; rows: StandingRow[] }) {
  const games = listSessionResults(session).length;
  const leaders = rows.filter((row) => row.rank === 1).map((row) => row.name);
  const facts = [dayOf(session), session.theme && formatLabel(session.format), countOf(games, "game")];
  return (
    <Column>
      <Column gap={2}>
        <Text variant="title">{titleOf(session)}</Text>
        <Text variant="small" tone="muted">
          {`${facts.filter(Boolean).join(" · ")}\n${describeRules(session)}`}
        </Text>
      </Column>
      {games > 0 && leaders.length <= MOST_WINNERS_NAMED && (
        <Card highlighted style={{ gap: 2 }}>
          <Text variant="label" tone="accentText">
            {labelLeaders(session, leaders.length)}
          </Text>
          <Text variant="title">{leaders.join(", ")}</Text>
        </Card>
      )}
    </Column>
  );
}
