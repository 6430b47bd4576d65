import type { SessionDelta } from "@pickleball/shared";

/** True when the steps leave the players, the rounds and every result as they were. */
export const onlyMoveRunningScores = (deltas: SessionDelta[]) =>
  deltas.every(({ change: { games, head, ...others } }) => {
    const touchesOthers = [Object.keys(head), ...Object.values(others)].some((list) => list.length > 0);
    return !touchesOthers && games.every((game) => game.status === "playing");
  });
