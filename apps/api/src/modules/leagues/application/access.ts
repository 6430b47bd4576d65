import {
  leagueTopic,
  personTopic,
  Refusal,
  sessionTopic,
  toTeam,
  type League,
  type Session
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { reviseSessions } from "../../sessions/application/saveSession.ts";
import { listPeopleIds, type StoredLeague } from "../domain/league.ts";

/** A stranger is told the same as if it did not exist. */
export function requireMember(league: StoredLeague | undefined, viewerId: string): StoredLeague {
  if (league && listPeopleIds(league).includes(viewerId)) return league;
  throw new Refusal("not_found", "No such league");
}

export const announceLeague = (deps: Deps, id: string) =>
  deps.publish(leagueTopic(id), { type: "changed", tags: ["League"] });

export const listSessionIds = async (deps: Deps, id: string) =>
  (await deps.stores.leagues.listWeeks(id)).flatMap((week) => week.sessionId ?? []);

export async function presentLeague(deps: Deps, league: StoredLeague): Promise<League> {
  const people = await deps.stores.profiles.findPeople(listPeopleIds(league));
  const names = new Map<string | null, string>(people.map((it) => [it.id, it.displayName]));
  const weeks = await deps.stores.leagues.listWeeks(league.id);
  return {
    ...league,
    admins: league.adminIds.map((id) => ({ id, displayName: names.get(id) ?? "" })),
    teams: league.teams.map((team) => {
      const members = team.members.map((it) => ({ ...it, name: names.get(it.profileId) || it.name }));
      return toTeam({ ...team, members }, { leagueId: league.id });
    }),
    weeks: weeks.map(({ plannedAt: _planned, ...week }) => week)
  };
}

/** Stores a league that `tx` has locked, and tells those who have joined or left it. */
export async function saveLeague(tx: Deps, beforeIds: string[], league: StoredLeague) {
  const ids = listPeopleIds(league);
  const joined = ids.filter((id) => !beforeIds.includes(id));
  const left = beforeIds.filter((id) => !ids.includes(id));
  if ((await tx.stores.profiles.findPeople(joined)).length < joined.length) {
    throw new Refusal("invalid", "One of those people no longer has an account. Add them as a guest");
  }
  await tx.stores.leagues.save(league);
  for (const id of [...joined, ...left]) tx.publish(personTopic(id), { type: "changed", tags: ["Leagues"] });
  if (left.length === 0) return;
  tx.recheck(leagueTopic(league.id));
  for (const id of await listSessionIds(tx, league.id)) tx.recheck(sessionTopic(id));
}

/** Makes the admins the hosts of every week so far, in place of `dismissedIds`. */
export async function shareHosting(tx: Deps, { id, adminIds }: StoredLeague, dismissedIds: string[] = []) {
  function share(session: Session) {
    const hostId =
      session.hostId && dismissedIds.includes(session.hostId) ? (adminIds[0] ?? null) : session.hostId;
    const coHostIds = adminIds.filter((adminId) => adminId !== hostId);
    const isSame = hostId === session.hostId && coHostIds.join() === session.coHostIds.join();
    return isSame ? session : { ...session, hostId, coHostIds };
  }
  await reviseSessions(tx, await listSessionIds(tx, id), (batch) => batch.map(share));
}

/** Runs an admin's change with the league locked. `change` gives the league to store, if that changed. */
export function changeLeague(
  deps: Deps,
  viewerId: string,
  id: string,
  change: (tx: Deps, league: StoredLeague) => Promise<StoredLeague | void>
) {
  return deps.transaction(async (tx) => {
    const league = requireMember(await tx.stores.leagues.lock(id), viewerId);
    if (!league.adminIds.includes(viewerId))
      throw new Refusal("forbidden", "Only a league admin can do that");
    const changed = await change(tx, league);
    if (changed) await saveLeague(tx, listPeopleIds(league), changed);
    if (changed && changed.adminIds.join() !== league.adminIds.join()) {
      await shareHosting(
        tx,
        changed,
        league.adminIds.filter((it) => !changed.adminIds.includes(it))
      );
    }
    announceLeague(tx, id);
    return presentLeague(tx, changed ?? league);
  });
}
