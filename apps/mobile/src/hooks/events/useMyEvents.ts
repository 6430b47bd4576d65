import { useEventsInfiniteQuery } from "@/api/eventsApi";
import { useLastSeen } from "@/hooks/useLastSeen";

export const MY_EVENTS = "myEvents";

/** The next events that I have joined or host, as last seen when there is no signal. */
export const useMyEvents = () =>
  useLastSeen(MY_EVENTS, useEventsInfiniteQuery({ list: "mine" }).data?.pages[0]?.items);
