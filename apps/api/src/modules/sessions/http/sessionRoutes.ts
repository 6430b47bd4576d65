import {
  advanceBodySchema,
  idParams,
  newSessionSchema,
  pageOf,
  rankSession,
  recentPlayerSchema,
  sessionListQuery,
  sessionSummarySchema,
  sessionViewSchema,
  standingRowSchema,
  syncReplySchema,
  syncRequestSchema,
  toSessionView,
  wholePage
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { readSession } from "../application/access.ts";
import { hostSession } from "../application/hostSession.ts";
import { listRecentPlayers, listSessions } from "../application/lists.ts";
import { advanceSession, directSession } from "../application/play.ts";
import { syncOutbox } from "../application/sync.ts";

// A full outbox of drawn rounds for the largest session.
const MAX_SYNC_BYTES = 4 * 1024 * 1024;

const oneSession = { access: "signedIn", params: idParams, response: sessionViewSchema } as const;

const hostRoute = (type: "start" | "finish" | "cancel", summary: string) =>
  defineRoute({
    ...oneSession,
    method: "POST",
    path: `/sessions/:id/${type}`,
    summary,
    handle: ({ deps, viewerId, params }) => directSession(deps, params.id, viewerId, { type })
  });

export const sessionRoutes = [
  defineRoute({
    method: "POST",
    path: "/sync",
    summary: "Run a phone's queued commands and bring its sessions up to date",
    access: "signedIn",
    body: syncRequestSchema,
    response: syncReplySchema,
    maxBodyBytes: MAX_SYNC_BYTES,
    handle: ({ deps, viewerId, body }) => syncOutbox(deps, viewerId, body)
  }),
  defineRoute({
    method: "POST",
    path: "/sessions",
    summary: "Create a session as a draft",
    access: "signedIn",
    body: newSessionSchema,
    response: sessionViewSchema,
    status: 201,
    handle: async ({ deps, viewerId, body }) => toSessionView(await hostSession(deps, viewerId, body))
  }),
  defineRoute({
    method: "GET",
    path: "/sessions",
    summary: "List the sessions that I host or play in",
    access: "signedIn",
    query: sessionListQuery,
    response: pageOf(sessionSummarySchema),
    handle: ({ deps, viewerId, query }) => listSessions(deps, viewerId, query)
  }),
  defineRoute({
    ...oneSession,
    method: "GET",
    path: "/sessions/:id",
    summary: "Read a session with its players and rounds",
    handle: async ({ deps, viewerId, params }) => toSessionView(await readSession(deps, params.id, viewerId))
  }),
  hostRoute("start", "Start a session and draw its first round"),
  hostRoute("finish", "Finish a session"),
  hostRoute("cancel", "Cancel a session"),
  defineRoute({
    ...oneSession,
    method: "POST",
    path: "/sessions/:id/advance",
    summary: "Draw the next round",
    body: advanceBodySchema,
    handle: ({ deps, viewerId, params, body }) => advanceSession(deps, params.id, viewerId, body)
  }),
  defineRoute({
    ...oneSession,
    method: "GET",
    path: "/sessions/:id/standings",
    summary: "Read a session's standings",
    response: pageOf(standingRowSchema),
    handle: async ({ deps, viewerId, params }) =>
      wholePage(rankSession(await readSession(deps, params.id, viewerId)))
  }),
  defineRoute({
    method: "GET",
    path: "/players/recent",
    summary: "List the people from sessions that I hosted",
    access: "signedIn",
    response: pageOf(recentPlayerSchema),
    handle: ({ deps, viewerId }) => listRecentPlayers(deps, viewerId)
  })
];
