import {
  cutPage,
  findRosterClash,
  Refusal,
  toTeam,
  toTeamSession,
  type NewTournament,
  type TimedPageQuery
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { hostSession } from "../../sessions/application/hostSession.ts";

export async function listTournaments(deps: Deps, viewerId: string, { cursor, limit }: TimedPageQuery) {
  const rows = await deps.stores.tournaments.listFor(viewerId, { after: cursor, limit: limit + 1 });
  return cutPage(rows, limit, (last) => `${last.startsAt}_${last.id}`);
}

export async function readTournament(deps: Deps, viewerId: string, id: string) {
  const [tournament] = await deps.stores.tournaments.listFor(viewerId, { id });
  const session = tournament && (await deps.stores.sessions.find(id));
  if (!tournament || !session) throw new Refusal("not_found", "No such tournament");
  const teams = session.teams.map((team) => {
    const members = session.players.filter((player) => player.teamId === team.id);
    return toTeam(
      { ...team, members: members.map(({ id, profileId, name }) => ({ id, profileId, name })) },
      { tournamentId: id }
    );
  });
  return { ...tournament, teams };
}

/** Sent again with the same id, it gives the tournament that is there. */
export function publishTournament(deps: Deps, viewerId: string, input: NewTournament) {
  const { id, name, kind, startsAt, slotMin, teams, courts, target, winBy, rally } = input;
  const clash = findRosterClash(teams);
  if (clash) throw new Refusal("invalid", clash);
  return deps.transaction(async (tx) => {
    if (!(await tx.stores.sessions.find(id))) {
      const settings = { id, theme: name, teamSchedule: kind, courts, target, winBy, rally };
      await hostSession(tx, viewerId, { ...toTeamSession(teams), ...settings });
      await tx.stores.tournaments.insert({ id, name, kind, startsAt, slotMin });
    }
    return readTournament(tx, viewerId, id);
  });
}
