import { idParams, instantSchema, weekNumberSchema } from "@pickleball/shared";
import * as z from "zod";

import { defineRoute } from "../../../http/route.ts";
import { addWeek, cancelWeek, moveWeek, startWeek } from "../application/weeks.ts";
import { oneLeague } from "./leagueRoutes.ts";

const oneWeek = { ...oneLeague, params: idParams.extend({ week: z.coerce.number().pipe(weekNumberSchema) }) };

export const weekRoutes = [
  defineRoute({
    ...oneLeague,
    method: "POST",
    path: "/leagues/:id/weeks",
    summary: "Add a week after a league's last",
    body: z.object({ week: weekNumberSchema }),
    handle: ({ deps, viewerId, params, body }) => addWeek(deps, viewerId, { ...params, ...body })
  }),
  defineRoute({
    ...oneWeek,
    method: "PATCH",
    path: "/leagues/:id/weeks/:week",
    summary: "Move a week, or put a cancelled one back",
    body: z.object({ startsAt: instantSchema }),
    handle: ({ deps, viewerId, params, body }) => moveWeek(deps, viewerId, params, body.startsAt)
  }),
  defineRoute({
    ...oneWeek,
    method: "POST",
    path: "/leagues/:id/weeks/:week/start",
    summary: "Start a week's session with the rosters as they are",
    handle: ({ deps, viewerId, params }) => startWeek(deps, viewerId, params)
  }),
  defineRoute({
    ...oneWeek,
    method: "POST",
    path: "/leagues/:id/weeks/:week/cancel",
    summary: "Cancel a week that has not finished",
    handle: ({ deps, viewerId, params }) => cancelWeek(deps, viewerId, params)
  })
];
