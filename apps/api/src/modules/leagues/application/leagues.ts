import {
  cutPage,
  findRosterClash,
  listSessionResults,
  MAX_SESSION_TEAMS,
  rankResults,
  Refusal,
  WEEKDAY_NAMES,
  wholePage,
  type LeagueDetails,
  type NewLeague,
  type Roster
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { addWeeks, findWeekday } from "../domain/weeklyTimes.ts";
import { changeLeague, listSessionIds, presentLeague, requireMember, saveLeague } from "./access.ts";

export const readLeague = async (deps: Deps, viewerId: string, id: string) =>
  presentLeague(deps, requireMember(await deps.stores.leagues.find(id), viewerId));

export async function listLeagues(
  deps: Deps,
  viewerId: string,
  { cursor, limit }: { cursor?: number; limit: number }
) {
  const rows = await deps.stores.leagues.pageFor(viewerId, cursor, limit + 1);
  const { items, nextCursor } = cutPage(rows, limit, (last) => String(last.arrival));
  return { items: items.map(({ arrival: _arrival, ...league }) => league), nextCursor };
}

/** Sent again with the same id, it gives the league that is there. */
export async function createLeague(deps: Deps, viewerId: string, input: NewLeague) {
  const { startsAt, weekCount, ...fields } = input;
  const weekday = findWeekday(startsAt, input.timeZone);
  if (weekday !== (input.weekday ?? weekday)) {
    throw new Refusal(
      "invalid",
      `The first week falls on a ${WEEKDAY_NAMES[weekday]}, not on the league's weekday`
    );
  }
  const league = { ...fields, weekday, adminIds: [...new Set([viewerId, ...input.adminIds])], teams: [] };
  const weeks = Array.from({ length: weekCount }, (_, index) => {
    const time = addWeeks(startsAt, index, input.timeZone);
    return { leagueId: league.id, week: index + 1, startsAt: time, plannedAt: time };
  });
  return deps.transaction(async (tx) => {
    if (await tx.stores.leagues.insert(league)) {
      await saveLeague(tx, [], league);
      await tx.stores.leagues.addWeeks(weeks);
    }
    return readLeague(tx, viewerId, league.id);
  });
}

export const editLeague = (deps: Deps, viewerId: string, id: string, details: Partial<LeagueDetails>) =>
  changeLeague(deps, viewerId, id, async (_tx, league) => {
    const adminIds = [...new Set(details.adminIds ?? league.adminIds)];
    if (adminIds.length === 0) throw new Refusal("invalid", "A league needs at least one admin");
    return { ...league, ...details, adminIds };
  });

export const saveTeam = (deps: Deps, viewerId: string, id: string, team: Roster) =>
  changeLeague(deps, viewerId, id, async (_tx, league) => {
    const others = league.teams.filter((it) => it.id !== team.id);
    if (others.length >= MAX_SESSION_TEAMS) {
      throw new Refusal("invalid", `A league holds at most ${MAX_SESSION_TEAMS} teams`);
    }
    const clash = findRosterClash([...others, team]);
    if (clash) throw new Refusal("invalid", clash);
    const isNew = others.length === league.teams.length;
    return {
      ...league,
      teams: isNew ? [...others, team] : league.teams.map((it) => (it.id === team.id ? team : it))
    };
  });

export const removeTeam = (deps: Deps, viewerId: string, id: string, teamId: string) =>
  changeLeague(deps, viewerId, id, async (_tx, league) => ({
    ...league,
    teams: league.teams.filter((team) => team.id !== teamId)
  }));

/** A team that has left the league keeps its row if it has played. */
export async function rankLeague(deps: Deps, viewerId: string, id: string) {
  const { teams } = requireMember(await deps.stores.leagues.find(id), viewerId);
  const sessions = await deps.stores.sessions.findMany(await listSessionIds(deps, id));
  const results = sessions.flatMap(listSessionResults);
  const playedIds = new Set<string | undefined>();
  for (const { sideA, sideB } of results) playedIds.add(sideA[0]).add(sideB[0]);
  const former = sessions.flatMap((session) => session.teams).filter((team) => playedIds.has(team.id));
  const entrants = [...teams, ...former.filter((team) => !teams.some((it) => it.id === team.id))];
  return wholePage(rankResults(entrants, results, "teams"));
}
