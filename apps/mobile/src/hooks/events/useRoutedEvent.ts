import { EVENTS_TAG, eventTopic } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useDispatch } from "react-redux";

import type { Failure } from "@/api/failure";
import { eventsApi, useEventQuery } from "@/api/eventsApi";
import { useTopic } from "@/realtime/useTopic";

/** The event whose code is in the page's address, kept live along with its entries and standings. */
export function useRoutedEvent() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const dispatch = useDispatch();
  const { currentData: event, error, refetch } = useEventQuery(code);
  useTopic(event ? eventTopic(event.id) : null, () => dispatch(eventsApi.util.invalidateTags([EVENTS_TAG])));
  const status = (error as Failure | undefined)?.status;
  return { event, error, refetch, isGone: status === 404 || status === 410 };
}
