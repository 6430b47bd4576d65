import * as z from "zod";

import { idSchema, instantSchema, problemSchema } from "../../common/index.ts";
import { sessionSchema } from "../model/session.ts";
import { sessionChangeSchema } from "./change.ts";

export const sessionTopic = (sessionId: string) => `session:${sessionId}`;

/** One saved change. It applies only to the state at `version - 1`; anything else is a gap or a repeat. */
export const sessionDeltaSchema = z.object({
  /** "round" when the change touches a round itself, and "standings" otherwise. */
  type: z.enum(["standings", "round"]),
  sessionId: idSchema,
  version: z.int(),
  /** The commands that it is the result of, which their sender stops laying over the server's state. */
  commandIds: z.array(idSchema),
  change: sessionChangeSchema
});
export type SessionDelta = z.infer<typeof sessionDeltaSchema>;

export const MAX_SYNC_COMMANDS = 100;
export const MAX_SYNC_SESSIONS = 50;

export const syncRequestSchema = z.object({
  /** Oldest first. Each is parsed alone with outboxCommandSchema, so that a bad one refuses only itself. */
  commands: z.array(z.looseObject({ id: idSchema })).max(MAX_SYNC_COMMANDS),
  /** The sessions to bring up to date, each with the version on the phone, or null for none. */
  have: z.array(z.object({ id: idSchema, version: z.int().nullable() })).max(MAX_SYNC_SESSIONS)
});
export type SyncRequest = z.infer<typeof syncRequestSchema>;

const commandOutcomeSchema = z.object({
  id: idSchema,
  /** Null when it was accepted, now or earlier. */
  refusal: problemSchema.nullable()
});

export const syncReplySchema = z.object({
  outcomes: z.array(commandOutcomeSchema),
  /** For the sessions where they lead without a gap from the phone's version to the newest. */
  deltas: z.array(sessionDeltaSchema),
  /** Whole, for the other sessions that are behind. */
  sessions: z.array(sessionSchema),
  /** Those that don't exist, or that this person may not see. */
  missingIds: z.array(idSchema),
  serverTime: instantSchema
});
export type SyncReply = z.infer<typeof syncReplySchema>;
