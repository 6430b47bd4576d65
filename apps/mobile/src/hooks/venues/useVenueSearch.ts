import { useMemo } from "react";

import { useVenuesInfiniteQuery, type VenueSearchParams } from "@/api/venuesApi";

/** The last answer stays while the next is on its way, but never stands in for one that failed. */
export function useVenueSearch(params: VenueSearchParams) {
  const query = useVenuesInfiniteQuery(params);
  const { isFetching, error, refetch, hasNextPage, fetchNextPage } = query;
  const pages = (error ? query.currentData : query.data)?.pages;
  const data = useMemo(() => pages?.flatMap((page) => page.items), [pages]);
  const loadMore = () => void (hasNextPage && !isFetching && fetchNextPage());
  return { data, answer: pages?.[0], error, refetch, loadMore };
}
