import { memo, useState } from "react";

import { IconButton, ListRow, RowGroup, Sheet } from "@/components/ui";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";

import { describeCandidate, type PickedPlayer } from "./pickedPlayer";
import { SkillChoice } from "./SkillChoice";

interface Props {
  players: PickedPlayer[];
  onChange(players: PickedPlayer[]): void;
}

interface RowProps {
  player: PickedPlayer;
  onRate(player: PickedPlayer): void;
  onRemove(player: PickedPlayer): void;
}

// The rows would otherwise all be drawn again for each letter of the next name.
const PickedRow = memo(function PickedRow({ player, onRate, onRemove }: RowProps) {
  return (
    <ListRow
      title={player.name}
      detail={describeCandidate(player)}
      onPress={() => onRate(player)}
      trailing={
        <IconButton icon="x" tone="muted" label={`Remove ${player.name}`} onPress={() => onRemove(player)} />
      }
    />
  );
});

/** Tapping a player rates them. */
export function PickedList({ players, onChange }: Props) {
  const [rated, setRated] = useState<PickedPlayer | null>(null);
  const remove = useSteadyCallback((player: PickedPlayer) => onChange(players.filter((it) => it !== player)));
  function rate(skill: number | null) {
    onChange(players.map((player) => (player.id === rated?.id ? { ...player, skill } : player)));
    setRated(null);
  }
  return (
    <>
      <RowGroup>
        {players.map((player) => (
          <PickedRow key={player.id} player={player} onRate={setRated} onRemove={remove} />
        ))}
      </RowGroup>
      {rated && (
        <Sheet title={rated.name} onClose={() => setRated(null)}>
          <SkillChoice value={rated.skill} onChange={rate} />
        </Sheet>
      )}
    </>
  );
}
