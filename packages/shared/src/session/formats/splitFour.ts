import { isSameSide } from "../engine/lookup.ts";
import type { Lineup } from "../model/round.ts";
import type { Contender } from "./format.ts";

/** The three ways to make two pairs of four players, starting with the first two against the last two. */
export function listSplits(four: Contender[]): Lineup[] {
  const ids = four.map((player) => player.id);
  return [1, 2, 3].map((partner) => ({
    sideA: ids.filter((_, index) => index === 0 || index === partner),
    sideB: ids.filter((_, index) => index !== 0 && index !== partner)
  }));
}

/** How many of the line-up's two sides appear as sides in those games. */
export function countRepeatedSides({ sideA, sideB }: Lineup, games: Lineup[]) {
  let repeats = 0;
  for (const game of games) {
    for (const side of [game.sideA, game.sideB]) {
      if (isSameSide(side, sideA) || isSameSide(side, sideB)) repeats++;
    }
  }
  return repeats;
}

/** The first option with the lowest costs. Each cost only breaks ties in those before it. */
export function pickCheapest<Option>(options: Option[], costsOf: (option: Option) => number[]): Option {
  const priced = options.map((option) => ({ option, costs: costsOf(option) }));
  return priced.reduce((best, next) => {
    const gap = next.costs.map((cost, index) => cost - (best.costs[index] ?? 0)).find((it) => it !== 0);
    return gap !== undefined && gap < 0 ? next : best;
  }).option;
}
