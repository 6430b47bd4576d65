import * as z from "zod";

import { idSchema, instantSchema } from "../../common/index.ts";
import { sessionSettingsSchema } from "./settings.ts";

const sideSchema = z.array(idSchema).max(2, "A side has at most two players");
/** Session player ids, not profile ids. */
export const lineupSchema = z.object({ sideA: sideSchema, sideB: sideSchema });
export type Lineup = z.infer<typeof lineupSchema>;
export type Side = "A" | "B";

export const finalEntrySchema = z.object({
  id: idSchema,
  scoreA: z.int(),
  scoreB: z.int(),
  /** A profile id; null once that account is deleted. */
  enteredBy: idSchema.nullable(),
  enteredAt: instantSchema
});
export type FinalEntry = z.infer<typeof finalEntrySchema>;

export const gameSchema = lineupSchema.extend({
  id: idSchema,
  roundId: idSchema,
  /** Its place in the draw, from 1: the rung of the ladder in King of the Court. It never changes. */
  position: z.int(),
  /** Where it is played. */
  court: z.int(),
  teamA: idSchema.nullable(),
  teamB: idSchema.nullable(),
  scoreA: z.int(),
  scoreB: z.int(),
  status: z.enum(["scheduled", "playing", "final", "void"]),
  /** "called_off": the host voided it. "unfinished": its round ended first, and a late final still counts. */
  ending: z.enum(["forfeit", "called_off", "unfinished"]).nullable(),
  /** The scoreboard's record of the rallies, so that another device can carry on. Opaque to the engine. */
  rallies: z.string().nullable(),
  /** The entry that stands. */
  entryId: idSchema.nullable(),
  enteredBy: idSchema.nullable(),
  enteredAt: instantSchema.nullable(),
  /** Each other person's latest final, until the host has seen it. */
  otherFinals: z.array(finalEntrySchema)
});
export type Game = z.infer<typeof gameSchema>;

/** A round keeps the rules that it was played to, so that a change of settings leaves history valid. */
const gameRulesSchema = sessionSettingsSchema.pick({ target: true, winBy: true, rally: true });
export type GameRules = z.infer<typeof gameRulesSchema>;

export const roundHeadSchema = gameRulesSchema.extend({
  id: idSchema,
  number: z.int(),
  /** Who sits this round out. In King of the Court it is the queue, front first. */
  bench: z.array(idSchema),
  /** Sit-outs credited to players who arrived or returned for this round, by player id. */
  credits: z.record(z.string(), z.int()),
  drawnAt: instantSchema,
  /** When it stopped being the current round. */
  closedAt: instantSchema.nullable(),
  /**
   * Null for a round that counts. "rival": drawn elsewhere at the same time, and takes over if it alone
   * is played. "replaced": the host redrew it. "dismissed": the host saw its scores and chose the other.
   */
  aside: z.enum(["rival", "replaced", "dismissed"]).nullable()
});
export type RoundHead = z.infer<typeof roundHeadSchema>;

export const roundSchema = roundHeadSchema.extend({ games: z.array(gameSchema) });
export type Round = z.infer<typeof roundSchema>;
