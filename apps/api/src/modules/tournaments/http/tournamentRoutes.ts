import {
  idParams,
  newTournamentSchema,
  pageOf,
  scheduleTournament,
  timedPageQuery,
  tournamentDetailSchema,
  tournamentPlanSchema,
  tournamentScheduleSchema,
  tournamentSchema
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { listTournaments, publishTournament, readTournament } from "../application/tournaments.ts";

export const tournamentRoutes = [
  defineRoute({
    method: "POST",
    path: "/tournaments/preview",
    summary: "Work out a tournament's schedule without saving it",
    access: "signedIn",
    body: tournamentPlanSchema,
    response: tournamentScheduleSchema,
    handle: async ({ body }) => scheduleTournament(body)
  }),
  defineRoute({
    method: "POST",
    path: "/tournaments",
    summary: "Publish a tournament, as a session that is ready to start",
    access: "signedIn",
    body: newTournamentSchema,
    response: tournamentDetailSchema,
    status: 201,
    limits: [{ name: "tournament-add", max: 60, perSeconds: 24 * 3600 }],
    handle: async ({ deps, viewerId, body }) => publishTournament(deps, viewerId, body)
  }),
  defineRoute({
    method: "GET",
    path: "/tournaments",
    summary: "List the tournaments that I host or play in",
    access: "signedIn",
    query: timedPageQuery,
    response: pageOf(tournamentSchema),
    handle: ({ deps, viewerId, query }) => listTournaments(deps, viewerId, query)
  }),
  defineRoute({
    method: "GET",
    path: "/tournaments/:id",
    summary: "Read a tournament",
    access: "signedIn",
    params: idParams,
    response: tournamentDetailSchema,
    handle: ({ deps, viewerId, params }) => readTournament(deps, viewerId, params.id)
  })
];
