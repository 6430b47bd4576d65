import { useMemo } from "react";

import { useTournamentsInfiniteQuery } from "@/api/competeApi";
import { useLastSeen } from "@/hooks/useLastSeen";

/** Kept on the phone, so that a tournament opens and can be scored with no signal. */
export function useMyTournaments() {
  const query = useTournamentsInfiniteQuery();
  const loaded = useMemo(() => query.data?.pages.flatMap((page) => page.items), [query.data]);
  return { ...query, data: useLastSeen("myTournaments", loaded) };
}
