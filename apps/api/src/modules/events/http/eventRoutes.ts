import {
  entryStateSchema,
  eventDetailsSchema,
  eventDraftSchema,
  eventEntrySchema,
  eventListQuery,
  idParams,
  idSchema,
  pageOf,
  postedEventSchema,
  spectatorViewSchema
} from "@pickleball/shared";
import * as z from "zod";

import { defineRoute } from "../../../http/route.ts";
import { changeEvent } from "../application/changeEvent.ts";
import { joinEvent, listEventEntries, setEntryState } from "../application/entries.ts";
import { postEvent, readEvent, readEventPlay } from "../application/events.ts";
import { listEvents } from "../application/lists.ts";

const guesses = { perSeconds: 15 * 60, onlyFailures: true };

export const eventRoutes = [
  defineRoute({
    method: "POST",
    path: "/events",
    summary: "Post a session that I host as an event",
    access: "signedIn",
    body: eventDraftSchema,
    response: postedEventSchema,
    status: 201,
    limits: [{ name: "event-post", max: 200, perSeconds: 24 * 3600 }],
    handle: ({ deps, viewerId, body }) => postEvent(deps, viewerId, body)
  }),
  defineRoute({
    method: "GET",
    path: "/events",
    summary: "List events nearby, at a venue, at my venues, of a session, or my own",
    access: "signedIn",
    query: eventListQuery,
    response: pageOf(postedEventSchema),
    handle: ({ deps, viewerId, query }) => listEvents(deps, viewerId, query)
  }),
  defineRoute({
    method: "GET",
    path: "/events/:code",
    summary: "Read an event by its code",
    access: "signedIn",
    params: z.object({ code: z.string() }),
    response: postedEventSchema,
    limits: [
      { ...guesses, name: "event-code", max: 20 },
      // Accounts are free to make. A whole club may share one address, so this one is wider.
      { ...guesses, name: "event-code-client", max: 500, by: ({ request }) => request.ip }
    ],
    handle: ({ deps, viewerId, params }) => readEvent(deps, viewerId, params.code)
  }),
  defineRoute({
    method: "PUT",
    path: "/events/:id",
    summary: "Replace the title, venue, start, capacity and visibility of an event that I host",
    access: "signedIn",
    params: idParams,
    body: eventDetailsSchema,
    response: postedEventSchema,
    limits: [{ name: "event-change", max: 60, perSeconds: 3600 }],
    handle: ({ deps, viewerId, params, body }) => changeEvent(deps, viewerId, params.id, body)
  }),
  defineRoute({
    method: "GET",
    path: "/events/:id/play",
    summary: "Read an event's standings and current games",
    access: "signedIn",
    params: idParams,
    response: spectatorViewSchema,
    handle: ({ deps, viewerId, params }) => readEventPlay(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "GET",
    path: "/events/:id/entries",
    summary: "List the entries of an event that I host",
    access: "signedIn",
    params: idParams,
    response: pageOf(eventEntrySchema),
    handle: ({ deps, viewerId, params }) => listEventEntries(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "POST",
    path: "/events/:id/entries",
    summary: "Join an event",
    access: "signedIn",
    params: idParams,
    response: eventEntrySchema,
    handle: ({ deps, viewerId, params }) => joinEvent(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "PUT",
    path: "/events/:id/entries/:profileId",
    summary: "Check in or leave, or as the host set anyone's entry",
    access: "signedIn",
    params: idParams.extend({ profileId: idSchema }),
    body: z.object({ state: entryStateSchema }),
    response: eventEntrySchema,
    handle: ({ deps, viewerId, params, body }) =>
      setEntryState(deps, viewerId, params.id, params.profileId, body.state)
  })
];
