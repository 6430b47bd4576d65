import {
  pageOf,
  placeQuerySchema,
  placeSchema,
  stateOutlineSchema,
  venueMapQuerySchema,
  venueMapSchema,
  venuePageSchema,
  venueQuerySchema
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { listOutlines, mapVenues, searchPlaces, searchVenues } from "../application/search.ts";

// The catalog is open data, so it needs no sign-in. The limit leaves room for a club behind one address.
const limits = [{ name: "venue-search", max: 3000, perSeconds: 60 }];

export const searchRoutes = [
  defineRoute({
    method: "GET",
    path: "/venues",
    summary: "Find venues by distance, text or both",
    access: "anyone",
    query: venueQuerySchema,
    response: venuePageSchema,
    limits,
    handle: ({ deps, query }) => searchVenues(deps, query)
  }),
  defineRoute({
    method: "GET",
    path: "/venues/map",
    summary: "Cluster the venues of a search for one view of the map",
    access: "anyone",
    query: venueMapQuerySchema,
    response: venueMapSchema,
    limits,
    handle: ({ deps, query }) => mapVenues(deps, query)
  }),
  defineRoute({
    method: "GET",
    path: "/venues/places",
    summary: "Look up a town or ZIP code, or the town at a point",
    access: "anyone",
    query: placeQuerySchema,
    response: pageOf(placeSchema),
    limits,
    handle: ({ deps, query }) => searchPlaces(deps, query)
  }),
  defineRoute({
    method: "GET",
    path: "/venues/outlines",
    summary: "Read the state outlines that the plain map is drawn from",
    access: "anyone",
    response: pageOf(stateOutlineSchema),
    limits,
    handle({ deps, reply }) {
      reply.header("cache-control", "public, max-age=604800");
      return listOutlines(deps);
    }
  })
];
