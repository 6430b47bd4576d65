import type { Group, NewGroup, Page } from "@pickleball/shared";

import { api } from "./api";

const invalidatesTags = ["Groups", "Chats"];

const groupApi = api.injectEndpoints({
  endpoints: (build) => ({
    groups: build.query<Page<Group>, void>({ query: () => "/groups", providesTags: ["Groups"] }),
    group: build.query<Group, string>({ query: (id) => `/groups/${id}`, providesTags: ["Groups"] }),
    createGroup: build.mutation<Group, NewGroup>({
      query: (body) => ({ method: "POST", path: "/groups", body }),
      invalidatesTags
    }),
    renameGroup: build.mutation<Group, { id: string; name: string }>({
      query: ({ id, ...body }) => ({ method: "PATCH", path: `/groups/${id}`, body }),
      invalidatesTags
    }),
    addGroupMembers: build.mutation<Group, { id: string; memberIds: string[] }>({
      query: ({ id, ...body }) => ({ method: "POST", path: `/groups/${id}/members`, body }),
      invalidatesTags
    }),
    removeGroupMember: build.mutation<unknown, { id: string; profileId: string }>({
      query: ({ id, profileId }) => ({ method: "DELETE", path: `/groups/${id}/members/${profileId}` }),
      invalidatesTags
    })
  })
});

export const {
  useGroupsQuery,
  useGroupQuery,
  useCreateGroupMutation,
  useRenameGroupMutation,
  useAddGroupMembersMutation,
  useRemoveGroupMemberMutation
} = groupApi;
