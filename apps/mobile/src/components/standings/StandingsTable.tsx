import { RANKING_EXPLANATIONS, type StandingRow } from "@pickleball/shared";
import { useState } from "react";

import { Empty, IconButton, Section, Sheet, Text } from "@/components/ui";

import { FigureTable, type Figure } from "./FigureTable";

type Column = Figure<StandingRow>;
const signed = (value: number) => (value > 0 ? `+${value}` : String(value).replace("-", "−"));

const played: Column = { heading: "GP", label: "games played", width: 26, read: (row) => row.played };
const wins: Column = { heading: "W", label: "wins", width: 26, read: (row) => row.wins };
const points: Column = { heading: "Pts", label: "points scored", width: 34, read: (row) => row.pointsFor };

const BY_WINS: Column[] = [
  played,
  { ...wins, strong: true },
  { heading: "+/−", label: "point difference", width: 38, read: (row) => signed(row.pointDifference) },
  points
];
const BY_POINTS: Column[] = [
  played,
  wins,
  { heading: "Avg", label: "points a game", width: 38, read: (row) => row.average.toFixed(1) },
  { ...points, strong: true }
];

export const listStandingFigures = (explanation: string) =>
  explanation === RANKING_EXPLANATIONS.points ? BY_POINTS : BY_WINS;

interface Props {
  rows: readonly StandingRow[];
  /** The sentence on how the rows are ordered, such as explainRanking(format). */
  explanation: string;
  title?: string;
  /** The row to pick out: the viewer's player or team. */
  ownId?: string | null;
}

export function StandingsTable({ rows, explanation, title = "Standings", ownId }: Props) {
  const [asked, setAsked] = useState<{ rowId?: string } | null>(null);
  const figures = listStandingFigures(explanation);
  const row = rows.find((it) => it.id === asked?.rowId);
  if (rows.length === 0) {
    return <Empty icon="bar-chart-2" title="No standings yet" hint="They appear once there are players." />;
  }
  return (
    <Section
      title={title}
      action={<IconButton icon="help-circle" label="How is this ordered?" onPress={() => setAsked({})} />}
    >
      <FigureTable
        label={title}
        items={rows}
        figures={figures}
        isRanked={rows.some((it) => it.played > 0)}
        ownId={ownId}
        onPress={({ id }) => setAsked({ rowId: id })}
      />
      {asked && (
        <Sheet
          title={row ? `${row.rank}. ${row.name}` : "How this is ordered"}
          onClose={() => setAsked(null)}
        >
          {row && (
            <>
              <Text variant="strong">{row.reason}</Text>
              <Text>
                Won {row.wins}, lost {row.losses}. Scored {row.pointsFor}, conceded {row.pointsAgainst}.
              </Text>
            </>
          )}
          <Text tone={row ? "muted" : "text"}>{explanation}</Text>
          <Text variant="small" tone="muted">
            {figures.map(({ heading, label }) => `${heading}: ${label}`).join(" · ")}
          </Text>
          {!row && <Text tone="muted">Tap a row to see why it stands where it does.</Text>}
        </Sheet>
      )}
    </Section>
  );
}
