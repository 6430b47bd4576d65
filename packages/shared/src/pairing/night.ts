import { claimToPlay } from "./sitOuts.ts";
import type { Matchup, RotationRequest } from "./types.ts";

/** Stands in a past game for a player who is not here now. */
export const ABSENT = -1;
export const SKILL_UNIT = 1000;

/**
 * A request in numbers. A player is a position in the request's players, and a round is a list of seats:
 * court by court, side A before side B. So seat `s ^ 1` is the mate of seat `s`: the partner in doubles,
 * the opponent in singles. In doubles, seats `s ^ 2` and `s ^ 3` are the rivals across the net.
 */
export interface Night {
  ids: string[];
  size: number;
  /** The seats on court in one round. */
  seatCount: number;
  doubles: boolean;
  skills: Int32Array;
  amongEquals: boolean;
  claims: number[];
  history: number[][];
  roundsLeft: number | null;
  /** The `signRound` of a draw that the host turned down. */
  rejected: string | null;
}

export function readNight({ players, courts, sideSize, history, roundsLeft, avoid }: RotationRequest): Night {
  const ids = players.map((player) => player.id);
  const positions = new Map(ids.map((id, position) => [id, position]));
  const gameSize = 2 * sideSize;
  const toSeats = (games: Matchup[]) => {
    const seats: number[] = [];
    for (const { sideA, sideB } of games) {
      for (const side of [sideA, sideB]) {
        // A game of the other kind counts for what fits: singles players were rivals with no partner.
        for (let i = 0; i < sideSize; i++) seats.push(positions.get(side[i]!) ?? ABSENT);
      }
    }
    return seats;
  };
  const skills = new Int32Array(players.map((player) => Math.round(player.skill * SKILL_UNIT)));
  const doubles = sideSize === 2;
  return {
    ids,
    size: ids.length,
    seatCount: gameSize * Math.min(courts, Math.floor(ids.length / gameSize)),
    doubles,
    skills,
    amongEquals: sideSize * (Math.max(...skills) - Math.min(...skills)) <= evenGap(doubles),
    claims: players.map(claimToPlay),
    history: history.map(toSeats),
    roundsLeft: roundsLeft === null ? null : Math.max(1, roundsLeft),
    rejected: avoid ? signRound(toSeats(avoid), doubles) : null
  };
}

/** The gap between two sides' skill that costs nothing. */
export const evenGap = (doubles: boolean) => (doubles ? SKILL_UNIT : SKILL_UNIT / 2);

export function chunk<T>(items: T[], length: number): T[][] {
  return Array.from({ length: Math.floor(items.length / length) }, (_, i) =>
    items.slice(i * length, (i + 1) * length)
  );
}

/** One order for a round's seats, whichever court and end each side was given. */
export function sortRound(seats: number[], doubles: boolean): number[] {
  let groups = seats.map((player) => [player]);
  const byFirst = (a: number[], b: number[]) => a[0]! - b[0]!;
  for (let level = doubles ? 2 : 1; level > 0; level--) {
    groups = chunk(groups, 2).map((two) => two.sort(byFirst).flat());
  }
  return groups.sort(byFirst).flat();
}

export const signRound = (seats: number[], doubles: boolean) => sortRound(seats, doubles).join();
