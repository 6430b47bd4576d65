import {
  groupMembersSchema,
  groupNameSchema,
  groupSchema,
  idParams,
  idSchema,
  newGroupSchema,
  pageOf,
  wholePage
} from "@pickleball/shared";

import { defineRoute } from "../../../http/route.ts";
import {
  addGroupMembers,
  createGroup,
  listGroups,
  readGroup,
  removeGroupMember,
  renameGroup
} from "../application/groups.ts";

export const groupRoutes = [
  defineRoute({
    method: "GET",
    path: "/groups",
    summary: "List my groups",
    access: "signedIn",
    response: pageOf(groupSchema),
    handle: async ({ deps, viewerId }) => wholePage(await listGroups(deps, viewerId))
  }),
  defineRoute({
    method: "POST",
    path: "/groups",
    summary: "Create a group and its chat",
    access: "signedIn",
    body: newGroupSchema,
    response: groupSchema,
    status: 201,
    limits: [{ name: "new-group", max: 30, perSeconds: 3600 }],
    handle: ({ deps, viewerId, body }) => createGroup(deps, viewerId, body)
  }),
  defineRoute({
    method: "GET",
    path: "/groups/:id",
    summary: "Read one of my groups",
    access: "signedIn",
    params: idParams,
    response: groupSchema,
    handle: ({ deps, viewerId, params }) => readGroup(deps, viewerId, params.id)
  }),
  defineRoute({
    method: "PATCH",
    path: "/groups/:id",
    summary: "Rename a group",
    access: "signedIn",
    params: idParams,
    body: groupNameSchema,
    response: groupSchema,
    handle: ({ deps, viewerId, params, body }) => renameGroup(deps, viewerId, params.id, body.name)
  }),
  defineRoute({
    method: "POST",
    path: "/groups/:id/members",
    summary: "Add members to a group",
    access: "signedIn",
    params: idParams,
    body: groupMembersSchema,
    response: groupSchema,
    handle: ({ deps, viewerId, params, body }) => addGroupMembers(deps, viewerId, params.id, body.memberIds)
  }),
  defineRoute({
    method: "DELETE",
    path: "/groups/:id/members/:profileId",
    summary: "Remove a member, or leave",
    access: "signedIn",
    params: idParams.extend({ profileId: idSchema }),
    handle: ({ deps, viewerId, params }) => removeGroupMember(deps, viewerId, params.id, params.profileId)
  })
];
