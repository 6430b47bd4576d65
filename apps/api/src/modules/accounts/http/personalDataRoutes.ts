import {
  accountDeletionSchema,
  accountStandingSchema,
  dutySchema,
  idParams,
  pageOf,
  wholePage
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import {
  deleteAccount,
  gatherAllData,
  listAllDuties,
  readAccountStanding
} from "../application/personalData.ts";

export const personalDataRoutes = [
  defineRoute({
    method: "GET",
    path: "/me/duties",
    summary: "List what I run, and who could take each over",
    access: "signedIn",
    response: pageOf(dutySchema),
    handle: async ({ deps, viewerId }) => wholePage(await listAllDuties(deps, viewerId))
  }),
  defineRoute({
    method: "GET",
    path: "/me/data",
    summary: "Download everything held about me",
    access: "signedIn",
    limits: [{ name: "data-downloads", max: 20, perSeconds: 3600 }],
    handle: ({ deps, viewerId }) => gatherAllData(deps, viewerId)
  }),
  defineRoute({
    method: "DELETE",
    path: "/me",
    summary: "Delete my account",
    access: "signedIn",
    body: accountDeletionSchema,
    handle: ({ deps, viewerId, body }) => deleteAccount(deps, viewerId, body.successors)
  }),
  defineRoute({
    method: "GET",
    path: "/auth/accounts/:id",
    summary: "Tell a signed-out phone whether an account whose data it holds still exists",
    access: "anyone",
    params: idParams,
    response: accountStandingSchema,
    limits: [{ name: "account-standing", max: 1000, perSeconds: 15 * 60 }],
    handle: ({ deps, params }) => readAccountStanding(deps, params.id)
  })
];
