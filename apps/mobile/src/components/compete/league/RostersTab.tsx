import { MIN_TOURNAMENT_TEAMS, type League, type Roster } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { useChangeLeagueMutation } from "@/api/competeApi";
import { Button, Empty, ListRow, RowGroup, Text } from "@/components/ui";

import { listMembers, makeEmptyTeam, TeamSheet } from "../TeamSheet";
import { useTournamentDraft } from "../tournament/useTournamentDraft";

export function RostersTab({ league, isAdmin }: { league: League; isAdmin: boolean }) {
  const { id: leagueId, teams, admins } = league;
  const [edited, setEdited] = useState<Roster | null>(null);
  const [changeLeague] = useChangeLeagueMutation();
  const tournament = useTournamentDraft();

  function buildTournament() {
    tournament.change({ teams });
    router.push("/new-tournament");
  }

  return (
    <>
      {teams.length === 0 && (
        <Empty
          icon="users"
          title="No teams yet"
          hint={isAdmin ? "Add at least two, then start a week." : "An admin adds the teams."}
        />
      )}
      <RowGroup>
        {teams.map((team) => (
          <ListRow
            key={team.id}
            title={team.name}
            detail={listMembers(team)}
            onPress={isAdmin ? () => setEdited(team) : undefined}
          />
        ))}
      </RowGroup>
      {isAdmin && (
        <Button kind="primary" icon="plus" label="Add team" onPress={() => setEdited(makeEmptyTeam())} />
      )}
      {isAdmin && teams.length >= MIN_TOURNAMENT_TEAMS && (
        <Button icon="award" label="Tournament with these teams" onPress={buildTournament} />
      )}
      <Text variant="small" tone="muted">
        {admins.length > 0
          ? `Run by ${admins.map((admin) => admin.displayName).join(", ")}`
          : "This league has no admin left, so it can only be read."}
      </Text>
      {edited && (
        <TeamSheet
          team={edited}
          teams={teams}
          onSave={(team) => changeLeague({ leagueId, type: "saveTeam", team }).unwrap()}
          onRemove={() => changeLeague({ leagueId, type: "removeTeam", teamId: edited.id }).unwrap()}
          onClose={() => setEdited(null)}
        />
      )}
    </>
  );
}
