import { priceGap } from "./prices.ts";
import { Random, range } from "./random.ts";
import type { Schedule } from "./schedule.ts";

const STEPS_PER_SWAP = 12;

export const NOISE_LENGTH = 1024;
// Gumbel noise: the cheapest move after subtracting it is a draw from the annealer's distribution.
// Rounded, because engines may differ in the last digit of a logarithm.
export const NOISE = new Float64Array(
  new Random("noise")
    .shuffled(range(NOISE_LENGTH))
    .map((i) => Math.round(-1024 * Math.log(-Math.log((i + 0.5) / NOISE_LENGTH))) / 1024)
);

/** A schedule under search, and the terms on which moves are judged. A repeated rival weighs 1. */
export class Walk {
  mateWeight = 2.5;
  gapWeight = 1.5;
  temperature = 0.5;
  /** Where in `NOISE` the current move starts to read. */
  cursor = 0;
  /** Work done so far. A step is about the pricing of one swap. */
  steps = 0;

  constructor(readonly schedule: Schedule) {}

  /** The random discount on a move's `option`. Option -1 is to change nothing. */
  luck(option: number): number {
    return this.temperature * NOISE[(this.cursor + option) & (NOISE_LENGTH - 1)]!;
  }

  swap(row: number, seat: number, other: number): void {
    this.schedule.swap(row, seat, other);
    this.steps += STEPS_PER_SWAP;
  }

  /** What `player` costs in a seat: the saving if they hold it now and leave, else the price of taking it. */
  priceSeat(row: number, seat: number, player: number): number {
    const { schedule } = this;
    const { seats, mates, rivals, night } = schedule;
    const holder = seats[row + seat]!;
    const own = schedule.table(row) + player * night.size;
    const matePrices = holder === player ? mates.toDrop : mates.toAdd;
    let cost = this.mateWeight * matePrices[own + seats[row + (seat ^ 1)]!]!;
    if (night.doubles) {
      const prices = holder === player ? rivals.toDrop : rivals.toAdd;
      cost += prices[own + seats[row + (seat ^ 2)]!]! + prices[own + seats[row + (seat ^ 3)]!]!;
    }
    if (night.amongEquals) return cost;
    const lead = schedule.lead(row, seat) + night.skills[player]! - night.skills[holder]!;
    return cost + this.gapWeight * schedule.gapRate(row) * priceGap(lead, schedule.evenGap);
  }
}
