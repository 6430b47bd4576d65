import { noticeSchema, pageOf, seenNoticesSchema } from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import { listNotices, markNoticesSeen } from "../application/notices.ts";

export const noticeRoutes = [
  defineRoute({
    method: "GET",
    path: "/notices",
    summary: "List the notices that I have not seen",
    access: "signedIn",
    response: pageOf(noticeSchema),
    handle: ({ deps, viewerId }) => listNotices(deps, viewerId)
  }),
  defineRoute({
    method: "POST",
    path: "/notices/seen",
    summary: "Mark notices as seen",
    access: "signedIn",
    body: seenNoticesSchema,
    handle: ({ deps, viewerId, body }) => markNoticesSeen(deps, viewerId, body.ids)
  })
];
