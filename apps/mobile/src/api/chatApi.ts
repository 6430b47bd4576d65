import type { Conversation, NewReport, Page, Person, ThreadPage } from "@pickleball/shared";

import { socket } from "@/realtime/socket";

import { api, byCursor } from "./api";

const chatApi = api.injectEndpoints({
  endpoints: (build) => ({
    chats: build.infiniteQuery<Page<Conversation>, void, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ pageParam: cursor }) => ({ path: "/conversations", query: { cursor } }),
      providesTags: ["Chats"],
      async onCacheEntryAdded(_, { dispatch, cacheEntryRemoved }) {
        const stop = socket.listen((event) => {
          if (event.kind === "message" && ["message", "ready"].includes(event.message.type))
            dispatch(api.util.invalidateTags(["Chats"]));
        });
        await cacheEntryRemoved;
        stop();
      }
    }),
    chat: build.query<Conversation, string>({
      query: (id) => `/conversations/${id}`,
      providesTags: ["Groups"]
    }),
    thread: build.infiniteQuery<ThreadPage, string, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg: id, pageParam: cursor }) => ({
        path: `/conversations/${id}/messages`,
        query: { cursor, limit: 50 }
      }),
      providesTags: ["Thread"]
    }),
    openDirectChat: build.mutation<Conversation, string>({
      query: (profileId) => ({ method: "POST", path: "/conversations", body: { profileId } })
    }),
    markChatRead: build.mutation<unknown, { id: string; seq: number }>({
      query: ({ id, seq }) => ({ method: "POST", path: `/conversations/${id}/read`, body: { seq } })
    }),
    blockedPeople: build.query<Page<Person>, void>({ query: () => "/blocks", providesTags: ["Blocks"] }),
    setBlocked: build.mutation<unknown, { id: string; isBlocked: boolean }>({
      query: ({ id, isBlocked }) => ({ method: isBlocked ? "PUT" : "DELETE", path: `/blocks/${id}` }),
      invalidatesTags: ["Blocks", "Thread", "Chats"]
    }),
    fileReport: build.mutation<unknown, NewReport>({
      query: (body) => ({ method: "POST", path: "/reports", body })
    })
  })
});

export const {
  useChatsInfiniteQuery,
  useChatQuery,
  useThreadInfiniteQuery,
  useOpenDirectChatMutation,
  useMarkChatReadMutation,
  useBlockedPeopleQuery,
  useSetBlockedMutation,
  useFileReportMutation
} = chatApi;
