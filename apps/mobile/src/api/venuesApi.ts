import type {
  Page,
  Place,
  StateOutline,
  Venue,
  VenueDetail,
  VenueDraft,
  VenueMap,
  VenuePage
} from "@pickleball/shared";

import { api, byCursor } from "./api";

export type VenueSearchParams = {
  q?: string;
  near?: string;
  indoor?: true;
  lit?: true;
  minCourts?: number;
};

const itemsOf = <Item>(page: Page<Item>) => page.items;

const venuesApi = api.injectEndpoints({
  endpoints: (build) => ({
    venues: build.infiniteQuery<VenuePage, VenueSearchParams, string | null>({
      infiniteQueryOptions: byCursor,
      query: ({ queryArg, pageParam }) => ({
        path: "/venues",
        query: { ...queryArg, cursor: pageParam }
      }),
      providesTags: ["Venues"]
    }),
    venueMap: build.query<VenueMap, VenueSearchParams & { view: string }>({
      query: (query) => ({ path: "/venues/map", query }),
      providesTags: ["Venues"]
    }),
    outlines: build.query<StateOutline[], void>({
      query: () => "/venues/outlines",
      transformResponse: itemsOf<StateOutline>,
      keepUnusedDataFor: 3600
    }),
    places: build.query<Place[], Pick<VenueSearchParams, "q" | "near">>({
      query: (query) => ({ path: "/venues/places", query }),
      transformResponse: itemsOf<Place>
    }),
    venue: build.query<VenueDetail, { id: string; near?: string }>({
      query: ({ id, near }) => ({ path: `/venues/${id}`, query: { near } }),
      providesTags: ["Venues", "MyVenues"]
    }),
    myVenues: build.query<Venue[], void>({
      query: () => "/me/venues",
      transformResponse: itemsOf<Venue>,
      providesTags: ["Venues", "MyVenues"]
    }),
    saveVenue: build.mutation<VenueDetail, { id?: string; draft: VenueDraft }>({
      query: ({ id, draft }) => ({
        path: id ? `/venues/${id}` : "/venues",
        method: id ? "PUT" : "POST",
        body: draft
      }),
      invalidatesTags: ["Venues"]
    }),
    setVenueMembership: build.mutation<VenueDetail, { id: string; joined: boolean }>({
      query: ({ id, joined }) => ({ path: `/venues/${id}/membership`, method: joined ? "PUT" : "DELETE" }),
      invalidatesTags: ["MyVenues"]
    })
  })
});

export const {
  useVenuesInfiniteQuery,
  useVenueMapQuery,
  useOutlinesQuery,
  usePlacesQuery,
  useVenueQuery,
  useMyVenuesQuery,
  useSaveVenueMutation,
  useSetVenueMembershipMutation
} = venuesApi;
