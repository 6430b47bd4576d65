import {
  cutPage,
  LISTED_STATUSES,
  MAX_SESSION_PLAYERS,
  SUMMARY_NAME_COUNT,
  toSessionSummary,
  wholePage,
  type RecentPlayer,
  type sessionListQuery
} from "@pickleball/shared";
import type * as z from "zod";

import type { Deps } from "../../../deps.ts";

const RECENT_SESSIONS = 20;
const MAX_RECENT_PLAYERS = 200;

export async function listSessions(deps: Deps, viewerId: string, query: z.infer<typeof sessionListQuery>) {
  const rows = await deps.stores.sessionLists.list(viewerId, {
    statuses: query.state && LISTED_STATUSES[query.state],
    after: query.cursor,
    limit: query.limit + 1,
    playerLimit: SUMMARY_NAME_COUNT
  });
  const items = rows.map(({ head, version, players, ...counts }) => ({
    ...toSessionSummary({ ...head, version, players, rounds: [], asideRounds: [] }),
    ...counts
  }));
  return cutPage(items, query.limit, (last) => `${last.createdAt}_${last.id}`);
}

export async function listRecentPlayers(deps: Deps, viewerId: string) {
  const rows = await deps.stores.sessionLists.list(viewerId, {
    hostedOnly: true,
    limit: RECENT_SESSIONS,
    playerLimit: MAX_SESSION_PLAYERS
  });
  const recent = new Map<string, RecentPlayer>();
  // A team with no roster plays as one guest under its own name.
  const people = rows.flatMap(({ head, players }) =>
    players.filter((player) => player.profileId || !head.teams.some((team) => team.name === player.name))
  );
  for (const { profileId, name, skill, former } of people) {
    const key = profileId ?? name.toLowerCase();
    if (!former && profileId !== viewerId && !recent.has(key)) recent.set(key, { profileId, name, skill });
  }
  return wholePage([...recent.values()].slice(0, MAX_RECENT_PLAYERS));
}
