import {
  findRosterClash,
  Refusal,
  toTeamSession,
  type NewTournament,
  type Tournament
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { hostSession } from "../../sessions/application/hostSession.ts";

export const listTournaments = (deps: Deps, viewerId: string) => deps.stores.tournaments.listFor(viewerId);

export async function readTournament(deps: Deps, viewerId: string, id: string): Promise<Tournament> {
  const [tournament] = await deps.stores.tournaments.listFor(viewerId, id);
  if (!tournament) throw new Refusal("not_found", "No such tournament");
  return tournament;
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
