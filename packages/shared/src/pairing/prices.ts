import type { PairPrices } from "./ledger.ts";
import { ABSENT, SKILL_UNIT, type Night } from "./night.ts";
import { range } from "./random.ts";
import { MAX_PLANNED_ROUNDS } from "./plan.ts";

/** The price of the first fault of each kind: a repeated mate, a lopsided game, a repeated rival. */
export const FAULT = 16;

/** The most that `priceGap` gives on the skill scale of 2.0 to 5.5. */
export const DEAREST_GAP = FAULT + 24;

export interface Prices {
  mates: PairPrices;
  rivals: PairPrices;
}

/** Each further meeting costs more than the last, so that repeats which must happen are spread evenly. */
export function priceNight(night: Night): Prices {
  const { history, doubles, roundsLeft } = night;
  const lastGame = new Int32Array(night.size);
  history.forEach((seats, round) => {
    for (const player of seats) if (player !== ABSENT) lastGame[player] = round;
  });
  return {
    mates: pricePairs(night, [1], {
      meeting: (count) => FAULT * count,
      // Put repeats off, in case the night ends early, and above all keep them out of consecutive games.
      surcharge: (count, a, b, lastMet) =>
        count + (lastMet === lastGame[a] || lastMet === lastGame[b] ? 6 * FAULT : 0)
    }),
    rivals: pricePairs(night, doubles ? [2, 3] : [], {
      meeting: (count) => FAULT * count,
      // An open-ended night puts repeats off, and any night prefers not to repeat the last round.
      surcharge: (count, _a, _b, lastMet) =>
        (roundsLeft === null ? 6 * count ** 3 : 0) + (lastMet === history.length - 1 ? 1 : 0)
    })
  };
}

interface Tariff {
  meeting(count: number): number;
  /** Extra for a pair that has met before, if they meet in the round being drawn. */
  surcharge(count: number, a: number, b: number, lastMet: number): number;
}

function pricePairs({ size, history }: Night, seatFlips: number[], tariff: Tariff): PairPrices {
  const past = new Int32Array(size * size);
  const surcharges = new Int32Array(size * size);
  const metPairs: number[] = [];
  history.forEach((seats, round) => {
    for (const flip of seatFlips) {
      for (let seat = 0; seat < seats.length; seat++) {
        const a = seats[seat]!;
        const b = seats[seat ^ flip]!;
        if (a === ABSENT || b === ABSENT) continue;
        const pair = a * size + b;
        if (past[pair]!++ === 0) metPairs.push(pair);
        surcharges[pair] = tariff.surcharge(past[pair]!, a, b, round);
      }
    }
  });
  const byCount = new Int32Array(range(history.length + MAX_PLANNED_ROUNDS + 3).map(tariff.meeting));
  return { past, metPairs, byCount, surcharges };
}

/** Sides more than 1.0 apart are a fault, and each half point beyond `evenGap` adds a little. */
export function priceGap(gap: number, evenGap: number): number {
  const width = gap < 0 ? -gap : gap;
  if (width <= evenGap) return 0;
  return (width > SKILL_UNIT ? FAULT : 0) + ((((width - evenGap) * 4) / SKILL_UNIT) | 0);
}

/** How many pairs have met 0, 1, 2... times. */
export function tallyPairs({ past, metPairs, byCount }: PairPrices, size: number): number[] {
  const tally = Array.from(byCount, () => 0);
  for (const pair of metPairs) tally[past[pair]!]! += 0.5;
  tally[0] = (size * (size - 1) - metPairs.length) / 2;
  return tally;
}

/** What `meetings` more would cost if each went to a pair that has met least: no schedule does better. */
export function leastCost(prices: PairPrices, size: number, meetings: number): number {
  let [cost, pairs] = [0, 0];
  tallyPairs(prices, size).forEach((joining, count) => {
    pairs += joining;
    const taken = Math.min(pairs, meetings);
    cost += taken * prices.byCount[count]!;
    meetings -= taken;
  });
  return cost;
}
