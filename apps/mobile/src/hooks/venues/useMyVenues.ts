import type { Venue } from "@pickleball/shared";
import { useEffect } from "react";

import { useMyVenuesQuery } from "@/api/venuesApi";
import { useRemembered } from "@/hooks/useRemembered";

/** The venues that I have joined, as last seen when there is no signal. */
export function useMyVenues() {
  const { data, error, refetch } = useMyVenuesQuery();
  const [kept, keep] = useRemembered<Venue[]>("myVenues");
  useEffect(() => {
    if (data) keep(data);
  }, [data, keep]);
  return { data: data ?? kept, error, refetch };
}
