import type { GeoPoint, MapView, VenueMap, VenueMarker } from "@pickleball/shared";

import type { MapSize } from "./projection";

export interface CanvasProps {
  view: MapView;
  size: MapSize;
  map: VenueMap | undefined;
  /** The point that distances are measured from. */
  origin: GeoPoint | undefined;
  chosenId: string | undefined;
  onMove(view: MapView): void;
  onPressMarker(marker: VenueMarker): void;
}

export const labelMarker = ({ count, venue }: VenueMarker) =>
  count > 1 ? `${count} venues, zoom in` : venue.name;
