import {
  currentRound,
  findAssignment,
  isGameOver,
  measureFairness,
  type FairnessRow,
  type Presence
} from "@pickleball/shared";

import { ListRow, RowGroup, Sheet, Text } from "@/components/ui";

import { useLive } from "../LiveContext";
import { countOf, describePlayer } from "../wording";
import { PlayerDetails } from "./PlayerDetails";
import { SubstituteSheet } from "./SubstituteSheet";
import { SwapSheet } from "./SwapSheet";

function describeFairness(row: FairnessRow) {
  const credit = row.benchCount - row.sitOuts;
  return [
    `${countOf(row.gamesPlayed, "game")} and ${countOf(row.sitOuts, "sit-out")}.`,
    `${countOf(row.differentPartners, "different partner")} and ${countOf(row.differentOpponents, "different opponent")}.`,
    row.repeatedPartners > 0 && `${countOf(row.repeatedPartners, "game")} with an earlier partner.`,
    credit > 0 && `Credited ${countOf(credit, "sit-out")} on arriving, to start level with the rest.`
  ]
    .filter(Boolean)
    .join(" ");
}

export function PlayerSheet({ playerId }: { playerId: string }) {
  const live = useLive();
  const { session, isHost, me, open, submit, close } = live;
  const row = measureFairness(session).find((it) => it.player.id === playerId);
  if (!row) return null;
  const { player } = row;
  const round = currentRound(session);
  const place = findAssignment(session, playerId);
  const openGame = place.kind === "playing" && !isGameOver(place.game) ? place.game : null;
  const isOpen = session.status === "live" || session.status === "draft";
  const canMove = isOpen && !player.former && (isHost || (me?.id === playerId && player.presence !== "left"));
  const canSwap = isHost && (openGame || (round && (place.kind === "sitting" || place.kind === "waiting")));
  const mark = (presence: Presence) => () => submit({ type: "setPresence", playerId, presence });
  const after = openGame ? "After this game" : undefined;

  return (
    <Sheet title={player.name} onClose={close}>
      <Text tone="muted">{round ? describeFairness(row) : describePlayer(live, player)}</Text>
      <RowGroup>
        {isHost && openGame && (
          <ListRow
            icon="repeat"
            title="Substitute"
            detail="Someone takes their place now"
            onPress={() => open(<SubstituteSheet game={openGame} outId={playerId} />)}
          />
        )}
        {canSwap && round && session.status === "live" && (
          <ListRow
            icon="shuffle"
            title="Swap places"
            onPress={() => open(<SwapSheet player={player} round={round} />)}
          />
        )}
        {canMove && player.presence !== "active" && (
          <ListRow icon="log-in" title="Return to play" onPress={mark("active")} />
        )}
        {canMove && player.presence === "active" && (
          <ListRow icon="coffee" title="Rest" detail={after} onPress={mark("resting")} />
        )}
        {canMove && round && player.presence !== "left" && (
          <ListRow icon="log-out" title="Leave" detail={after} onPress={mark("left")} />
        )}
        {isHost && !round && (
          <ListRow
            icon="trash-2"
            tone="danger"
            title="Remove"
            onPress={() => submit({ type: "removePlayer", playerId })}
          />
        )}
      </RowGroup>
      {isHost && isOpen && !player.former && <PlayerDetails player={player} />}
    </Sheet>
  );
}
