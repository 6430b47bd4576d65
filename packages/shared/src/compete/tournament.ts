import * as z from "zod";

import { idSchema, instantSchema, typedText } from "../common/index.ts";
import {
  idOrNewSchema,
  MAX_SESSION_TEAMS,
  sessionSettingsSchema,
  teamNameSchema,
  type GameRules
} from "../session/index.ts";
import { sentRosterSchema, teamSchema } from "./team.ts";

export const MIN_TOURNAMENT_TEAMS = 4;
export const SLOT_MINUTES = { min: 5, max: 180 };

export const TOURNAMENT_KINDS = { round_robin: "Round robin", single_elim: "Single elimination" } as const;
const kindSchema = z.enum(["round_robin", "single_elim"], "The kind is round_robin or single_elim");
export type TournamentKind = z.infer<typeof kindSchema>;

const teamsOf = <Team extends z.ZodType<{ id: string }>>(team: Team) =>
  z
    .array(team)
    .min(MIN_TOURNAMENT_TEAMS, `A tournament needs at least ${MIN_TOURNAMENT_TEAMS} teams`)
    .max(MAX_SESSION_TEAMS, `A tournament holds at most ${MAX_SESSION_TEAMS} teams`)
    .refine((all) => new Set(all.map((it) => it.id)).size === all.length, "Each team needs its own id");

const SLOT_RULE = `A slot lasts a whole number of minutes, from ${SLOT_MINUTES.min} to ${SLOT_MINUTES.max}`;

/** The body of POST /tournaments/preview. Teams come in seeding order. */
export const tournamentPlanSchema = z.object({
  kind: kindSchema,
  teams: teamsOf(z.object({ id: typedText("A team's id", 1, 64), name: teamNameSchema })),
  courts: sessionSettingsSchema.shape.courts,
  startsAt: instantSchema,
  slotMin: z.int(SLOT_RULE).min(SLOT_MINUTES.min, SLOT_RULE).max(SLOT_MINUTES.max, SLOT_RULE)
});
export type TournamentPlan = z.infer<typeof tournamentPlanSchema>;

export const DEFAULT_COMPETITION_RULES: GameRules = { target: 11, winBy: 2, rally: true };

export const competitionRulesShape = {
  target: sessionSettingsSchema.shape.target.default(DEFAULT_COMPETITION_RULES.target),
  winBy: sessionSettingsSchema.shape.winBy.default(DEFAULT_COMPETITION_RULES.winBy),
  rally: z.boolean().default(DEFAULT_COMPETITION_RULES.rally)
};

export const newTournamentSchema = tournamentPlanSchema.extend({
  id: idOrNewSchema,
  name: typedText("The tournament's name", 1, 60),
  teams: teamsOf(sentRosterSchema),
  ...competitionRulesShape
});
export type NewTournament = z.infer<typeof newTournamentSchema>;

export const tournamentSchema = z.object({
  id: idSchema,
  /** Its teams, games and standings are this session's. */
  sessionId: idSchema,
  name: z.string(),
  kind: kindSchema,
  startsAt: instantSchema,
  slotMin: z.int(),
  status: z.enum(["published", "finished", "cancelled"])
});
export type Tournament = z.infer<typeof tournamentSchema>;

export const tournamentDetailSchema = tournamentSchema.extend({ teams: z.array(teamSchema) });

export const scheduledMatchSchema = z.object({
  /** From 1, in order of play. */
  number: z.int(),
  slot: z.int(),
  court: z.int(),
  startsAt: instantSchema,
  /** Such as "Semi-finals". Null in a round robin. */
  stage: z.string().nullable(),
  /** Null while undecided. */
  teamA: z.string().nullable(),
  teamB: z.string().nullable(),
  /** The numbers of the matches whose winners meet here. */
  feederA: z.int().nullable(),
  feederB: z.int().nullable()
});
export type ScheduledMatch = z.infer<typeof scheduledMatchSchema>;

export const tournamentScheduleSchema = z.object({
  items: z.array(scheduledMatchSchema),
  nextCursor: z.null(),
  endsAt: instantSchema,
  /** The teams that skip a bracket's first stage. */
  byes: z.array(z.string())
});
export type TournamentSchedule = z.infer<typeof tournamentScheduleSchema>;
