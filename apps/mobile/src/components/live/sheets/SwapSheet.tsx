import {
  activePlayers,
  findAssignment,
  isGameOver,
  type Round,
  type SessionPlayer
} from "@pickleball/shared";

import { Empty, ListRow, RowGroup, Sheet } from "@/components/ui";

import { useLive } from "../LiveContext";

export function SwapSheet({ player, round }: { player: SessionPlayer; round: Round }) {
  const { session, submit, close } = useLive();
  const own = findAssignment(session, player.id);
  const choices = activePlayers(session).flatMap((other) => {
    if (other.id === player.id || other.teamId !== player.teamId) return [];
    const place = findAssignment(session, other.id);
    if (place.kind !== "playing") return own.kind === "playing" ? { ...other, place: "Off court" } : [];
    if (isGameOver(place.game) || place.partnerIds.includes(player.id)) return [];
    return { ...other, place: `Court ${place.game.court}` };
  });
  return (
    <Sheet title={`Swap ${player.name} with`} onClose={close}>
      {choices.length === 0 && (
        <Empty icon="users" title="Nobody to swap with" hint="A swap needs a game that is still on." />
      )}
      <RowGroup>
        {choices.map(({ id, name, place }) => (
          <ListRow
            key={id}
            title={name}
            detail={place}
            onPress={() => submit({ type: "swap", roundId: round.id, playerIds: [player.id, id] })}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
