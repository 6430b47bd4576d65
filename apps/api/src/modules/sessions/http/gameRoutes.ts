import { gameSchema, idParams, pageOf, scoreBodySchema, scoreEntrySchema } from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { listGameEntries, scoreGame } from "../application/play.ts";

export const gameRoutes = [
  defineRoute({
    method: "POST",
    path: "/games/:id/score",
    summary: "Enter a final or a running score",
    access: "signedIn",
    params: idParams,
    body: scoreBodySchema,
    response: gameSchema,
    handle: ({ deps, viewerId, params, body }) => scoreGame(deps, params.id, viewerId, body)
  }),
  defineRoute({
    method: "GET",
    path: "/games/:id/entries",
    summary: "List everything that was entered for a game",
    access: "signedIn",
    params: idParams,
    response: pageOf(scoreEntrySchema),
    handle: ({ deps, viewerId, params }) => listGameEntries(deps, params.id, viewerId)
  })
];
