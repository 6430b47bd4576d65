import type { Round } from "../model/round.ts";
import { lineupIds, roundPlayerIds } from "./lookup.ts";

export interface PlayerTally {
  gamesPlayed: number;
  sitOuts: number;
  /** Sit-outs and arrival credits together: what decides who sits next. */
  benchCount: number;
}

export const countedGames = (round: Round) => round.games.filter((game) => game.status !== "void");

/** Always recounted from the rounds, so that a redraw or a correction cannot count twice. */
export function tallyPlayers(rounds: Round[]): (playerId: string) => PlayerTally {
  const tallies = new Map<string, PlayerTally>();
  const tallyOf = (id: string) => {
    let tally = tallies.get(id);
    if (!tally) tallies.set(id, (tally = { gamesPlayed: 0, sitOuts: 0, benchCount: 0 }));
    return tally;
  };
  for (const round of rounds) {
    for (const game of countedGames(round)) for (const id of lineupIds(game)) tallyOf(id).gamesPlayed++;
    for (const [id, credit] of Object.entries(round.credits)) tallyOf(id).benchCount += credit;
    for (const tally of round.bench.map(tallyOf)) {
      tally.sitOuts++;
      tally.benchCount++;
    }
  }
  return tallyOf;
}

/** What makes each of those who missed the last round level with the highest bench count present. */
export function creditArrivals(rounds: Round[], presentIds: string[]): Round["credits"] {
  const last = rounds.at(-1);
  const regulars = new Set(last ? roundPlayerIds(last) : presentIds);
  const arrivals = presentIds.filter((id) => !regulars.has(id));
  if (arrivals.length === 0) return {};
  const tallyOf = tallyPlayers(rounds);
  const highest = Math.max(...presentIds.map((id) => tallyOf(id).benchCount));
  const credits = arrivals.map((id) => [id, highest - tallyOf(id).benchCount] as const);
  return Object.fromEntries(credits.filter(([, credit]) => credit > 0));
}
