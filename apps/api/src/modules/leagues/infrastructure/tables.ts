import type { League, Roster } from "@pickleball/shared";
import { bigint, boolean, index, integer, jsonb, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import { sessions } from "../../sessions/infrastructure/tables.ts";

export const leagues = pgTable("leagues", {
  id: uuid().primaryKey(),
  name: text().notNull(),
  season: text().notNull(),
  weekday: integer().notNull(),
  timeZone: text().notNull(),
  courts: integer().notNull(),
  target: integer().$type<League["target"]>().notNull(),
  winBy: integer().$type<League["winBy"]>().notNull(),
  rally: boolean().notNull(),
  adminIds: jsonb().$type<string[]>().notNull(),
  teams: jsonb().$type<Roster[]>().notNull()
});

const ownerLeague = () =>
  uuid()
    .notNull()
    .references(() => leagues.id, { onDelete: "cascade" });

/** The accounts among a league's admins and rosters. */
export const leaguePeople = pgTable(
  "league_people",
  {
    leagueId: ownerLeague(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    /** Lower for those who joined earlier. */
    arrival: bigint({ mode: "number" }).notNull().generatedAlwaysAsIdentity()
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.profileId] }), index().on(table.profileId)]
);

export const leagueWeeks = pgTable(
  "league_weeks",
  {
    leagueId: ownerLeague(),
    week: integer().notNull(),
    startsAt: instant().notNull(),
    /** Where the week falls in the weekly pattern, however it has been moved. */
    plannedAt: instant().notNull(),
    sessionId: uuid().references(() => sessions.id, { onDelete: "set null" }),
    /** For a week that never started. One that did has its session's status. */
    isCancelled: boolean().notNull().default(false)
  },
  (table) => [primaryKey({ columns: [table.leagueId, table.week] }), index().on(table.sessionId)]
);
