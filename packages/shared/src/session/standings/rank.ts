import type { StandingRow } from "../contract/routes.ts";

/** A final, with each side as the ids of those it counts for: players, or one team. */
export interface GameResult {
  sideA: string[];
  sideB: string[];
  scoreA: number;
  scoreB: number;
}

type Totals = Omit<StandingRow, "rank" | "reason">;
type Measures = Totals & { winsAmongTied: number; differenceAmongTied: number };

const CRITERIA = {
  wins: "wins",
  pointDifference: "point difference",
  pointsFor: "points scored",
  winsAmongTied: "head-to-head wins",
  differenceAmongTied: "head-to-head point difference"
} as const;
type Criterion = keyof typeof CRITERIA;

const RANKINGS = {
  wins: ["wins", "pointDifference", "pointsFor"],
  points: ["pointsFor", "wins"],
  teams: ["wins", "pointDifference", "winsAmongTied", "differenceAmongTied"]
} satisfies Record<string, Criterion[]>;
export type RankingRule = keyof typeof RANKINGS;

export const RANKING_EXPLANATIONS: Record<RankingRule, string> = {
  wins: "Ranked by wins, then point difference, then points scored. Players still level share a rank.",
  points: "Ranked by total points scored, then wins. Players still level share a rank.",
  teams:
    "Ranked by wins, then point difference, then the games between the tied teams. Teams still level share a rank."
};

function addUp(entrants: { id: string; name: string }[], results: GameResult[]): Totals[] {
  const zero = {
    played: 0,
    wins: 0,
    losses: 0,
    pointsFor: 0,
    pointsAgainst: 0,
    pointDifference: 0,
    average: 0
  };
  const totals = new Map(entrants.map(({ id, name }) => [id, { id, name, ...zero }]));
  const credit = (ids: string[], scored: number, conceded: number) => {
    for (const id of ids) {
      const row = totals.get(id);
      if (!row) continue;
      row.played++;
      row[scored > conceded ? "wins" : "losses"]++;
      row.pointsFor += scored;
      row.pointsAgainst += conceded;
      row.pointDifference += scored - conceded;
      row.average = Math.round((10 * row.pointsFor) / row.played) / 10;
    }
  };
  for (const { sideA, sideB, scoreA, scoreB } of results) {
    credit(sideA, scoreA, scoreB);
    credit(sideB, scoreB, scoreA);
  }
  return [...totals.values()];
}

/** A small table among those level on wins and point difference. A pairwise sort would fail on a cycle. */
function measureAmongTied(row: Totals, rows: Totals[], results: GameResult[]) {
  const tied = rows.filter((it) => it.wins === row.wins && it.pointDifference === row.pointDifference);
  const isTied = (side: string[]) => tied.some((it) => side.includes(it.id));
  const between = tied.length > 1 ? results.filter((it) => isTied(it.sideA) && isTied(it.sideB)) : [];
  const [own] = addUp([row], between);
  return { winsAmongTied: own?.wins ?? 0, differenceAmongTied: own?.pointDifference ?? 0 };
}

function explain(row: Measures, other: Measures | undefined, place: string, criteria: Criterion[]) {
  if (row.played === 0 || !other) return "No games finished yet.";
  const decider = criteria.find((it) => row[it] !== other[it]);
  if (!decider) return `Level with ${other.name} on everything that counts.`;
  const level = criteria.slice(0, criteria.indexOf(decider)).map((it) => CRITERIA[it]);
  const levelOn = level.length > 0 ? ` They are level on ${level.join(" and ")}.` : "";
  return `${place} ${other.name} on ${CRITERIA[decider]}, ${row[decider]} to ${other[decider]}.${levelOn}`;
}

/** Ranks any set of results: one session's, or a whole league's. Rows that stay level keep their given order. */
export function rankResults(
  entrants: { id: string; name: string }[],
  results: GameResult[],
  rule: RankingRule
): StandingRow[] {
  const criteria: Criterion[] = RANKINGS[rule];
  const compare = (a: Measures, b: Measures) => criteria.reduce((gap, it) => gap || b[it] - a[it], 0);
  const totals = addUp(entrants, results);
  const untied = { winsAmongTied: 0, differenceAmongTied: 0 };
  const sorted = totals
    .map((row) => ({ ...row, ...(rule === "teams" ? measureAmongTied(row, totals, results) : untied) }))
    .sort(compare);
  let rank = 1;
  return sorted.map((row, index) => {
    const [above, below] = [sorted[index - 1], sorted[index + 1]];
    if (above && compare(above, row) !== 0) rank = index + 1;
    const reason = above
      ? explain(row, above, "Behind", criteria)
      : explain(row, below, "Ahead of", criteria);
    const { winsAmongTied: _wins, differenceAmongTied: _difference, ...shown } = row;
    return { ...shown, rank, reason };
  });
}
