import { useMyVenuesQuery } from "@/api/venuesApi";
import { useLastSeen } from "@/hooks/useLastSeen";

/** The venues that I have joined, as last seen when there is no signal. */
export function useMyVenues() {
  const { data, error, refetch } = useMyVenuesQuery();
  return { data: useLastSeen("myVenues", data), error, refetch };
}
