import type { Deps } from "../../../deps.ts";
import type { PersonalData } from "../../../feature.ts";
import { sendNotices } from "../../notices/application/notices.ts";
import { listPeopleIds, type StoredLeague } from "../domain/league.ts";
import { announceLeague, saveLeague, shareHosting } from "./access.ts";

const isOnlyAdmin = ({ adminIds }: StoredLeague, profileId: string) => adminIds.join() === profileId;

async function handOver(tx: Deps, league: StoredLeague, leaverId: string, chosenId?: string) {
  const others = (await tx.stores.leagues.listPeople([league.id])).filter((it) => it.profileId !== leaverId);
  const successor = others.find((it) => it.profileId === chosenId) ?? others[0];
  if (!successor) return [];
  await sendNotices(tx, [
    {
      profileId: successor.profileId,
      sessionId: null,
      kind: "handover",
      title: `You now run ${league.name}`,
      body: "The league's admin deleted their account, so it has passed to you."
    }
  ]);
  return [successor.profileId];
}

export const leaguePersonalData: PersonalData = {
  async listDuties(deps, profileId) {
    const run = (await deps.stores.leagues.listFor(profileId)).filter((it) => isOnlyAdmin(it, profileId));
    const members = await deps.stores.leagues.listPeople(run.map((league) => league.id));
    const people = await deps.stores.profiles.findPeople([...new Set(members.map((it) => it.profileId))]);
    const names = new Map(people.map(({ id, displayName }) => [id, displayName]));
    return run.map(({ id, name }) => ({
      id,
      kind: "league",
      title: name,
      candidates: members
        .filter((it) => it.leagueId === id && it.profileId !== profileId)
        .map((it) => ({ id: it.profileId, displayName: names.get(it.profileId) ?? "" })),
      withoutSuccessor: "The league stays, with nobody to change it"
    }));
  },

  gather: async (deps, profileId) => ({
    leagues: (await deps.stores.leagues.listFor(profileId)).map(({ id, name, season, adminIds, teams }) => ({
      ...{ id, name, season },
      isAdmin: adminIds.includes(profileId),
      team: teams.find((team) => team.members.some((it) => it.profileId === profileId))?.name ?? null
    }))
  }),

  async erase(tx, profileId, chosen) {
    const ids = (await tx.stores.leagues.listFor(profileId)).map((league) => league.id);
    for (const id of ids.sort()) {
      const league = await tx.stores.leagues.lock(id);
      if (!league) continue;
      const adminIds = isOnlyAdmin(league, profileId)
        ? await handOver(tx, league, profileId, chosen[id])
        : league.adminIds.filter((it) => it !== profileId);
      const teams = league.teams.map((team) => ({
        ...team,
        members: team.members.filter((member) => member.profileId !== profileId)
      }));
      const remaining = { ...league, adminIds, teams };
      await saveLeague(tx, listPeopleIds(league), remaining);
      if (league.adminIds.includes(profileId)) await shareHosting(tx, remaining);
      announceLeague(tx, id);
    }
  }
};
