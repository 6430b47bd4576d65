// Finds a first round that unrolls into a perfect whist cycle for each 4n and 4n + 1 players up to 33.
// Prints src/pairing/whistStarters.ts: node --import tsx packages/shared/scripts/findWhistStarters.ts
import { unrollStarter } from "../src/pairing/designs.ts";
import { Random, range } from "../src/pairing/random.ts";

const SIZES = range(8).flatMap((n) => [4 * n + 4, 4 * n + 5]);
const STEPS_PER_TRY = 50_000;

/** Numbers each pair of players so that two pairs share a number when the cycle turns one into the other. */
function classifyPairs(size: number): number[] {
  const classes = range(size * size);
  for (const pair of classes.keys()) {
    const orbit = unrollStarter([Math.floor(pair / size), pair % size], size, true);
    classes[pair] = Math.min(...orbit.flatMap(([a, b]) => [a! * size + b!, b! * size + a!]));
  }
  return classes;
}

/** Pairs off `items` by backtracking, so that no class which the pairs use is used more than `limit` times. */
function pairOff<T>(items: T[], classesOf: (a: T, b: T) => number[], limit: number): T[][] | null {
  const uses = new Map<number, number>();
  const count = (key: number, change: number) => uses.set(key, (uses.get(key) ?? 0) + change).get(key)!;
  let steps = 0;
  const extend = ([first, ...rest]: T[]): T[][] | null => {
    if (first === undefined) return [];
    for (const second of rest) {
      if (++steps > STEPS_PER_TRY) return null;
      const classes = classesOf(first, second);
      const fits = Math.max(...classes.map((key) => count(key, 1))) <= limit;
      const others = fits ? extend(rest.filter((item) => item !== second)) : null;
      if (others) return [[first, second], ...others];
      for (const key of classes) count(key, -1);
    }
    return null;
  };
  return extend(items);
}

/** In a whist, each class of pair partners once and opposes twice. Sides come first, then games. */
function findStarter(size: number): number[] {
  const random = new Random(`whist ${size}`);
  const classes = classifyPairs(size);
  const classOf = (a: number, b: number) => classes[a * size + b]!;
  const across = ([a, b]: number[], side: number[]) => side.flatMap((c) => [classOf(a!, c), classOf(b!, c)]);
  for (;;) {
    const sides = pairOff(random.shuffled(range(size).slice(size % 2)), (a, b) => [classOf(a, b)], 1);
    const games = sides && pairOff(sides, across, 2);
    if (games) return games.flat(2);
  }
}

console.log(`// Printed by scripts/findWhistStarters.ts.

/** By number of players, the seats of a round that \`unrollStarter\` turns into a perfect whist cycle. */
// prettier-ignore
export const WHIST_STARTERS: Partial<Record<number, readonly number[]>> = {
${SIZES.map((size) => `  ${size}: [${findStarter(size).join(",")}]`).join(",\n")}
};`);
