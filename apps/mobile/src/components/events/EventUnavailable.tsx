import { router } from "expo-router";

import { explainFailure } from "@/api/failure";
import { Button, Empty, Failed, Loading, Screen } from "@/components/ui";
import type { useRoutedEvent } from "@/hooks/events/useRoutedEvent";

/** Stands in for an event that is loading, can't be reached, is unknown or has ended. */
export function EventUnavailable({ event, error, isGone, refetch }: ReturnType<typeof useRoutedEvent>) {
  return (
    <Screen title={event?.title ?? "Event"}>
      {isGone ? (
        <Empty icon="calendar" title={explainFailure(error)}>
          {event && (event.isHost || event.myState === "checked_in") && (
            <Button
              label="See the results"
              onPress={() => router.replace(`/session/${event.sessionId}/results`)}
            />
          )}
          <Button label="Try another code" onPress={() => router.replace("/join")} />
        </Empty>
      ) : error ? (
        <Failed error={error} onRetry={refetch} />
      ) : (
        <Loading />
      )}
    </Screen>
  );
}
