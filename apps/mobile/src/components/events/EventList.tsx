import { eventPath, type PostedEvent } from "@pickleball/shared";
import { router, useFocusEffect } from "expo-router";
import { useCallback, useRef, type ReactNode } from "react";

import { useEventsInfiniteQuery, type EventFilter } from "@/api/eventsApi";
import { explainFailure, NO_CONNECTION } from "@/api/failure";
import { Badge, Button, ListRow, Loading, Note, RowGroup } from "@/components/ui";
import { showDistance } from "@/components/venues/distance";

import { describePlaces, describeStanding, describeStart } from "./describeEvent";

function EventRow({ event }: { event: PostedEvent }) {
  const distance = event.distanceKm !== undefined && showDistance(event.distanceKm);
  const where = [event.venue?.name, distance, describePlaces(event)].filter(Boolean).join(" · ");
  return (
    <ListRow
      title={event.title}
      detail={`${describeStart(event.startsAt)}\n${where}`}
      trailing={<Badge {...describeStanding(event)} />}
      onPress={() => router.push(eventPath(event.code))}
    />
  );
}

/** Events, soonest first. It sits in a page that scrolls. */
export function EventList({ filter, empty }: { filter: EventFilter; empty: ReactNode }) {
  const { currentData, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useEventsInfiniteQuery(filter);
  const wasShown = useRef(false);
  // Home stays mounted, so it would otherwise never learn of a new event.
  useFocusEffect(
    useCallback(() => {
      if (wasShown.current) void refetch();
      wasShown.current = true;
    }, [refetch])
  );

  const events = currentData?.pages.flatMap((page) => page.items);
  if (!events && !error) return <Loading />;
  if (!events) {
    return (
      <Note
        text={error === NO_CONNECTION ? "Events show when you have a signal." : explainFailure(error)}
        action={<Button kind="quiet" label="Reload" onPress={() => refetch()} />}
      />
    );
  }
  if (events.length === 0) return empty;
  return (
    <>
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </RowGroup>
      {hasNextPage && (
        <Button label="More events" busy={isFetchingNextPage} onPress={() => fetchNextPage()} />
      )}
    </>
  );
}
