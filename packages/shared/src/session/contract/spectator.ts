import * as z from "zod";

import { gameSchema } from "../model/round.ts";
import { sessionHeadSchema } from "../model/session.ts";
import { standingRowSchema } from "./routes.ts";

export const spectatorParams = z.object({
  token: z.string().regex(/^[\w-]{16,80}$/, "That link is not valid")
});
export const spectatorTopic = (token: string) => `watch:${token}`;

/** GET, PUT and DELETE /sessions/:id/link. The token is null while nothing is shared. */
export const spectatorLinkSchema = z.object({ token: z.string().nullable() });
export type SpectatorLink = z.infer<typeof spectatorLinkSchema>;

const names = z.array(z.string());

/** GET /spectate/:token. Names and scores only: it holds no id of a person, a game or the session. */
export const spectatorViewSchema = sessionHeadSchema
  .pick({ version: true, format: true, theme: true, status: true, roundLimit: true })
  .extend({
    /** 0 before the start. */
    roundNumber: z.int(),
    games: z.array(
      gameSchema.pick({ court: true, scoreA: true, scoreB: true, status: true }).extend({
        sideA: names,
        sideB: names,
        teamA: z.string().nullable(),
        teamB: z.string().nullable()
      })
    ),
    bench: names,
    /** Each row's id is only its place in this list. */
    standings: z.array(standingRowSchema),
    standingsRule: z.string()
  });
export type SpectatorView = z.infer<typeof spectatorViewSchema>;

/** Sent on the link's topic. The view is null once the link is revoked. */
export interface SpectatorMessage {
  type: "spectator";
  token: string;
  view: SpectatorView | null;
}

export type SpectatorCourts = Pick<SpectatorView, "version" | "roundNumber" | "games">;

/** Sent in its place when only running scores have moved. */
export interface SpectatorCourtsMessage {
  type: "spectatorCourts";
  token: string;
  courts: SpectatorCourts;
}
