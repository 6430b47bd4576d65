import * as z from "zod";

import { typedText } from "../../common/index.ts";

export const SESSION_FORMATS = [
  "single_court",
  "smart_open",
  "americano",
  "king_court",
  "team_rally",
  "singles"
] as const;
export type SessionFormat = (typeof SESSION_FORMATS)[number];

/** How a single court is shared. A choice that doesn't fit the number present plays as "rotate". */
export const COURT_STYLES = ["rotate", "fixed_partners", "singles", "two_on_one"] as const;
export type CourtStyle = (typeof COURT_STYLES)[number];

/** "four_teams" is the team rally proper. Leagues and tournaments use the others, with 2 to 32 teams. */
export const TEAM_SCHEDULES = ["four_teams", "round_robin", "single_elim"] as const;
export type TeamSchedule = (typeof TEAM_SCHEDULES)[number];

export const GAME_TARGETS = [11, 15, 21] as const;
export const MAX_COURTS = 20;
export const MAX_SESSION_PLAYERS = 200;
export const MAX_SINGLE_COURT_PLAYERS = 4;
export const MAX_SESSION_TEAMS = 32;
/** Room for the longest fixture list: 32 teams on one court. */
export const MAX_ROUNDS = 500;
export const MAX_TIME_LIMIT_MIN = 24 * 60;

function wholeNumber(label: string, max: number) {
  const rule = `${label} must be a whole number from 1 to ${max}`;
  return z.int(rule).min(1, rule).max(max, rule);
}

export const courtNumberSchema = wholeNumber("The court", MAX_COURTS);

export const sessionSettingsSchema = z.object({
  format: z.enum(SESSION_FORMATS, `The format is one of ${SESSION_FORMATS.join(", ")}`),
  theme: typedText("The theme", 0, 60).nullable(),
  courts: wholeNumber("The number of courts", MAX_COURTS),
  target: z.literal(GAME_TARGETS, "Games go to 11, 15 or 21"),
  winBy: z.literal([1, 2], "Games are won by 1 or by 2"),
  rally: z.boolean(),
  roundLimit: wholeNumber("The round limit", MAX_ROUNDS).nullable(),
  timeLimitMin: wholeNumber("The time limit in minutes", MAX_TIME_LIMIT_MIN).nullable(),
  autoAdvance: z.boolean(),
  courtStyle: z.enum(COURT_STYLES),
  teamSchedule: z.enum(TEAM_SCHEDULES)
});
export type SessionSettings = z.infer<typeof sessionSettingsSchema>;

export const DEFAULT_SESSION_SETTINGS: SessionSettings = {
  format: "single_court",
  theme: null,
  courts: 1,
  target: 11,
  winBy: 2,
  rally: false,
  roundLimit: null,
  timeLimitMin: null,
  autoAdvance: false,
  courtStyle: "rotate",
  teamSchedule: "four_teams"
};
