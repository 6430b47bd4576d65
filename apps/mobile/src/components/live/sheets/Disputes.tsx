import { listDisputedFinals, type Game, type RoundConflict, type SessionIntent } from "@pickleball/shared";

import { Button, Card, Column, Sheet, Text } from "@/components/ui";

import { GameSides } from "../GameSides";
import { useLive } from "../LiveContext";
import { useLiveGame } from "../useLiveGame";
import { describeEntry, describeScore } from "../wording";

/** The host settles a dispute by entering a result again, so keeping one means repeating it. */
function repeatResult({ id: gameId, status, ending, scoreA, scoreB }: Game): SessionIntent {
  if (status === "void") return { type: "voidGame", gameId };
  if (ending === "forfeit") return { type: "forfeit", gameId, winner: scoreA > scoreB ? "A" : "B" };
  return { type: "score", gameId, scoreA, scoreB };
}

export function DisputeSheet({ game: seen }: { game: Game }) {
  const live = useLive();
  const { game } = useLiveGame(seen);
  const others = listDisputedFinals(game).map((final): Game => ({
    ...game,
    ...final,
    id: game.id,
    entryId: final.id,
    status: "final",
    ending: null
  }));
  return (
    <Sheet title="Which result is right?" onClose={live.close}>
      {[game, ...others].map((version) => (
        <Card key={version.entryId} highlighted={version === game}>
          <GameSides game={version} compact />
          <Text variant="small" tone="muted">
            Entered {describeEntry(live, version)}
            {version === game && ". This one counts now."}
          </Text>
          <Button
            label={
              version.status === "void"
                ? "Keep it void"
                : `${version === game ? "Keep" : "Use"} ${describeScore(version)}`
            }
            onPress={() => live.submit(repeatResult(version))}
          />
        </Card>
      ))}
    </Sheet>
  );
}

export function RivalRoundsSheet({ counted, other }: RoundConflict) {
  const { session, submit, close } = useLive();
  const latest = [...session.rounds, ...session.asideRounds];
  return (
    <Sheet title={`Which round ${other.number} was played?`} onClose={close}>
      <Text tone="muted">Only the games of the one that you choose will count.</Text>
      {[counted, other].map(({ id }) => (
        <Card key={id} highlighted={id === counted.id} style={{ gap: 12 }}>
          {latest
            .find((round) => round.id === id)
            ?.games.map((game) => (
              <Column key={game.id} gap={0}>
                <Text variant="label" tone="muted">
                  Court {game.court}
                </Text>
                <GameSides game={game} compact />
              </Column>
            ))}
          <Button
            label={id === counted.id ? "Keep this draw" : "Use this draw"}
            onPress={() => submit({ type: "chooseRound", roundId: id })}
          />
        </Card>
      ))}
    </Sheet>
  );
}
