import type { RotationDraw, RotationRequest } from "./types.ts";

/** Draws one round. It yields between slices of work, so that the caller can let other things run. */
export function* searchRotation(request: RotationRequest): Generator<void, RotationDraw> {
  const { players, courts, sideSize, history, avoid } = request;
  const gameCount = Math.min(courts, Math.floor(players.length / (2 * sideSize)));
  const queue = [...players]
    .sort(
      (a, b) =>
        b.benchCount - a.benchCount || a.gamesPlayed - b.gamesPlayed || +b.satLastRound - +a.satLastRound
    )
    .map((player) => player.id);
  const playing = queue.splice(0, gameCount * 2 * sideSize);
  playing.splice(1, 0, ...playing.splice(1 + ((history.length + (avoid ? 1 : 0)) % (playing.length - 1))));
  yield;
  const games = Array.from({ length: gameCount }, () => ({
    sideA: playing.splice(0, sideSize),
    sideB: playing.splice(0, sideSize)
  }));
  return { games, bench: queue, plan: null };
}
