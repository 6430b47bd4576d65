import { EVENTS_TAG, eventTopic, type PostedEvent } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useDispatch } from "react-redux";

import { NO_CONNECTION, type Failure } from "@/api/failure";
import { eventsApi, useEventQuery } from "@/api/eventsApi";
import { useRemembered } from "@/hooks/useRemembered";
import { useTopic } from "@/realtime/useTopic";

import { MY_EVENTS } from "./useMyEvents";

/** The event whose code is in the page's address, kept live along with its entries and standings. */
export function useRoutedEvent() {
  const { code } = useLocalSearchParams<{ code: string }>();
  const dispatch = useDispatch();
  const { currentData, error, refetch } = useEventQuery(code);
  const [mine] = useRemembered<PostedEvent[]>(MY_EVENTS);
  const event = currentData ?? (error === NO_CONNECTION ? mine?.find((it) => it.code === code) : undefined);
  useTopic(event ? eventTopic(event.id) : null, () => dispatch(eventsApi.util.invalidateTags([EVENTS_TAG])));
  const status = (error as Failure | undefined)?.status;
  return { event, error, refetch, isGone: status === 404 || status === 410 };
}
