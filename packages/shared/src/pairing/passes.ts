import type { Pass } from "./anneal.ts";
import { swapPlayers } from "./moves/swapPlayers.ts";
import { swapSides } from "./moves/swapSides.ts";
import { swapSitOuts } from "./moves/swapSitOuts.ts";
import type { Random } from "./random.ts";
import { NOISE_LENGTH, type Walk } from "./walk.ts";

const HOT = 5.5;
const COLD = 2.3;
const CLOSING = 0.957;

const cool = (progress: number) => HOT + (COLD - HOT) * progress;

export const EVERY_WISH: Pass = {
  effort: 1,
  move: tryMove,
  // Fixed weights either trap the walk or let it trade partners away, so each follows its own result.
  steer(walk, progress, best) {
    walk.temperature = cool(progress);
    if (walk.steps === 0) return;
    const closing = progress > CLOSING;
    walk.mateWeight = adjust(walk.mateWeight, closing || walk.schedule.mates.total > best.mates, 1.5, 8);
    walk.gapWeight = adjust(walk.gapWeight, closing || walk.schedule.gaps > best.gaps, 1.2, 4);
  }
};

/** When nearly every partnership is needed, the lesser wishes hide the few schedules that repeat none. */
export const MATES_ONLY: Pass = {
  effort: 0.5,
  move: tryMove,
  steer(walk) {
    walk.mateWeight = 1000;
    walk.temperature = 3.5 * walk.mateWeight;
  }
};

/** When no partnership can change without a repeat, who plays whom still can. */
export const SIDES_ONLY: Pass = {
  effort: 0.25,
  move(walk, random) {
    const { roundCount, night } = walk.schedule;
    walk.cursor = random.below(NOISE_LENGTH);
    return swapSides(walk, random.below(roundCount) * night.size, random.below(night.seatCount));
  },
  steer(walk, progress) {
    walk.temperature = cool(progress);
    // By the end, no number of new opponents is worth a lopsided game.
    walk.gapWeight = 1 + 63 * progress * progress;
  }
};

function adjust(weight: number, tooLight: boolean, least: number, most: number): number {
  return tooLight ? Math.min(most, weight * 1.1) : Math.max(least, weight * 0.95);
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
