import * as z from "zod";

import { idSchema, instantSchema, skillSchema } from "../../common/index.ts";
import { rotationPlanSchema } from "../../pairing/index.ts";
import { lineupSchema } from "../model/round.ts";
import { presenceSchema } from "../model/session.ts";
import {
  courtNumberSchema,
  MAX_COURTS,
  MAX_ROUNDS,
  MAX_SESSION_PLAYERS,
  sessionSettingsSchema
} from "../model/settings.ts";
import {
  newPlayerSchema,
  newPlayersSchema,
  newSessionSchema,
  newTeamsSchema,
  playerNameSchema
} from "./newSession.ts";

/** A round as it was drawn. Its ids follow from it, so equal draws made in two places are one round. */
export const roundDrawSchema = z.object({
  games: z
    .array(lineupSchema.extend({ teamA: idSchema.optional(), teamB: idSchema.optional() }))
    .min(1)
    .max(MAX_COURTS),
  bench: z.array(idSchema).max(MAX_SESSION_PLAYERS),
  plan: rotationPlanSchema.nullish()
});
export type RoundDraw = z.infer<typeof roundDrawSchema>;

export const afterRoundSchema = z.int("Name the round that this one follows").min(0).max(MAX_ROUNDS);

const gameEntry = {
  gameId: idSchema,
  /** Who the sender saw in the game. The entry is refused if that is no longer so. */
  lineup: lineupSchema.optional(),
  /** The ids of the finals that a host had in view, which their entry therefore settles. */
  seen: z.array(idSchema).max(50).optional()
};

// Any number passes here, so that the score rule is the one to say what is wrong with it.
export const scoreFields = {
  scoreA: z.number("Give side A's score as a number"),
  scoreB: z.number("Give side B's score as a number"),
  /** A final unless it says "playing". */
  status: z.enum(["playing", "final"]).optional(),
  rallies: z
    .string()
    .regex(/^[ -~]{0,1000}$/, "That record of rallies can't be saved")
    .optional(),
  lineup: gameEntry.lineup,
  seen: gameEntry.seen
};

/** `id` makes a replay harmless. `at` is when it was done, by the sender's best idea of the server's clock. */
function command<Type extends string, Shape extends z.ZodRawShape>(type: Type, shape: Shape) {
  return z.object({ type: z.literal(type), id: idSchema, sessionId: idSchema, at: instantSchema, ...shape });
}

const draw = roundDrawSchema.optional();

export const sessionCommandSchema = z.discriminatedUnion("type", [
  command("configure", { settings: sessionSettingsSchema.partial() }),
  command("setTeams", { teams: newTeamsSchema }),
  command("addPlayers", { players: newPlayersSchema }),
  command("removePlayer", { playerId: idSchema }),
  command("editPlayer", {
    playerId: idSchema,
    name: playerNameSchema.optional(),
    skill: skillSchema.nullish(),
    teamId: idSchema.nullish()
  }),
  command("setPresence", { playerId: idSchema, presence: presenceSchema }),
  command("start", { draw }),
  command("advance", { afterRound: afterRoundSchema, voidUnfinished: z.boolean().optional(), draw }),
  command("redraw", { roundId: idSchema, draw }),
  command("chooseRound", { roundId: idSchema }),
  command("score", { gameId: idSchema, ...scoreFields }),
  command("forfeit", { ...gameEntry, winner: z.enum(["A", "B"]) }),
  command("voidGame", gameEntry),
  command("substitute", {
    gameId: idSchema,
    outId: idSchema,
    /** A player's id, or someone new to the session. */
    incoming: z.union([idSchema, newPlayerSchema]),
    /** What becomes of the outgoing player: "left" unless it says "resting". */
    outPresence: presenceSchema.exclude(["active"]).optional()
  }),
  command("swap", { roundId: idSchema, playerIds: z.tuple([idSchema, idSchema]) }),
  command("reassignCourt", { gameId: idSchema, court: courtNumberSchema }),
  /** With `byLimit`, it does nothing unless a limit is still reached. */
  command("finish", { byLimit: z.boolean().optional() }),
  command("cancel", {})
]);
export type SessionCommand = z.infer<typeof sessionCommandSchema>;
export type CommandOf<Type extends OutboxCommand["type"]> = Extract<OutboxCommand, { type: Type }>;

export const outboxCommandSchema = z.discriminatedUnion("type", [
  command("create", { session: newSessionSchema.omit({ id: true }) }),
  ...sessionCommandSchema.options
]);
export type OutboxCommand = z.infer<typeof outboxCommandSchema>;

type WithoutEnvelope<Command> = Command extends unknown ? Omit<Command, "id" | "sessionId" | "at"> : never;
/** What someone wants done, before it is given its id, session and time. */
export type SessionIntent = WithoutEnvelope<SessionCommand>;
