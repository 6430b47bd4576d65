import { useState } from "react";

import { IconButton, ListRow, RowGroup, Sheet } from "@/components/ui";

import { describeCandidate, type PickedPlayer } from "./pickedPlayer";
import { SkillChoice } from "./SkillChoice";

interface Props {
  players: PickedPlayer[];
  onChange(players: PickedPlayer[]): void;
}

/** Tapping a player rates them. */
export function PickedList({ players, onChange }: Props) {
  const [rated, setRated] = useState<PickedPlayer | null>(null);
  function rate(skill: number | null) {
    onChange(players.map((player) => (player.id === rated?.id ? { ...player, skill } : player)));
    setRated(null);
  }
  return (
    <>
      <RowGroup>
        {players.map((player) => (
          <ListRow
            key={player.id}
            title={player.name}
            detail={describeCandidate(player)}
            onPress={() => setRated(player)}
            trailing={
              <IconButton
                icon="x"
                tone="muted"
                label={`Remove ${player.name}`}
                onPress={() => onChange(players.filter((other) => other !== player))}
              />
            }
          />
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
