import type { Game } from "@pickleball/shared";

import { GameLines, nameSides } from "@/components/results/GameLines";

import { useLive } from "./LiveContext";

export function GameSides({ game, compact }: { game: Game; compact?: boolean }) {
  const { nameOf } = useLive();
  return (
    <GameLines sides={nameSides(game, nameOf)} status={game.status} size={compact ? "small" : "large"} />
  );
}
