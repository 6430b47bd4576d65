import {
  idParams,
  idSchema,
  leagueDetailsSchema,
  leagueSchema,
  leagueSummarySchema,
  newLeagueSchema,
  numberedPageQuery,
  pageOf,
  sentRosterSchema,
  standingRowSchema
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import {
  createLeague,
  editLeague,
  listLeagues,
  rankLeague,
  readLeague,
  removeTeam,
  saveTeam
} from "../application/leagues.ts";

export const oneLeague = { access: "signedIn", params: idParams, response: leagueSchema } as const;
const oneTeam = {
  ...oneLeague,
  path: "/leagues/:id/teams/:teamId",
  params: idParams.extend({ teamId: idSchema })
};

export const leagueRoutes = [
  defineRoute({
    method: "POST",
    path: "/leagues",
    summary: "Create a league with its weeks",
    access: "signedIn",
    body: newLeagueSchema,
    response: leagueSchema,
    status: 201,
    limits: [{ name: "league-add", max: 60, perSeconds: 24 * 3600 }],
    handle: ({ deps, viewerId, body }) => createLeague(deps, viewerId, body)
  }),
  defineRoute({
    method: "GET",
    path: "/leagues",
    summary: "List the leagues that I run or play in",
    access: "signedIn",
    query: numberedPageQuery,
    response: pageOf(leagueSummarySchema),
    handle: ({ deps, viewerId, query }) => listLeagues(deps, viewerId, query)
  }),
  defineRoute({
    ...oneLeague,
    method: "GET",
    path: "/leagues/:id",
    summary: "Read a league with its rosters and weeks",
    handle: ({ deps, viewerId, params }) => readLeague(deps, viewerId, params.id)
  }),
  defineRoute({
    ...oneLeague,
    method: "PATCH",
    path: "/leagues/:id",
    summary: "Change a league's name, season, courts or admins",
    body: leagueDetailsSchema.partial(),
    handle: ({ deps, viewerId, params, body }) => editLeague(deps, viewerId, params.id, body)
  }),
  defineRoute({
    ...oneLeague,
    method: "GET",
    path: "/leagues/:id/standings",
    summary: "Rank a league's teams over all its weeks",
    response: pageOf(standingRowSchema),
    handle: ({ deps, viewerId, params }) => rankLeague(deps, viewerId, params.id)
  }),
  defineRoute({
    ...oneTeam,
    method: "PUT",
    summary: "Add a team to a league, or change its name and roster",
    body: sentRosterSchema,
    handle: ({ deps, viewerId, params, body }) =>
      saveTeam(deps, viewerId, params.id, { ...body, id: params.teamId })
  }),
  defineRoute({
    ...oneTeam,
    method: "DELETE",
    summary: "Take a team out of a league's coming weeks",
    handle: ({ deps, viewerId, params }) => removeTeam(deps, viewerId, params.id, params.teamId)
  })
];
