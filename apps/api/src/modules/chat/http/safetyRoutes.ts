import { idParams, newReportSchema, pageOf, personSchema, wholePage } from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { fileReport, listBlocked, setBlocked } from "../application/safety.ts";

export const safetyRoutes = [
  defineRoute({
    method: "GET",
    path: "/blocks",
    summary: "List the people whom I blocked",
    access: "signedIn",
    response: pageOf(personSchema),
    handle: async ({ deps, viewerId }) => wholePage(await listBlocked(deps, viewerId))
  }),
  defineRoute({
    method: "PUT",
    path: "/blocks/:id",
    summary: "Block a person",
    access: "signedIn",
    params: idParams,
    handle: ({ deps, viewerId, params }) => setBlocked(deps, viewerId, params.id, true)
  }),
  defineRoute({
    method: "DELETE",
    path: "/blocks/:id",
    summary: "Unblock a person",
    access: "signedIn",
    params: idParams,
    handle: ({ deps, viewerId, params }) => setBlocked(deps, viewerId, params.id, false)
  }),
  defineRoute({
    method: "POST",
    path: "/reports",
    summary: "Report a message or a person to the operator",
    access: "signedIn",
    body: newReportSchema,
    response: idParams,
    status: 201,
    limits: [{ name: "report", max: 30, perSeconds: 3600 }],
    handle: ({ deps, viewerId, body }) => fileReport(deps, viewerId, body)
  })
];
