import { canScoreGame, findGame, isGameOver } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";

import { Empty, Loading, Screen } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";

import { Scoreboard } from "./Scoreboard";

export function ScoreboardScreen() {
  const { id, game: gameId } = useLocalSearchParams<{ id: string; game: string }>();
  const { session, status, profileId } = useSession(id);
  const found = session && findGame(session, gameId);
  if (found && !isGameOver(found.game) && canScoreGame(session, found.game, profileId))
    return <Scoreboard session={session} {...found} />;

  const title = found && isGameOver(found.game) ? "This game is over" : "You can't score this game";
  return (
    <Screen title="Scoreboard">
      {status === "loading" ? (
        <Loading />
      ) : (
        <Empty icon="flag" title={title} hint="Go back to see the session." />
      )}
    </Screen>
  );
}
