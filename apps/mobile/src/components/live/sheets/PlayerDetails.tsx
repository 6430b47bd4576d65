import { playerNameSchema, type SessionPlayer } from "@pickleball/shared";
import { useState } from "react";

import { SkillChoice } from "@/components/players/SkillChoice";
import { Button, Field, Segments, Unsaved } from "@/components/ui";

import { useLive } from "../LiveContext";

/** The host's edits to one player. They hold for this session only. */
export function PlayerDetails({ player }: { player: SessionPlayer }) {
  const { session, attempt, submit } = useLive();
  const [name, setName] = useState(player.name);
  const parsed = playerNameSchema.safeParse(name);
  const edit = { type: "editPlayer", playerId: player.id } as const;
  const rename = () => parsed.success && submit({ ...edit, name: parsed.data });
  return (
    <>
      <Unsaved when={!player.profileId && name !== player.name} />
      <SkillChoice value={player.skill} onChange={(skill) => attempt({ ...edit, skill })} />
      {session.teams.length > 0 && (
        <Segments<string | null>
          label="Team"
          options={session.teams.map((team) => ({ value: team.id, label: team.name }))}
          value={player.teamId}
          onChange={(teamId) => attempt({ ...edit, teamId })}
        />
      )}
      {!player.profileId && (
        <Field
          label="Name"
          autoCapitalize="words"
          autoCorrect={false}
          value={name}
          error={parsed.error?.issues[0]?.message}
          onChangeText={setName}
          onSubmitEditing={rename}
          trailing={<Button label="Rename" disabled={name === player.name} onPress={rename} />}
        />
      )}
    </>
  );
}
