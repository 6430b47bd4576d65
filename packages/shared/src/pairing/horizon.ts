import type { Night } from "./night.ts";
import { tallyPairs, type Prices } from "./prices.ts";
import { MAX_PLANNED_ROUNDS, MAX_PLANNED_SEATS } from "./plan.ts";

/** An open-ended night is expected to get through a cycle of partners that is no longer than this. */
const SHORT_CYCLE = 13;
/** How far any other open-ended night looks ahead. */
const OPEN_HORIZON = 5;

/** The rounds that it takes for everyone to be everyone's mate once. */
const cycleLength = ({ size, seatCount }: Night) => Math.floor((size * (size - 1)) / seatCount);

export function playsWholeCycle(night: Night): boolean {
  const rounds = night.roundsLeft === null ? SHORT_CYCLE : night.history.length + night.roundsLeft;
  return rounds >= cycleLength(night);
}

/** How many rounds to plan together. Drawing one at a time leaves the last ones with only bad choices. */
export function chooseHorizon(night: Night, prices: Prices): number {
  const expected = night.roundsLeft ?? (cycleLength(night) <= SHORT_CYCLE ? SHORT_CYCLE : OPEN_HORIZON);
  const room = Math.min(MAX_PLANNED_ROUNDS, Math.floor(MAX_PLANNED_SEATS / night.seatCount));
  return Math.max(1, Math.min(expected, room, roundsLeftInCycle(night, prices)));
}

/** A plan stops where the fresh pairs run out, so that no repeat comes earlier than it must. */
function roundsLeftInCycle({ size, seatCount }: Night, prices: Prices): number {
  let [pairs, meetings] = [0, 0];
  for (const joining of tallyPairs(prices.mates, size)) {
    pairs += joining;
    meetings += pairs;
    if (2 * meetings >= seatCount) break;
  }
  return Math.floor((2 * meetings) / seatCount);
}
