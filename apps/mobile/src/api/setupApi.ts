import type { Page, RecentPlayer, SpectatorLink, SpectatorView } from "@pickleball/shared";

import { api } from "./api";

const linkPath = (sessionId: string) => `/sessions/${sessionId}/link`;

const setupApi = api.injectEndpoints({
  endpoints: (build) => ({
    recentPlayers: build.query<Page<RecentPlayer>, void>({ query: () => "/players/recent" }),
    spectatorLink: build.query<SpectatorLink, string>({ query: linkPath, providesTags: ["SpectatorLink"] }),
    changeSpectatorLink: build.mutation<unknown, { sessionId: string; isShared: boolean }>({
      query: ({ sessionId, isShared }) => ({
        method: isShared ? "PUT" : "DELETE",
        path: linkPath(sessionId)
      }),
      invalidatesTags: ["SpectatorLink"]
    }),
    spectate: build.query<SpectatorView, string>({
      query: (token) => `/spectate/${encodeURIComponent(token)}`
    })
  })
});

export const {
  useRecentPlayersQuery,
  useSpectatorLinkQuery,
  useChangeSpectatorLinkMutation,
  useSpectateQuery
} = setupApi;
