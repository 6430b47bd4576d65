import { toNearParam, type GeoPoint, type MapView, type Venue, type VenueMarker } from "@pickleball/shared";
import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { explainFailure } from "@/api/failure";
import { useVenueMapQuery, type VenueSearchParams } from "@/api/venuesApi";
import { Button, Card, Column, IconButton, Note } from "@/components/ui";
import { usePalette } from "@/theme";

import { openVenue, VenueRow } from "../VenueRow";
import { MapCanvas } from "./MapCanvas";
import { fitView, zoomView, type MapSize } from "./projection";

interface Props {
  start: MapView;
  origin: GeoPoint | undefined;
  params: VenueSearchParams;
  onSearchArea(view: MapView): void;
}

// The centre is coarsened like any position, so the spans allow for that.
const toViewParam = (view: MapView) =>
  `${toNearParam(view)},${Math.min(180, view.latSpan + 0.01).toFixed(3)},${(view.lngSpan + 0.01).toFixed(3)}`;
const CLOSEST_CLUSTER_SPAN = 0.012;

export function VenueMapPane({ start, origin, params, onSearchArea }: Props) {
  const palette = usePalette();
  const [size, setSize] = useState<MapSize>();
  // What the player did to the map holds until another search moves its start.
  const startKey = `${start.lat},${start.lng}`;
  const [touched, setTouched] = useState<{ startKey: string; moved?: MapView; chosen?: Venue }>();
  const { moved, chosen } = touched?.startKey === startKey ? touched : {};
  const move = (next: MapView) => setTouched({ startKey, moved: next });
  const view = size && fitView(moved ?? start, size);
  const { data: map, error } = useVenueMapQuery(view ? { ...params, view: toViewParam(view) } : skipToken);

  function pressMarker(marker: VenueMarker) {
    if (marker.count === 1) setTouched({ startKey, moved, chosen: marker.venue });
    else if (view && view.lngSpan < CLOSEST_CLUSTER_SPAN) onSearchArea(marker);
    else move(marker);
  }

  return (
    <View
      role="group"
      aria-label="Map of venues"
      style={[styles.map, { borderColor: palette.border }]}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && layout.height > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      {size && view && (
        <>
          <MapCanvas
            view={view}
            size={size}
            map={map}
            origin={origin}
            chosenId={chosen?.id}
            onMove={move}
            onPressMarker={pressMarker}
          />
          <Column gap={4} style={styles.zoom}>
            <IconButton outlined icon="plus" label="Zoom in" onPress={() => move(zoomView(view, 2))} />
            <IconButton outlined icon="minus" label="Zoom out" onPress={() => move(zoomView(view, 0.5))} />
          </Column>
          {moved && (
            <Button
              icon="search"
              label="Search this area"
              style={styles.area}
              onPress={() => onSearchArea(view)}
            />
          )}
          <Column gap={8} style={styles.foot}>
            <Note tone="danger" text={error && explainFailure(error)} />
            {chosen && (
              <Card style={{ paddingVertical: 0 }}>
                <VenueRow venue={chosen} from={origin} onPress={openVenue} />
              </Card>
            )}
          </Column>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, overflow: "hidden", borderTopWidth: 1, borderBottomWidth: 1 },
  zoom: { position: "absolute", right: 8, top: 8 },
  area: { position: "absolute", top: 8, left: 8, maxWidth: "75%" },
  foot: { position: "absolute", left: 8, right: 8, bottom: 8 }
});
