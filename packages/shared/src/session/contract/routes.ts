import * as z from "zod";

import { idSchema, instantSchema, timedPageQuery } from "../../common/index.ts";
import { finalEntrySchema, gameSchema, roundSchema } from "../model/round.ts";
import { sessionHeadSchema, sessionPlayerSchema, sessionSchema } from "../model/session.ts";
import { afterRoundSchema, scoreFields } from "./commands.ts";
import { idOrNewSchema } from "./newSession.ts";

/** The body of POST /sessions/:id/advance. Without `afterRound` it follows the current round. */
export const advanceBodySchema = z.object({
  afterRound: afterRoundSchema.optional(),
  voidUnfinished: z.boolean().optional()
});

/** The body of POST /games/:id/score. Without `enteredAt` it is entered now. */
export const scoreBodySchema = z.object({
  id: idOrNewSchema,
  enteredAt: instantSchema.optional(),
  ...scoreFields
});
export type ScoreBody = z.infer<typeof scoreBodySchema>;

/** What the /sessions routes answer with: the session, and the figures that derive from it. */
export const sessionViewSchema = sessionSchema.extend({
  players: z.array(
    sessionPlayerSchema.extend({
      sessionId: idSchema,
      guestName: z.string().nullable(),
      active: z.boolean(),
      gamesPlayed: z.int(),
      benchCount: z.int()
    })
  ),
  rounds: z.array(roundSchema.extend({ sessionId: idSchema, status: z.enum(["playing", "done"]) }))
});
export type SessionView = z.infer<typeof sessionViewSchema>;

export const SUMMARY_NAME_COUNT = 4;

export const sessionSummarySchema = sessionHeadSchema
  .pick({
    id: true,
    version: true,
    hostId: true,
    format: true,
    theme: true,
    courts: true,
    roundLimit: true,
    status: true,
    createdAt: true,
    startedAt: true,
    endedAt: true
  })
  .extend({
    playerCount: z.int(),
    /** The first few. */
    playerNames: z.array(z.string()),
    roundCount: z.int()
  });
export type SessionSummary = z.infer<typeof sessionSummarySchema>;

const sessionListSchema = z.enum(["live", "draft", "active", "past"]);
export type SessionListKind = z.infer<typeof sessionListSchema>;
export const LISTED_STATUSES: Record<SessionListKind, SessionSummary["status"][]> = {
  live: ["live"],
  draft: ["draft"],
  active: ["draft", "live"],
  past: ["finished", "cancelled"]
};

/** GET /sessions, newest first. */
export const sessionListQuery = timedPageQuery.extend({ state: sessionListSchema.optional() });

export const standingRowSchema = z.object({
  /** A session player's id, or a team's. */
  id: z.string(),
  name: z.string(),
  rank: z.int(),
  played: z.int(),
  wins: z.int(),
  losses: z.int(),
  pointsFor: z.int(),
  pointsAgainst: z.int(),
  pointDifference: z.int(),
  /** Points scored a game, to one decimal. */
  average: z.number(),
  /** A sentence on why the row stands where it does. */
  reason: z.string()
});
export type StandingRow = z.infer<typeof standingRowSchema>;

/** GET /games/:id/entries, oldest first: everything that was entered, whether or not it stands. */
export const scoreEntrySchema = finalEntrySchema.extend({
  gameId: idSchema,
  status: gameSchema.shape.status.exclude(["scheduled"]),
  enteredByName: z.string().nullable(),
  receivedAt: instantSchema
});
export type ScoreEntry = z.infer<typeof scoreEntrySchema>;

/** GET /players/recent: people from the sessions that I hosted, most recent first. */
export const recentPlayerSchema = sessionPlayerSchema.pick({ profileId: true, name: true, skill: true });
export type RecentPlayer = z.infer<typeof recentPlayerSchema>;
