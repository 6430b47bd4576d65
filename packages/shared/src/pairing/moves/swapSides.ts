import { priceGap } from "../prices.ts";
import type { Walk } from "../walk.ts";

/** Moves a seat's whole side to another game of the round, which keeps every partnership as it is. */
export function swapSides(walk: Walk, row: number, seat: number): boolean {
  const { seatCount } = walk.schedule.night;
  const { toAdd, toDrop } = walk.schedule.rivals;
  const held = priceGame(walk, toDrop, row, seat, seat ^ 2);
  let lowest = held - walk.luck(-1);
  let choice = -1;
  for (let other = 0; other < seatCount; other += 2) {
    if ((other ^ seat) < 4) continue;
    const after = priceGame(walk, toAdd, row, seat, other ^ 2) + priceGame(walk, toAdd, row, other, seat ^ 2);
    const cost = after - priceGame(walk, toDrop, row, other, other ^ 2) - walk.luck(other);
    if (cost < lowest) {
      lowest = cost;
      choice = other;
    }
  }
  walk.steps += 2 * seatCount;
  if (choice < 0) return false;
  walk.swap(row, seat, choice);
  walk.swap(row, seat ^ 1, choice ^ 1);
  return true;
}

/** The side with `seat` against the side with `other`. */
function priceGame(walk: Walk, prices: Int32Array, row: number, seat: number, other: number): number {
  const { schedule } = walk;
  const { seats } = schedule;
  const { size, skills } = schedule.night;
  const a = seats[row + seat]!;
  const b = seats[row + (seat ^ 1)]!;
  const c = seats[row + other]!;
  const d = seats[row + (other ^ 1)]!;
  const ofA = schedule.table(row) + a * size;
  const ofB = ofA + (b - a) * size;
  const gap = priceGap(skills[a]! + skills[b]! - skills[c]! - skills[d]!, schedule.evenGap);
  const rivals = prices[ofA + c]! + prices[ofA + d]! + prices[ofB + c]! + prices[ofB + d]!;
  return rivals + walk.gapWeight * schedule.gapRate(row) * gap;
}
