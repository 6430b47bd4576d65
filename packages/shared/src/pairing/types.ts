import * as z from "zod";

/** A player who is present and active now. `benchCount` includes any arrival credit. */
export interface RotationPlayer {
  id: string;
  skill: number;
  benchCount: number;
  gamesPlayed: number;
  satLastRound: boolean;
}

export interface Matchup {
  sideA: string[];
  sideB: string[];
}

export const MAX_PLANNED_ROUNDS = 40;
const MAX_PLAYERS = 256;

/**
 * The coming rounds, as last searched. Each round lists positions in the request's players: court by
 * court, side A before side B, then the bench. Only a hint: a search checks it before using it.
 */
export const rotationPlanSchema = z.object({
  /** A hash of what the plan was made for, which tells when it has gone stale. */
  key: z.int(),
  rounds: z.array(z.array(z.int().min(0).max(MAX_PLAYERS)).max(MAX_PLAYERS)).max(MAX_PLANNED_ROUNDS)
});
export type RotationPlan = z.infer<typeof rotationPlanSchema>;

export interface RotationRequest {
  players: RotationPlayer[];
  courts: number;
  sideSize: 1 | 2;
  /** The games that count, by earlier round. They may name players who have left. */
  history: Matchup[][];
  /** Including this one; null when the session has no round limit. */
  roundsLeft: number | null;
  seed: number;
  plan: RotationPlan | null;
  /** A draw that was just rejected: the search gives another when an equally fair one exists. */
  avoid?: Matchup[];
}

export interface RotationDraw {
  games: Matchup[];
  bench: string[];
  plan: RotationPlan | null;
}
