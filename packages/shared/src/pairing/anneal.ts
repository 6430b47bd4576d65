import type { Random } from "./random.ts";
import type { Schedule } from "./schedule.ts";
import { Walk } from "./walk.ts";

const MAX_STEPS = 1_500_000;
const STEPS_PER_POSSIBLE_SWAP = 2000;
const STEPS_PER_SLICE = 40_000;
const STAGES = 200;

/** The fairest schedule seen so far. */
export interface Best {
  seats: Int32Array;
  cost: number;
  mates: number;
  gaps: number;
}

function snapshot(schedule: Schedule): Best {
  const { seats, mates, gaps } = schedule;
  return { seats: seats.slice(), cost: schedule.cost(), mates: mates.total, gaps };
}

/** One way of searching. */
export interface Pass {
  /** Its share of a full search's steps. */
  effort: number;
  move(walk: Walk, random: Random): boolean;
  /** Sets the walk's terms for the next stage. `progress` runs from 0 to 1. */
  steer(walk: Walk, progress: number, best: Best): void;
}

/** Improves a schedule until the pass's steps are spent or it costs `floor` or less. */
export function* anneal(
  schedule: Schedule,
  pass: Pass,
  floor: number,
  random: Random
): Generator<void, Best> {
  const possibleSwaps = schedule.seats.length * schedule.night.seatCount;
  const stepsPerStage = (pass.effort * Math.min(MAX_STEPS, possibleSwaps * STEPS_PER_POSSIBLE_SWAP)) / STAGES;
  const walk = new Walk(schedule);
  let best = snapshot(schedule);
  let slices = 0;
  for (let stage = 1; stage <= STAGES && best.cost > floor; stage++) {
    pass.steer(walk, stage / STAGES, best);
    best = wander(walk, pass, stage * stepsPerStage, best, floor, random);
    if (walk.steps > (slices + 1) * STEPS_PER_SLICE) {
      slices++;
      yield;
    }
  }
  return best;
}

function wander(
  walk: Walk,
  { move }: Pass,
  untilStep: number,
  best: Best,
  floor: number,
  random: Random
): Best {
  const { schedule } = walk;
  while (walk.steps < untilStep && best.cost > floor) {
    if (move(walk, random) && schedule.cost(best.cost) < best.cost) best = snapshot(schedule);
  }
  return best;
}
