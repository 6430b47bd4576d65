import type { Game } from "@pickleball/shared";
import { router } from "expo-router";

import { Button } from "@/components/ui";

import { useLive } from "./LiveContext";

export function ScoreboardButton({ game }: { game: Game }) {
  const { session, close } = useLive();
  function show() {
    close();
    router.push(`/session/${session.id}/scoreboard?game=${game.id}`);
  }
  return <Button icon="maximize" label="Open scoreboard" onPress={show} />;
}
