import { randomUUID } from "node:crypto";
import { Refusal, toTeamSession } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { SessionHooks } from "../../../feature.ts";
import { hostSession } from "../../sessions/application/hostSession.ts";
import { runSessionCommand } from "../../sessions/application/runCommands.ts";
import { addWeeks } from "../domain/weeklyTimes.ts";
import { announceLeague, changeLeague } from "./access.ts";

interface WeekKey {
  id: string;
  week: number;
}

async function requireWeek(deps: Deps, { id, week }: WeekKey) {
  const found = (await deps.stores.leagues.listWeeks(id))[week - 1];
  if (!found) throw new Refusal("not_found", `This league has no week ${week}`);
  return found;
}

/** It names the week, so that a retry adds no second one. */
export const addWeek = (deps: Deps, viewerId: string, { id, week }: WeekKey) =>
  changeLeague(deps, viewerId, id, async (tx, { timeZone }) => {
    if ((await tx.stores.leagues.listWeeks(id)).length >= week) return;
    const previous = await requireWeek(tx, { id, week: week - 1 });
    const startsAt = addWeeks(previous.plannedAt, 1, timeZone);
    await tx.stores.leagues.addWeeks([{ leagueId: id, week, startsAt, plannedAt: startsAt }]);
  });

/** Moving a cancelled week puts it back on the schedule, to be played afresh. */
export const moveWeek = (deps: Deps, viewerId: string, key: WeekKey, startsAt: string) =>
  changeLeague(deps, viewerId, key.id, async (tx) => {
    const { status } = await requireWeek(tx, key);
    const afresh = status === "cancelled" && { sessionId: null, isCancelled: false };
    await tx.stores.leagues.changeWeek(key.id, key.week, { startsAt, ...afresh });
  });

export const cancelWeek = (deps: Deps, viewerId: string, key: WeekKey) =>
  changeLeague(deps, viewerId, key.id, async (tx) => {
    const { sessionId } = await requireWeek(tx, key);
    if (sessionId) await runSessionCommand(tx, sessionId, viewerId, { type: "cancel" });
    else await tx.stores.leagues.changeWeek(key.id, key.week, { isCancelled: true });
  });

/** Opens the week's session with today's rosters, and draws its first round. */
export const startWeek = (deps: Deps, viewerId: string, key: WeekKey) =>
  changeLeague(deps, viewerId, key.id, async (tx, league) => {
    const { status, sessionId } = await requireWeek(tx, key);
    if (status === "cancelled") throw new Refusal("conflict", `Week ${key.week} was cancelled`);
    if (sessionId) return;
    const { name, teams, adminIds, courts, target, winBy } = league;
    if (teams.length < 2) throw new Refusal("invalid", "Add at least 2 teams under Rosters first");
    const rules = { courts, target, winBy, rally: league.rally || teams.length === 4 };
    const input = { ...toTeamSession(teams), ...rules, id: randomUUID(), theme: `${name}, week ${key.week}` };
    const { id } = await hostSession(
      tx,
      viewerId,
      input,
      adminIds.filter((it) => it !== viewerId)
    );
    await tx.stores.leagues.changeWeek(key.id, key.week, { sessionId: id });
    await runSessionCommand(tx, id, viewerId, { type: "start" });
  });

export const weekSessionHooks: SessionHooks = {
  async maySee(deps, sessionId, viewerId) {
    const [leagueId] = await deps.stores.leagues.listIdsOfSessions([sessionId]);
    return leagueId !== undefined && deps.stores.leagues.includes(leagueId, viewerId);
  },
  async changed(tx, changes) {
    const ids = changes.flatMap(({ after }) => (after.teamSchedule === "round_robin" ? after.id : []));
    if (ids.length === 0) return;
    for (const leagueId of await tx.stores.leagues.listIdsOfSessions(ids)) announceLeague(tx, leagueId);
  }
};
