import { findPlayerLimit } from "@pickleball/shared";
import { useRef, useState } from "react";

import { toNewPlayer, type PickedPlayer } from "@/components/players/pickedPlayer";
import { PlayerPicker, type PlayerPickerHandle } from "@/components/players/PlayerPicker";
import { Button, Segments, Sheet, Text, Unsaved } from "@/components/ui";

import { useLive } from "../LiveContext";

export function AddPlayersSheet() {
  const { session, submit, close } = useLive();
  const picker = useRef<PlayerPickerHandle>(null);
  const [picked, setPicked] = useState<PickedPlayer[]>([]);
  const [teamId, setTeamId] = useState(session.teams[0]?.id);

  const presentCount = session.players.filter((player) => player.presence !== "left").length;

  function add() {
    const players = picker.current?.settle()?.map((player) => ({ ...toNewPlayer(player), teamId }));
    if (players) void submit({ type: "addPlayers", players });
  }

  return (
    <Sheet
      title="Add players"
      onClose={close}
      footer={<Button kind="primary" label="Add to session" onPress={add} />}
    >
      {session.status === "live" && <Text tone="muted">They join from the next round.</Text>}
      {teamId && (
        <Segments
          label="Team"
          options={session.teams.map((team) => ({ value: team.id, label: team.name }))}
          value={teamId}
          onChange={setTeamId}
        />
      )}
      <PlayerPicker
        ref={picker}
        players={picked}
        onChange={setPicked}
        present={session.players}
        findLimit={(count) => findPlayerLimit(session.format, presentCount + count)}
      />
      <Unsaved when={picked.length > 0} />
    </Sheet>
  );
}
