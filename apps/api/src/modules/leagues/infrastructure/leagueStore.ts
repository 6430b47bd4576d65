import type { LeagueWeek } from "@pickleball/shared";
import { and, desc, eq, getTableColumns, inArray, lt, notInArray } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { sessions } from "../../sessions/infrastructure/tables.ts";
import { listPeopleIds, type StoredLeague } from "../domain/league.ts";
import { leaguePeople, leagues, leagueWeeks } from "./tables.ts";

type WeekRow = typeof leagueWeeks.$inferInsert;

const { arrival } = leaguePeople;

export function createLeagueStore(db: Db) {
  const select = (id: string) => db.select().from(leagues).where(eq(leagues.id, id));

  return {
    find: async (id: string): Promise<StoredLeague | undefined> => (await select(id))[0],
    lock: async (id: string): Promise<StoredLeague | undefined> => (await select(id).for("update"))[0],
    /** False if the id is taken. */
    async insert(league: StoredLeague) {
      const rows = await db.insert(leagues).values(league).onConflictDoNothing().returning();
      return rows.length > 0;
    },
    async save(league: StoredLeague) {
      const [leagueId, ids] = [league.id, listPeopleIds(league)];
      await db.update(leagues).set(league).where(eq(leagues.id, leagueId));
      await db
        .delete(leaguePeople)
        .where(and(eq(leaguePeople.leagueId, leagueId), notInArray(leaguePeople.profileId, ids)));
      const people = ids.map((profileId) => ({ leagueId, profileId }));
      if (people.length > 0) await db.insert(leaguePeople).values(people).onConflictDoNothing();
    },
    /** The most recently joined first. */
    listFor: (profileId: string): Promise<StoredLeague[]> =>
      db
        .select(getTableColumns(leagues))
        .from(leagues)
        .innerJoin(leaguePeople, eq(leaguePeople.leagueId, leagues.id))
        .where(eq(leaguePeople.profileId, profileId))
        .orderBy(desc(arrival)),
    /** In the same order, from after the league that the person joined as `before`. */
    pageFor: (profileId: string, before: number | undefined, limit: number) =>
      db
        .select({
          id: leagues.id,
          name: leagues.name,
          season: leagues.season,
          weekday: leagues.weekday,
          arrival
        })
        .from(leaguePeople)
        .innerJoin(leagues, eq(leagues.id, leaguePeople.leagueId))
        .where(and(eq(leaguePeople.profileId, profileId), before ? lt(arrival, before) : undefined))
        .orderBy(desc(arrival))
        .limit(limit),
    async includes(leagueId: string, profileId: string) {
      const isThem = and(eq(leaguePeople.leagueId, leagueId), eq(leaguePeople.profileId, profileId));
      return (await db.$count(leaguePeople, isThem)) > 0;
    },
    /** The longest-standing first. */
    listPeople: (leagueIds: string[]) =>
      db.select().from(leaguePeople).where(inArray(leaguePeople.leagueId, leagueIds)).orderBy(arrival),

    async listWeeks(leagueId: string): Promise<(LeagueWeek & { plannedAt: string })[]> {
      const rows = await db
        .select({ ...getTableColumns(leagueWeeks), played: sessions.status })
        .from(leagueWeeks)
        .leftJoin(sessions, eq(sessions.id, leagueWeeks.sessionId))
        .where(eq(leagueWeeks.leagueId, leagueId))
        .orderBy(leagueWeeks.week);
      return rows.map(({ played, isCancelled, ...week }) => ({
        ...week,
        status: played && played !== "draft" ? played : isCancelled ? "cancelled" : "scheduled"
      }));
    },
    async addWeeks(weeks: WeekRow[]) {
      await db.insert(leagueWeeks).values(weeks);
    },
    async changeWeek(leagueId: string, week: number, change: Partial<WeekRow>) {
      await db
        .update(leagueWeeks)
        .set(change)
        .where(and(eq(leagueWeeks.leagueId, leagueId), eq(leagueWeeks.week, week)));
    },
    async listIdsOfSessions(sessionIds: string[]) {
      const weeks = await db.select().from(leagueWeeks).where(inArray(leagueWeeks.sessionId, sessionIds));
      return weeks.map((week) => week.leagueId);
    }
  };
}
