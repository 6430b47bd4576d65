import { anneal, type Best } from "./anneal.ts";
import { continueDesign } from "./designs.ts";
import { chooseHorizon, playsWholeCycle } from "./horizon.ts";
import { chunk, readNight, type Night } from "./night.ts";
import { EVERY_WISH, MATES_ONLY, SIDES_ONLY } from "./passes.ts";
import { readPlan, writePlan } from "./plan.ts";
import { FAULT, priceNight } from "./prices.ts";
import { Random, range } from "./random.ts";
import { findFloor, Schedule } from "./schedule.ts";
import type { RotationDraw, RotationRequest } from "./types.ts";

/** Up to this many players of mixed skill, search completes a cycle of partners with closer games than a whist. */
const MOST_SEARCHED_CYCLE = 17;

/**
 * Draws one round, by planning the coming rounds together and returning the first. It yields every
 * millisecond or two, so that the caller can let other work run. The same request gives the same draw.
 */
export function* searchRotation(request: RotationRequest): Generator<void, RotationDraw> {
  const night = readNight(request);
  if (night.seatCount <= 0) return { games: [], bench: night.ids, plan: null };
  const random = new Random(`${request.seed} ${night.history.length} ${night.rejected}`);
  const prices = priceNight(night);
  const horizon = chooseHorizon(night, prices);
  const startFrom = (rounds: number[][]) => {
    const orders = range(horizon).map((round) => completeOrder(rounds[round] ?? [], night.size, random));
    return new Schedule(night, prices, orders);
  };
  yield;

  const starts: Schedule[] = [];
  const design = continueDesign(night, random);
  if (design) {
    const schedule = startFrom(design);
    const inTurn = design[0]!.every((player, seat) => schedule.seats[seat] === player);
    if (inTurn && playsWholeCycle(night) && (night.amongEquals || !night.doubles)) {
      return toDraw(night, schedule.seats);
    }
    if (night.amongEquals || night.size > MOST_SEARCHED_CYCLE) starts.push(schedule);
  }
  for (const rounds of readPlan(request.plan, night, random)) {
    starts.push(startFrom(rounds));
    yield;
  }

  const start = starts.reduce((a, b) => (b.cost() < a.cost() ? b : a));
  const floor = findFloor(night, prices, horizon);
  const resume = ({ seats }: Best) => new Schedule(night, prices, chunk([...seats], night.size));
  let best = yield* anneal(start, EVERY_WISH, floor.cost, random);
  if (best.mates >= floor.mates + FAULT) {
    const mated = yield* anneal(resume(best), MATES_ONLY, floor.costWithBestMates, random);
    if (mated.mates < best.mates) best = yield* anneal(resume(mated), EVERY_WISH, floor.cost, random);
  }
  if (best.gaps > 0 && night.doubles && night.seatCount > 4) {
    best = yield* anneal(resume(best), SIDES_ONLY, floor.cost, random);
  }
  return toDraw(night, best.seats);
}

/** The usable part of a round's seats, then everyone else at random. */
function completeOrder(seats: number[], size: number, random: Random): number[] {
  const known = seats.filter((player) => Number.isInteger(player) && player >= 0 && player < size);
  return [...new Set([...known, ...random.shuffled(range(size))])];
}

function toDraw(night: Night, places: Int32Array): RotationDraw {
  const rounds = chunk([...places], night.size);
  const ids = rounds[0]!.map((player) => night.ids[player]!);
  const sides = chunk(ids.slice(0, night.seatCount), night.doubles ? 2 : 1);
  return {
    games: chunk(sides, 2).map(([sideA, sideB]) => ({ sideA: sideA!, sideB: sideB! })),
    bench: ids.slice(night.seatCount),
    plan: writePlan(rounds, night)
  };
}
