import { idParams, spectatorLinkSchema, spectatorParams, spectatorViewSchema } from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { readLink, setSharing, spectate } from "../application/spectators.ts";

const link = {
  path: "/sessions/:id/link",
  access: "signedIn",
  params: idParams,
  response: spectatorLinkSchema
} as const;

export const spectatorRoutes = [
  defineRoute({
    ...link,
    method: "GET",
    summary: "Read a session's spectator link",
    handle: ({ deps, viewerId, params }) => readLink(deps, params.id, viewerId)
  }),
  defineRoute({
    ...link,
    method: "PUT",
    summary: "Share a session with spectators",
    handle: ({ deps, viewerId, params }) => setSharing(deps, params.id, viewerId, true)
  }),
  defineRoute({
    ...link,
    method: "DELETE",
    summary: "Revoke a session's spectator link",
    handle: ({ deps, viewerId, params }) => setSharing(deps, params.id, viewerId, false)
  }),
  defineRoute({
    method: "GET",
    path: "/spectate/:token",
    summary: "Watch a shared session's courts and standings",
    access: "anyone",
    params: spectatorParams,
    response: spectatorViewSchema,
    limits: [{ name: "spectate", max: 3000, perSeconds: 60 }],
    handle: ({ deps, params }) => spectate(deps, params.token)
  })
];
