import type { GeoPoint, Venue } from "@pickleball/shared";
import { router } from "expo-router";
import type { ReactElement } from "react";

import { NO_CONNECTION } from "@/api/failure";
import { Button, Column, Empty, Loaded } from "@/components/ui";
import { PagedList } from "@/components/ui/PagedList";
import { useMyVenues } from "@/hooks/venues/useMyVenues";
import type { useVenueSearch } from "@/hooks/venues/useVenueSearch";

import { openVenue, VenueRow } from "./VenueRow";

export const addVenue = () => router.push("/venue/edit");

interface Props {
  venues: Venue[];
  from?: GeoPoint;
  empty: ReactElement;
  onEnd?(): void;
}

function VenueList({ venues, from, empty, onEnd }: Props) {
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

interface FoundProps extends Pick<Props, "from"> {
  found: ReturnType<typeof useVenueSearch>;
  onShowMine(): void;
}

export function FoundVenues({ found, from, onShowMine }: FoundProps) {
  const empty = (
    <Empty icon="search" title="No courts found" hint="Try a nearby town, or fewer filters.">
      <Button icon="plus" label="Add a missing venue" onPress={addVenue} />
    </Empty>
  );
  return (
    <Column grow>
      {!found.data && found.error === NO_CONNECTION ? (
        <Empty
          icon="wifi-off"
          title="Searching needs a signal"
          hint="The venues that you joined open without one."
        >
          <Button label="Show my venues" onPress={onShowMine} />
        </Empty>
      ) : (
        <Loaded query={found}>
          {(venues) => <VenueList venues={venues} from={from} onEnd={found.loadMore} empty={empty} />}
        </Loaded>
      )}
    </Column>
  );
}

export function MyVenues({ from }: Pick<Props, "from">) {
  const mine = useMyVenues();
  const hint = "Join the venues where you play to keep them here, even with no signal.";
  const empty = <Empty icon="map-pin" title="No venues yet" hint={hint} />;
  return (
    <Column grow>
      <Loaded query={mine}>{(venues) => <VenueList venues={venues} from={from} empty={empty} />}</Loaded>
    </Column>
  );
}
