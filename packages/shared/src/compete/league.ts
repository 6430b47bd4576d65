import * as z from "zod";

import { idSchema, instantSchema, typedText } from "../common/index.ts";
import { idOrNewSchema, sessionSettingsSchema } from "../session/index.ts";
import { teamSchema } from "./team.ts";
import { competitionRulesShape } from "./tournament.ts";

export const MAX_LEAGUE_WEEKS = 52;
const MAX_LEAGUE_ADMINS = 10;
export const WEEKDAY_NAMES = ["Sunday", "Monday", "Tuesday", "Wednesday", "Thursday", "Friday", "Saturday"];

export const leagueTopic = (id: string) => `league:${id}`;

function isTimeZone(timeZone: string) {
  try {
    return Boolean(new Intl.DateTimeFormat("en-US", { timeZone }));
  } catch {
    return false;
  }
}

const WEEKS_RULE = `A league runs for 1 to ${MAX_LEAGUE_WEEKS} weeks`;
const WEEKDAY_RULE = "The weekday runs from 0 (Sunday) to 6";
export const weekNumberSchema = z.int(WEEKS_RULE).min(1, WEEKS_RULE).max(MAX_LEAGUE_WEEKS, WEEKS_RULE);

export const leagueDetailsSchema = z.object({
  name: typedText("The league's name", 1, 48),
  season: typedText("The season", 1, 40),
  courts: sessionSettingsSchema.shape.courts,
  adminIds: z.array(idSchema).max(MAX_LEAGUE_ADMINS, `A league has at most ${MAX_LEAGUE_ADMINS} admins`)
});
export type LeagueDetails = z.infer<typeof leagueDetailsSchema>;

/** The body of POST /leagues. Whoever sends it is an admin too. */
export const newLeagueSchema = leagueDetailsSchema.extend({
  id: idOrNewSchema,
  courts: leagueDetailsSchema.shape.courts.default(2),
  adminIds: leagueDetailsSchema.shape.adminIds.default([]),
  /** The first week. Later ones keep its time on the clock in `timeZone`. */
  startsAt: instantSchema,
  timeZone: z.string().max(64).refine(isTimeZone, "Give a time zone such as America/Chicago"),
  /** It follows from `startsAt`, and is checked against it when given. */
  weekday: z.int(WEEKDAY_RULE).min(0, WEEKDAY_RULE).max(6, WEEKDAY_RULE).optional(),
  weekCount: weekNumberSchema,
  ...competitionRulesShape
});
export type NewLeague = z.infer<typeof newLeagueSchema>;

export const leagueSummarySchema = leagueDetailsSchema
  .pick({ name: true, season: true })
  .extend({ id: idSchema, weekday: z.int() });
export type LeagueSummary = z.infer<typeof leagueSummarySchema>;

export const leagueWeekSchema = z.object({
  leagueId: idSchema,
  week: z.int(),
  startsAt: instantSchema,
  /** Null until the week is started, with the rosters of that day. */
  sessionId: idSchema.nullable(),
  status: z.enum(["scheduled", "live", "finished", "cancelled"])
});
export type LeagueWeek = z.infer<typeof leagueWeekSchema>;

export const leagueSchema = leagueDetailsSchema.extend({
  id: idSchema,
  weekday: z.int(),
  timeZone: z.string(),
  ...competitionRulesShape,
  admins: z.array(z.object({ id: idSchema, displayName: z.string() })),
  teams: z.array(teamSchema),
  weeks: z.array(leagueWeekSchema)
});
export type League = z.infer<typeof leagueSchema>;
