import type { GeoPoint, VenueMap } from "@pickleball/shared";

import type { MapSize, Pixel } from "./projection";

interface Box extends Pixel {
  width: number;
  height: number;
}

export const LABEL_HEIGHT = 16;
const LETTER_WIDTH = 6.5;
const LONGEST_LABEL = 150;

const overlap = (one: Box, other: Box) =>
  Math.abs(one.x - other.x) * 2 < one.width + other.width &&
  Math.abs(one.y - other.y) * 2 < one.height + other.height;

export const pinDiameter = (count: number) => (count > 1 ? 24 + 4 * String(count).length : 18);

/** Names towns, then lone venues, on or beside their spot. A name that would cover a pin or another name is left out. */
export function placeLabels(
  { towns, markers }: VenueMap,
  locate: (point: GeoPoint) => Pixel,
  size: MapSize,
  reserved: Box[]
) {
  const taken = [
    ...reserved,
    ...markers.map((marker) => ({
      ...locate(marker),
      width: pinDiameter(marker.count),
      height: pinDiameter(marker.count)
    }))
  ];
  const wanted = [
    ...towns.map((town) => ({
      point: town,
      text: town.label.split(",")[0] ?? "",
      isVenue: false,
      drops: [0, 20, -20, 32, -32]
    })),
    ...markers
      .filter(({ count }) => count === 1)
      .map((marker) => ({ point: marker, text: marker.venue.name, isVenue: true, drops: [18, -18] }))
  ];
  return wanted.flatMap(({ point, text, isVenue, drops }) => {
    const { x, y } = locate(point);
    const width = Math.min(LONGEST_LABEL, (text.length + 1) * LETTER_WIDTH);
    if (x < 0 || x > size.width) return [];
    const inset = Math.min(size.width - width / 2, Math.max(width / 2, x));
    const box = drops
      .map((drop) => ({ x: inset, y: y + drop, width, height: LABEL_HEIGHT }))
      .filter((spot) => spot.y > LABEL_HEIGHT / 2 && spot.y < size.height - LABEL_HEIGHT / 2)
      .find((spot) => !taken.some((other) => overlap(spot, other)));
    if (!box) return [];
    taken.push(box);
    return [{ ...box, text, isVenue }];
  });
}
