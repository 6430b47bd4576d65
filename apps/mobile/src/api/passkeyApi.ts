import type { NewPasskey, Page, Passkey, PasskeyAnswer } from "@pickleball/shared";

import type { NewPasskeyOptions, PasskeyChallenge } from "@/platform/passkeys";

import { api } from "./api";

export const {
  usePasskeysQuery,
  useNewPasskeyOptionsMutation,
  useAddPasskeyMutation,
  useRemovePasskeyMutation,
  usePasskeyChallengeMutation,
  useAnswerPasskeyMutation
} = api.injectEndpoints({
  endpoints: (build) => ({
    passkeys: build.query<Page<Passkey>, void>({ query: () => "/me/passkeys", providesTags: ["Passkeys"] }),
    newPasskeyOptions: build.mutation<NewPasskeyOptions, void>({
      query: () => ({ method: "POST", path: "/me/passkeys/options" })
    }),
    addPasskey: build.mutation<Passkey, NewPasskey>({
      query: (body) => ({ method: "POST", path: "/me/passkeys", body }),
      invalidatesTags: ["Passkeys"]
    }),
    removePasskey: build.mutation<null, string>({
      query: (id) => ({ method: "DELETE", path: `/me/passkeys/${id}` }),
      invalidatesTags: ["Passkeys"]
    }),
    passkeyChallenge: build.mutation<PasskeyChallenge, void>({
      query: () => ({ method: "POST", path: "/auth/passkey/options" })
    }),
    answerPasskey: build.mutation<{ token: string }, PasskeyAnswer>({
      query: (body) => ({ method: "POST", path: "/auth/passkey", body })
    })
  })
});
