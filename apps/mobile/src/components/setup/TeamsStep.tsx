import { useState } from "react";

import type { PickedPlayer } from "@/components/players/pickedPlayer";
import { Card, Chip, Field, Row, Text, Button } from "@/components/ui";
import type { Setup } from "@/hooks/setup/useSetup";
import { font } from "@/theme";

export function TeamsStep({ setup: { form, change } }: { setup: Setup }) {
  const [held, setHeld] = useState<PickedPlayer | null>(null);

  function move(teamId: string | null | undefined, inExchange?: PickedPlayer) {
    const players = form.players.map((player) => {
      if (player.id === held?.id) return { ...player, teamId };
      return player === inExchange ? { ...player, teamId: held?.teamId } : player;
    });
    change({ players });
    setHeld(null);
  }

  return (
    <>
      <Text tone="muted">Teams are evened out by skill. Tap two players to swap them.</Text>
      {form.teams.map((team, index) => (
        <Card key={team.id} style={{ padding: 12 }}>
          <Field
            hideLabel
            placeholder="Team name"
            style={{ fontFamily: font.bold }}
            label={`Name of team ${index + 1}`}
            maxLength={40}
            selectTextOnFocus
            value={team.name}
            onChangeText={(name) =>
              change({ teams: form.teams.map((it) => (it === team ? { ...it, name } : it)) })
            }
          />
          <Row wrap>
            {form.players
              .filter((player) => player.teamId === team.id)
              .map((player) => (
                <Chip
                  key={player.id}
                  label={player.name}
                  chosen={player.id === held?.id}
                  onPress={() => (held ? move(team.id, player) : setHeld(player))}
                />
              ))}
            {held && held.teamId !== team.id && (
              <Button
                kind="quiet"
                label="Move here"
                aria-label={`Move here, to ${team.name}`}
                onPress={() => move(team.id)}
              />
            )}
          </Row>
        </Card>
      ))}
    </>
  );
}
