import {
  EVENTS_TAG,
  type EntryState,
  type EventDetails,
  type EventDraft,
  type EventEntry,
  type EventListQuery,
  type Page,
  type PostedEvent,
  type SpectatorView
} from "@pickleball/shared";

import { api, byCursor } from "./api";

export type EventFilter = Partial<Pick<EventListQuery, "list" | "venueId" | "sessionId">> & { near?: string };

const reads = { providesTags: [EVENTS_TAG] };
const writes = { invalidatesTags: [EVENTS_TAG] };

export const eventsApi = api.injectEndpoints({
  endpoints: (build) => ({
    events: build.infiniteQuery<Page<PostedEvent>, EventFilter, string | null>({
      providesTags: [EVENTS_TAG, "MyVenues"],
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        path: "/events",
        query: { ...queryArg, cursor: pageParam ?? undefined }
      })
    }),
    event: build.query<PostedEvent, string>({
      ...reads,
      query: (code) => `/events/${encodeURIComponent(code)}`
    }),
    eventPlay: build.query<SpectatorView, string>({ ...reads, query: (id) => `/events/${id}/play` }),
    eventEntries: build.query<Page<EventEntry>, string>({ ...reads, query: (id) => `/events/${id}/entries` }),
    postEvent: build.mutation<PostedEvent, EventDraft>({
      ...writes,
      query: (body) => ({ method: "POST", path: "/events", body })
    }),
    changeEvent: build.mutation<PostedEvent, EventDetails & { id: string }>({
      ...writes,
      query: ({ id, ...body }) => ({ method: "PUT", path: `/events/${id}`, body })
    }),
    joinEvent: build.mutation<EventEntry, string>({
      ...writes,
      query: (id) => ({ method: "POST", path: `/events/${id}/entries` })
    }),
    setEntry: build.mutation<EventEntry, { eventId: string; profileId: string; state: EntryState }>({
      ...writes,
      query: ({ eventId, profileId, state }) => ({
        method: "PUT",
        path: `/events/${eventId}/entries/${profileId}`,
        body: { state }
      }),
      async onQueryStarted({ eventId }, { dispatch, queryFulfilled }): Promise<void> {
        const saved = (await queryFulfilled.catch(() => null))?.data;
        dispatch(
          eventsApi.util.updateQueryData("eventEntries", eventId, (page) => {
            page.items = page.items.map((entry) => (entry.profileId === saved?.profileId ? saved : entry));
          })
        );
      }
    })
  })
});

export const {
  useEventsInfiniteQuery,
  useEventQuery,
  useLazyEventQuery,
  useEventPlayQuery,
  useEventEntriesQuery,
  usePostEventMutation,
  useChangeEventMutation,
  useJoinEventMutation,
  useSetEntryMutation
} = eventsApi;
