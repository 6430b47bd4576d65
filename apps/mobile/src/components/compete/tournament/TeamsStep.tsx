import type { Roster } from "@pickleball/shared";
import { useState } from "react";

import { Button, IconButton, ListRow, RowGroup, Text } from "@/components/ui";

import { listMembers, makeEmptyTeam, TeamSheet } from "../TeamSheet";
import type { DraftProps } from "./useTournamentDraft";

export function TeamsStep({ draft: { teams, kind }, change }: DraftProps) {
  const [edited, setEdited] = useState<Roster | null>(null);
  const isSeeded = kind === "single_elim";
  const without = (team: Roster) => teams.filter((it) => it.id !== team.id);

  function place(team: Roster, index: number) {
    const others = without(team);
    change({ teams: [...others.slice(0, index), team, ...others.slice(index)] });
  }

  return (
    <>
      <Text tone="muted">
        {isSeeded ? "List the strongest team first. Top seeds get the byes. " : ""}
        Naming players is optional. Those with an account can enter their own scores.
      </Text>
      <RowGroup>
        {teams.map((team, index) => (
          <ListRow
            key={team.id}
            title={`${index + 1}. ${team.name}`}
            detail={listMembers(team)}
            onPress={() => setEdited(team)}
            trailing={
              isSeeded &&
              index > 0 && (
                <IconButton
                  icon="arrow-up"
                  label={`Seed ${team.name} higher`}
                  onPress={() => place(team, index - 1)}
                />
              )
            }
          />
        ))}
      </RowGroup>
      <Button icon="plus" label="Add team" onPress={() => setEdited(makeEmptyTeam())} />
      {edited && (
        <TeamSheet
          team={edited}
          teams={teams}
          onSave={(team) => place(team, teams.includes(edited) ? teams.indexOf(edited) : teams.length)}
          onRemove={() => change({ teams: without(edited) })}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
