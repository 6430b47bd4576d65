import type { Page, Person, Profile, ProfileChange } from "@pickleball/shared";

import { api } from "./api";

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    askForCode: build.mutation<unknown, { email: string }>({
      query: (body) => ({ method: "POST", path: "/auth/email", body })
    }),
    answerCode: build.mutation<{ token: string }, { email: string; code: string }>({
      query: (body) => ({ method: "POST", path: "/auth/verify", body })
    }),
    myProfile: build.query<Profile, void>({ query: () => "/me" }),
    changeProfile: build.mutation<Profile, ProfileChange>({
      query: (body) => ({ method: "PUT", path: "/me", body })
    }),
    people: build.query<Page<Person>, string>({ query: (q) => ({ path: "/people", query: { q } }) })
  })
});

export const {
  useAskForCodeMutation,
  useAnswerCodeMutation,
  useMyProfileQuery,
  useChangeProfileMutation,
  usePeopleQuery
} = accountApi;
