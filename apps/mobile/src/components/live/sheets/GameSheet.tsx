import { canScoreGame, isGameOver, type Game } from "@pickleball/shared";

import { ListRow, RowGroup, Sheet, Text } from "@/components/ui";

import { GameSides } from "../GameSides";
import { useLive } from "../LiveContext";
import { ScoreSheet } from "../ScoreSheet";
import { useLiveGame } from "../useLiveGame";
import { VoidSheet } from "./Confirmations";
import { EntryLog } from "./EntryLog";
import { SubstituteSheet } from "./SubstituteSheet";

function ReassignSheet({ game: seen }: { game: Game }) {
  const { session, nameOf, submit, close } = useLive();
  const { game, round } = useLiveGame(seen);
  const games = round?.games ?? [];
  const courts = Array.from({ length: Math.max(session.courts, games.length) }, (_, index) => index + 1);
  return (
    <Sheet title={`Move from court ${game.court} to`} onClose={close}>
      <RowGroup>
        {courts
          .filter((court) => court !== game.court)
          .map((court) => {
            const there = games.find((it) => it.court === court && !isGameOver(it));
            return (
              <ListRow
                key={court}
                title={`Court ${court}`}
                detail={
                  there ? `Swaps with ${[...there.sideA, ...there.sideB].map(nameOf).join(", ")}` : "Free"
                }
                onPress={() => submit({ type: "reassignCourt", gameId: game.id, court })}
              />
            );
          })}
      </RowGroup>
    </Sheet>
  );
}

function ForfeitSheet({ game: seen }: { game: Game }) {
  const { submit, close } = useLive();
  const { game, rules, sideName } = useLiveGame(seen);
  return (
    <Sheet title="Who forfeits?" onClose={close}>
      <Text tone="muted">The other side wins {rules.target}–0.</Text>
      <RowGroup>
        {(["A", "B"] as const).map((side) => (
          <ListRow
            key={side}
            title={sideName(side)}
            onPress={() => submit({ type: "forfeit", gameId: game.id, winner: side === "A" ? "B" : "A" })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}

export function GameSheet({ game: seen }: { game: Game }) {
  const { session, isHost, profileId, open, close } = useLive();
  const { game, isOpen } = useLiveGame(seen);
  return (
    <Sheet title={`Court ${game.court}`} onClose={close}>
      <GameSides game={game} compact />
      <RowGroup>
        {canScoreGame(session, game, profileId) && (
          <ListRow
            icon="edit-2"
            title={game.status === "final" ? "Correct the score" : "Enter the score"}
            onPress={() => open(<ScoreSheet game={game} />)}
          />
        )}
        {isHost && isOpen && (
          <ListRow icon="repeat" title="Substitute" onPress={() => open(<SubstituteSheet game={game} />)} />
        )}
        {isHost && isOpen && session.courts > 1 && (
          <ListRow icon="move" title="Reassign court" onPress={() => open(<ReassignSheet game={game} />)} />
        )}
        {isHost && <ListRow icon="flag" title="Forfeit" onPress={() => open(<ForfeitSheet game={game} />)} />}
        {isHost && game.status !== "void" && (
          <ListRow
            icon="slash"
            tone="danger"
            title="Void this game"
            onPress={() => open(<VoidSheet game={game} />)}
          />
        )}
      </RowGroup>
      {game.entryId && <EntryLog game={game} />}
    </Sheet>
  );
}
