import {
  idParams,
  nearQuerySchema,
  pageOf,
  venueDetailSchema,
  venueDraftSchema,
  venueSchema
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { joinVenue, leaveVenue, listMyVenues } from "../application/membership.ts";
import { addVenue, editVenue, readVenue } from "../application/venues.ts";

const oneVenue = { access: "signedIn", params: idParams, response: venueDetailSchema } as const;

export const venueRoutes = [
  defineRoute({
    method: "POST",
    path: "/venues",
    summary: "Add a missing venue",
    access: "signedIn",
    body: venueDraftSchema,
    response: venueDetailSchema,
    status: 201,
    limits: [{ name: "venue-add", max: 60, perSeconds: 24 * 3600 }],
    handle: ({ deps, viewerId, body }) => addVenue(deps, viewerId, body)
  }),
  defineRoute({
    ...oneVenue,
    method: "GET",
    path: "/venues/:id",
    summary: "Read a venue, with its distance and bearing from a point",
    query: nearQuerySchema,
    handle: ({ deps, viewerId, params, query }) => readVenue(deps, viewerId, params.id, query.near)
  }),
  defineRoute({
    ...oneVenue,
    method: "PUT",
    path: "/venues/:id",
    summary: "Edit a venue that I added",
    body: venueDraftSchema,
    handle: ({ deps, viewerId, params, body }) => editVenue(deps, viewerId, params.id, body)
  }),
  defineRoute({
    ...oneVenue,
    method: "PUT",
    path: "/venues/:id/membership",
    summary: "Join a venue",
    handle: ({ deps, viewerId, params }) => joinVenue(deps, viewerId, params.id)
  }),
  defineRoute({
    ...oneVenue,
    method: "DELETE",
    path: "/venues/:id/membership",
    summary: "Leave a venue",
    handle: ({ deps, viewerId, params }) => leaveVenue(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "GET",
    path: "/me/venues",
    summary: "List the venues that I have joined",
    access: "signedIn",
    response: pageOf(venueSchema),
    handle: ({ deps, viewerId }) => listMyVenues(deps, viewerId)
  })
];
