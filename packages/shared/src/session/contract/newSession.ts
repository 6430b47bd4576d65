import { v4 as randomId } from "uuid";
import * as z from "zod";

import { idSchema, skillSchema, typedText } from "../../common/index.ts";
import { MAX_SESSION_PLAYERS, MAX_SESSION_TEAMS, sessionSettingsSchema } from "../model/settings.ts";

export const playerNameSchema = typedText("A player's name", 1, 40);
export const teamNameSchema = typedText("A team's name", 1, 40);
export const idOrNewSchema = idSchema.default(() => randomId());

export const newPlayerSchema = z
  .object({
    id: idOrNewSchema,
    profileId: idSchema.nullish(),
    /** With a profileId, it is only what the phone shows until the server has looked the account up. */
    guestName: playerNameSchema.nullish(),
    skill: skillSchema.nullish(),
    teamId: idSchema.nullish()
  })
  .refine((player) => player.profileId ?? player.guestName, "A player needs a guestName or a profileId");
export type NewPlayer = z.infer<typeof newPlayerSchema>;

export const newPlayersSchema = z
  .array(newPlayerSchema)
  .max(MAX_SESSION_PLAYERS, `A session holds at most ${MAX_SESSION_PLAYERS} players`);

export const newTeamsSchema = z
  .array(
    z.object({
      id: idOrNewSchema,
      name: teamNameSchema,
      /** Session player ids. Giving each player a teamId does the same. */
      memberIds: z.array(idSchema).max(MAX_SESSION_PLAYERS).optional()
    })
  )
  .max(MAX_SESSION_TEAMS, `A session holds at most ${MAX_SESSION_TEAMS} teams`);
export type NewTeam = z.infer<typeof newTeamsSchema>[number];

/** The body of POST /sessions. A setting that is left out takes its default. */
export const newSessionSchema = sessionSettingsSchema.partial().extend({
  id: idOrNewSchema,
  players: newPlayersSchema.optional(),
  teams: newTeamsSchema.optional(),
  /** One seed gives one night's draws. By default it comes from the id. */
  seed: z.int32().optional()
});
export type NewSession = z.infer<typeof newSessionSchema>;
