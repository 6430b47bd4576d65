import { createLocalBilling, type Offering } from "@/platform/billing";

import { api } from "./api";

const billing = createLocalBilling();

export const { usePlansQuery, usePurchaseMutation, useRestorePurchasesMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    plans: build.query<{ offerings: Offering[]; entitlements: string[] }, void>({
      queryFn: async () => ({
        data: { offerings: await billing.offerings(), entitlements: await billing.entitlements() }
      }),
      providesTags: ["Plans"]
    }),
    purchase: build.mutation<string[], string>({
      queryFn: async (id) => ({ data: await billing.purchase(id) }),
      invalidatesTags: ["Plans"]
    }),
    restorePurchases: build.mutation<string[], void>({
      queryFn: async () => ({ data: await billing.restore() }),
      invalidatesTags: ["Plans"]
    })
  })
});
