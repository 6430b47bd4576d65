import { searchRotation } from "../../pairing/index.ts";
import { countedGames } from "../engine/tally.ts";
import { needsPlayers, type DrawInput, type Format } from "./format.ts";

export function drawRotation({ session, earlier, players, rejected }: DrawInput, sideSize: 1 | 2) {
  return searchRotation({
    players,
    courts: session.courts,
    sideSize,
    history: earlier.map(countedGames),
    roundsLeft: session.roundLimit === null ? null : Math.max(1, session.roundLimit - earlier.length),
    // Each redraw searches afresh, so that a second one doesn't bring back the first.
    seed: session.seed + (rejected ? session.asideRounds.length + 1 : 0),
    plan: session.plan,
    avoid: rejected?.games
  });
}

export const smartOpen: Format = {
  label: "Smart open play",
  ranking: "wins",
  findObstacle: needsPlayers(4),
  draw: (input) => drawRotation(input, 2)
};

export const americano: Format = {
  label: "Americano",
  ranking: "points",
  findObstacle: needsPlayers(4),
  draw: (input) => drawRotation({ ...input, players: input.players.map((it) => ({ ...it, skill: 0 })) }, 2)
};

export const singles: Format = {
  label: "Singles",
  ranking: "wins",
  findObstacle: needsPlayers(2),
  draw: (input) => drawRotation(input, 1)
};
