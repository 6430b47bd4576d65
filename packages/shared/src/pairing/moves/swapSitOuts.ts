import type { Walk } from "../walk.ts";

/**
 * Lets a seat's player trade sit-outs with somebody on that round's bench. The trade runs from a round at
 * which their claims to play are equal until they are equal again, so nobody ever sits out of turn.
 */
export function swapSitOuts(walk: Walk, row: number, seat: number): boolean {
  const { seats, claims, night } = walk.schedule;
  const a = seats[row + seat]!;
  let lowest = -walk.luck(-1);
  let choice = -1;
  let choiceStart = 0;
  for (let place = night.seatCount; place < night.size; place++) {
    const b = seats[row + place]!;
    let start = row;
    while (start >= 0 && claims[start + a] !== claims[start + b]) start -= night.size;
    walk.steps += 2;
    if (start < 0) continue;
    const cost = priceTrade(walk, start, a, b) - walk.luck(place);
    if (cost < lowest) {
      lowest = cost;
      choice = b;
      choiceStart = start;
    }
  }
  if (choice < 0) return false;
  trade(walk, choiceStart, a, choice);
  return true;
}

/** An estimate, since it prices each round on its own. The schedule's totals stay exact. */
function priceTrade(walk: Walk, row: number, a: number, b: number): number {
  const { seatOf, claims, night } = walk.schedule;
  let cost = 0;
  do {
    const seatA = seatOf[row + a]!;
    const seatB = seatOf[row + b]!;
    const aPlays = seatA < night.seatCount;
    if (aPlays !== seatB < night.seatCount) {
      const seat = aPlays ? seatA : seatB;
      const bInstead = walk.priceSeat(row, seat, b) - walk.priceSeat(row, seat, a);
      cost += aPlays ? bInstead : -bInstead;
      walk.steps += 3;
    }
    row += night.size;
  } while (row < claims.length && claims[row + a] !== claims[row + b]);
  return cost;
}

function trade(walk: Walk, row: number, a: number, b: number): void {
  const { seatOf, claims, night } = walk.schedule;
  do {
    const seatA = seatOf[row + a]!;
    const seatB = seatOf[row + b]!;
    const aPlays = seatA < night.seatCount;
    if (aPlays !== seatB < night.seatCount) walk.swap(row, seatA, seatB);
    const claimOfA = claims[row + a]!;
    claims[row + a] = claims[row + b]!;
    claims[row + b] = claimOfA;
    row += night.size;
  } while (row < claims.length && claims[row + a] !== claims[row + b]);
}
