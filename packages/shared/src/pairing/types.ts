import type { RotationPlan } from "./plan.ts";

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
