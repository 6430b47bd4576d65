import type { Page, ScoreEntry } from "@pickleball/shared";

import { api } from "./api";

export const { useScoreEntriesQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    /** `entryId` only keys the cache, so that a new entry fetches the list again. */
    scoreEntries: build.query<Page<ScoreEntry>, { gameId: string; entryId: string | null }>({
      query: ({ gameId }) => `/games/${gameId}/entries`,
      keepUnusedDataFor: 0
    })
  })
});
