import { NEARBY_KM } from "@pickleball/shared";

import { PointInUse } from "@/components/location/PointInUse";
import { Empty, Screen } from "@/components/ui";
import { showDistance } from "@/components/venues/distance";
import { usePointInUse } from "@/hooks/venues/usePointInUse";

import { EventList } from "./EventList";

export function NearbyScreen() {
  const { near } = usePointInUse();
  return (
    <Screen title="Nearby events" subtitle={`Open to join, within ${showDistance(NEARBY_KM)}`}>
      <PointInUse />
      {near ? (
        <EventList
          filter={{ near }}
          empty={
            <Empty
              icon="calendar"
              title="No open events near here"
              hint="Post a session of your own, or ask a host for their code."
            />
          }
        />
      ) : (
        <Empty
          icon="map-pin"
          title="Where do you play?"
          hint="Tap Near me to use your location or set a home point."
        />
      )}
    </Screen>
  );
}
