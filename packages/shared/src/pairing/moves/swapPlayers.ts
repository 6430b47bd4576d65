import { DEAREST_GAP, priceGap } from "../prices.ts";
import { NOISE, NOISE_LENGTH, type Walk } from "../walk.ts";

/**
 * Prices the swap of one seat's player with everyone else on court in that round, and makes the best, if
 * any beats standing still. `held` is what the seat costs now. The search spends most of its time here, so
 * this spells out what `Walk.priceSeat` does, with everything that the loop shares worked out first.
 */
export function swapPlayers(walk: Walk, row: number, seat: number, held: number): boolean {
  const { schedule, cursor, temperature, mateWeight } = walk;
  const { seats, evenGap } = schedule;
  const { size, seatCount, doubles, skills, amongEquals } = schedule.night;
  const { toAdd: addMate, toDrop: dropMate } = schedule.mates;
  const { toAdd: addRival, toDrop: dropRival } = schedule.rivals;
  const gapWeight = walk.gapWeight * schedule.gapRate(row);
  const mostSaved = schedule.gaps > 0 ? gapWeight * DEAREST_GAP : 0;
  const table = schedule.table(row);
  const a = seats[row + seat]!;
  const ofA = table + a * size;
  const mateOfA = seats[row + (seat ^ 1)]!;
  const rival1 = doubles ? seats[row + (seat ^ 2)]! : 0;
  const rival2 = doubles ? seats[row + (seat ^ 3)]! : 0;
  const lead = schedule.lead(row, seat);

  let lowest = held - walk.luck(-1);
  let choice = -1;
  for (let other = 0; other < seatCount; other++) {
    const distance = other ^ seat;
    if (distance < 2) continue;
    const b = seats[row + other]!;
    const ofB = table + b * size;
    const mateOfB = seats[row + (other ^ 1)]!;
    let cost =
      mateWeight * (addMate[ofA + mateOfB]! + addMate[ofB + mateOfA]! - dropMate[ofB + mateOfB]!) -
      temperature * NOISE[(cursor + other) & (NOISE_LENGTH - 1)]!;

    if (doubles && distance < 4) {
      // Across the net: the two stay rivals, and each now faces their old partner.
      cost += dropRival[ofA + b]! - dropRival[ofB + mateOfA]!;
      cost += addRival[ofA + mateOfA]! + addRival[ofB + mateOfB]!;
      cost += gapWeight * priceGap(lead + 2 * (skills[b]! - skills[a]!), evenGap);
    } else {
      if (doubles) {
        const rival3 = seats[row + (other ^ 2)]!;
        const rival4 = seats[row + (other ^ 3)]!;
        cost += addRival[ofA + rival3]! + addRival[ofA + rival4]!;
        cost += addRival[ofB + rival1]! + addRival[ofB + rival2]!;
        cost -= dropRival[ofB + rival3]! + dropRival[ofB + rival4]!;
      }
      if (!amongEquals) {
        if (cost - mostSaved >= lowest) continue;
        const shift = skills[b]! - skills[a]!;
        const otherLead = schedule.lead(row, other);
        const after = priceGap(lead + shift, evenGap) + priceGap(otherLead - shift, evenGap);
        cost += gapWeight * (after - priceGap(otherLead, evenGap));
      }
    }
    if (cost < lowest) {
      lowest = cost;
      choice = other;
    }
  }
  walk.steps += seatCount;
  if (choice < 0) return false;
  walk.swap(row, seat, choice);
  return true;
}
