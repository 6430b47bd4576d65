import * as z from "zod";
import { chunk, type Night } from "./night.ts";
import type { Random } from "./random.ts";

export const MAX_PLANNED_ROUNDS = 33;
/** Room for the longest whist cycle: 33 rounds of 32 seats. */
export const MAX_PLANNED_SEATS = 1056;

/** The coming rounds, as last searched. Only a hint: a wrong one costs the search its head start. */
export const rotationPlanSchema = z.object({
  /** How many rounds had been played when the plan was made. */
  played: z.int().min(0),
  /** Positions in the request's players: round by round, court by court, side A before side B. */
  seats: z.array(z.int().min(0).max(9999)).max(MAX_PLANNED_SEATS)
});
export type RotationPlan = z.infer<typeof rotationPlanSchema>;

export function writePlan(rounds: number[][], { history, seatCount }: Night): RotationPlan {
  return { played: history.length, seats: rounds.flatMap((order) => order.slice(0, seatCount)) };
}

/** The schedules to start from: what is left of the plan and, for a redraw, the same in another order. */
export function readPlan(plan: RotationPlan | null, night: Night, random: Random): number[][][] {
  const rounds = plan ? chunk(plan.seats, night.seatCount).slice(night.history.length - plan.played) : [];
  if (night.rejected === null || rounds.length < 2) return [rounds];
  const reordered = [...rounds];
  reordered.unshift(...reordered.splice(1 + random.below(rounds.length - 1), 1));
  return [rounds, reordered];
}
