import {
  pageOf,
  peopleQuerySchema,
  personSchema,
  profileChangeSchema,
  profileSchema
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { changeProfile, readProfile, searchPeople } from "../application/profile.ts";

export const profileRoutes = [
  defineRoute({
    method: "GET",
    path: "/me",
    summary: "Read my profile",
    access: "signedIn",
    response: profileSchema,
    handle: ({ deps, viewerId }) => readProfile(deps, viewerId)
  }),
  defineRoute({
    method: "PUT",
    path: "/me",
    summary: "Change my profile",
    access: "signedIn",
    body: profileChangeSchema,
    response: profileSchema,
    handle: ({ deps, viewerId, body }) => changeProfile(deps, viewerId, body)
  }),
  defineRoute({
    method: "GET",
    path: "/people",
    summary: "Find people by name",
    access: "signedIn",
    query: peopleQuerySchema,
    response: pageOf(personSchema),
    limits: [{ name: "people-search", max: 240, perSeconds: 60 }],
    handle: ({ deps, query }) => searchPeople(deps, query.q)
  })
];
