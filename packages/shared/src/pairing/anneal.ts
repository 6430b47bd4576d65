import { swapPlayers } from "./moves/swapPlayers.ts";
import { swapSides } from "./moves/swapSides.ts";
import { swapSitOuts } from "./moves/swapSitOuts.ts";
import type { Random } from "./random.ts";
import type { Schedule } from "./schedule.ts";
import { NOISE_LENGTH, Walk } from "./walk.ts";

const MAX_STEPS = 1_500_000;
const STEPS_PER_POSSIBLE_SWAP = 2000;
const STEPS_PER_SLICE = 40_000;
const STAGES = 200;
const HOT = 5.5;
const COLD = 2.3;

/** The fairest schedule seen so far. */
export interface Best {
  seats: Int32Array;
  cost: number;
  mates: number;
  gaps: number;
}

export function snapshot(schedule: Schedule): Best {
  const { seats, mates, gaps } = schedule;
  return { seats: seats.slice(), cost: schedule.cost(), mates: mates.total, gaps };
}

/** Improves a schedule until its steps are spent or it costs `floor`, which nothing can beat. */
export function* anneal(schedule: Schedule, floor: number, random: Random): Generator<void, Best> {
  const possibleSwaps = schedule.seats.length * schedule.night.seatCount;
  const stepsPerStage = Math.min(MAX_STEPS, possibleSwaps * STEPS_PER_POSSIBLE_SWAP) / STAGES;
  const walk = new Walk(schedule);
  let best = snapshot(schedule);
  let slices = 0;
  for (let stage = 1; stage <= STAGES && best.cost > floor; stage++) {
    walk.temperature = HOT + ((COLD - HOT) * stage) / STAGES;
    best = wander(walk, stage * stepsPerStage, best, floor, random);
    // Fixed weights either trap the walk or let it trade partners away, so each follows its own result.
    const closing = stage > 0.95 * STAGES;
    walk.mateWeight = adjust(walk.mateWeight, closing || schedule.mates.total > best.mates, 1.5, 8);
    walk.gapWeight = adjust(walk.gapWeight, closing || schedule.gaps > best.gaps, 1.2, 4);
    if (walk.steps > (slices + 1) * STEPS_PER_SLICE) {
      slices++;
      yield;
    }
  }
  return best;
}

function adjust(weight: number, tooLight: boolean, least: number, most: number): number {
  return tooLight ? Math.min(most, weight * 1.1) : Math.max(least, weight * 0.95);
}

function wander(walk: Walk, untilStep: number, best: Best, floor: number, random: Random): Best {
  const { schedule } = walk;
  while (walk.steps < untilStep && best.cost > floor) {
    if (tryMove(walk, random) && schedule.cost(best.cost) < best.cost) best = snapshot(schedule);
  }
  return best;
}

function tryMove(walk: Walk, random: Random): boolean {
  const { seats, roundCount, night } = walk.schedule;
  const row = random.below(roundCount) * night.size;
  const seat = random.below(night.seatCount);
  const held = walk.priceSeat(row, seat, seats[row + seat]!);
  walk.steps += 2;
  // Seats at fault get most of the attention. The others move now and then, to make room.
  if (held === 0 && random.below(8) > 0) return false;
  walk.cursor = random.below(NOISE_LENGTH);
  const kind = random.below(8);
  if (kind === 0 && night.size > night.seatCount) return swapSitOuts(walk, row, seat);
  if (kind === 7 && night.doubles) return swapSides(walk, row, seat);
  return swapPlayers(walk, row, seat, held);
}
