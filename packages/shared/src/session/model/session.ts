import * as z from "zod";

import { idSchema, instantSchema } from "../../common/index.ts";
import { rotationPlanSchema } from "../../pairing/index.ts";
import { roundSchema } from "./round.ts";
import { sessionSettingsSchema } from "./settings.ts";

/** Only "active" players are drawn. */
export const presenceSchema = z.enum(["active", "resting", "left"]);
export type Presence = z.infer<typeof presenceSchema>;

export const sessionPlayerSchema = z.object({
  /** Unique within its session only. */
  id: idSchema,
  profileId: idSchema.nullable(),
  name: z.string(),
  skill: z.number().nullable(),
  teamId: idSchema.nullable(),
  presence: presenceSchema,
  /** When they arrived or last returned. */
  arrivedAt: instantSchema,
  /** The placeholder for a deleted account. */
  former: z.boolean()
});
export type SessionPlayer = z.infer<typeof sessionPlayerSchema>;

export const sessionTeamSchema = z.object({ id: idSchema, name: z.string() });
export type SessionTeam = z.infer<typeof sessionTeamSchema>;

export const sessionStatusSchema = z.enum(["draft", "live", "finished", "cancelled"]);
export type SessionStatus = z.infer<typeof sessionStatusSchema>;

/** Everything but the players and the rounds. */
export const sessionHeadSchema = sessionSettingsSchema.extend({
  id: idSchema,
  /** Counts the changes that the server has saved. The engine leaves it alone, and no write depends on it. */
  version: z.int(),
  /** Null once the host's account is deleted with no successor. */
  hostId: idSchema.nullable(),
  coHostIds: z.array(idSchema),
  status: sessionStatusSchema,
  createdAt: instantSchema,
  startedAt: instantSchema.nullable(),
  endedAt: instantSchema.nullable(),
  /** A session that ran into its limit goes live again if the limit is raised. */
  endedByLimit: z.boolean(),
  /** In seeding order. */
  teams: z.array(sessionTeamSchema),
  seed: z.int(),
  plan: rotationPlanSchema.nullable()
});
export type SessionHead = z.infer<typeof sessionHeadSchema>;

export const sessionSchema = sessionHeadSchema.extend({
  /** In the order they were added. */
  players: z.array(sessionPlayerSchema),
  /** The rounds that count, numbered from 1. */
  rounds: z.array(roundSchema),
  /** Other draws of those rounds, ordered by id, kept so that a late score for one is not lost. */
  asideRounds: z.array(roundSchema)
});
export type Session = z.infer<typeof sessionSchema>;
