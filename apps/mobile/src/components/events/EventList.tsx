import type { PostedEvent } from "@pickleball/shared";
import type { ReactNode } from "react";

import { useEventsInfiniteQuery, type EventFilter } from "@/api/eventsApi";
import { explainFailure, NO_CONNECTION } from "@/api/failure";
import { Button, Loading, Note, RowGroup } from "@/components/ui";
import { useOnReturn } from "@/hooks/useOnReturn";

import { EventRow } from "./EventRow";

interface Props {
  filter: EventFilter;
  /** Shown until the server answers. */
  lastSeen?: PostedEvent[];
  /** Those that the page shows already. */
  except?: PostedEvent[];
  empty: ReactNode;
}

/** Events, soonest first. It sits in a page that scrolls. */
export function EventList({ filter, lastSeen, except = [], empty }: Props) {
  const { currentData, error, refetch, hasNextPage, fetchNextPage, isFetchingNextPage } =
    useEventsInfiniteQuery(filter);
  useOnReturn(refetch);

  const listed = currentData?.pages.flatMap((page) => page.items) ?? lastSeen;
  const events = listed?.filter(({ id }) => !except.some((shown) => shown.id === id));
  if (!events && !error) return <Loading />;
  if (!events) {
    return (
      <Note
        text={error === NO_CONNECTION ? "Events show when you have a signal." : explainFailure(error)}
        action={<Button kind="quiet" label="Reload" onPress={() => refetch()} />}
      />
    );
  }
  if (events.length === 0 && !hasNextPage) return empty;
  return (
    <>
      <RowGroup>
        {events.map((event) => (
          <EventRow key={event.id} event={event} namesVenue={!filter.venueId} />
        ))}
      </RowGroup>
      {hasNextPage && (
        <Button label="More events" busy={isFetchingNextPage} onPress={() => fetchNextPage()} />
      )}
    </>
  );
}
