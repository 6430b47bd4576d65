import type { Duty, Page, Profile } from "@pickleball/shared";

import { api } from "./api";

export const { useMyDutiesQuery, useGatherMyDataMutation, useChangePhotoMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    myDuties: build.query<Page<Duty>, void>({ query: () => "/me/duties" }),
    /** A mutation, so that the answer is never served from the cache. */
    gatherMyData: build.mutation<unknown, void>({ query: () => ({ path: "/me/data" }) }),
    changePhoto: build.mutation<Profile, { base64: string } | null>({
      query: (body) =>
        body ? { method: "PUT", path: "/me/photo", body } : { method: "DELETE", path: "/me/photo" }
    })
  })
});
