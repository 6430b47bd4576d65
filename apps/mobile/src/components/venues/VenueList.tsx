import type { GeoPoint, Venue } from "@pickleball/shared";
import type { ReactElement } from "react";

import { PagedList } from "@/components/ui/PagedList";

import { openVenue, VenueRow } from "./VenueRow";

interface Props {
  venues: Venue[];
  from?: GeoPoint;
  empty: ReactElement;
  onEnd?(): void;
}

export function VenueList({ venues, from, empty, onEnd }: Props) {
  return (
    <PagedList
      // Another search starts again from the top.
      key={venues[0]?.id}
      data={venues}
      extraData={from}
      renderItem={({ item }) => <VenueRow venue={item} from={from} onPress={openVenue} />}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEnd}
      ListEmptyComponent={empty}
    />
  );
}
