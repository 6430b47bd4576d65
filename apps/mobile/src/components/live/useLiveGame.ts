import { findGame, isGameOver, type Game, type Side } from "@pickleball/shared";

import { useLive } from "./LiveContext";

/** A game as it stands now. `seen` is the fallback for one that only ever existed in a refused draw. */
export function useLiveGame(seen: Game) {
  const { session, nameOf } = useLive();
  const { game, round } = findGame(session, seen.id) ?? { game: seen, round: undefined };
  const sideName = (side: Side) => {
    const [teamId, ids] = side === "A" ? [game.teamA, game.sideA] : [game.teamB, game.sideB];
    return teamId ? nameOf(teamId) : ids.map(nameOf).join(" & ");
  };
  return {
    game,
    round,
    rules: round ?? session,
    sideName,
    isOpen: session.status === "live" && !isGameOver(game)
  };
}
