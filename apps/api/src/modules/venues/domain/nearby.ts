import {
  greatCircleKm,
  groupBy,
  isWithinKm,
  KM_PER_DEGREE,
  latitudeReach,
  wrapLongitude,
  type GeoPoint
} from "@pickleball/shared";

const BANDS_PER_DEGREE = 50;
const bandOf = (lat: number) => Math.floor(lat * BANDS_PER_DEGREE);

/** Finds fixed points by distance. Bands of latitude, unlike a grid, have no seam at the date line. */
export function indexPoints<Item extends GeoPoint>(items: Item[]) {
  const bands = groupBy(items, (item) => bandOf(item.lat));

  function within(centre: GeoPoint, km: number): Item[] {
    const reach = latitudeReach(km);
    // Twice the width of the circle at its edge nearest the pole: a cheap test that spares most of the trigonometry.
    const poleward = Math.min(90, Math.abs(centre.lat) + reach);
    const across = (2 * km) / KM_PER_DEGREE / Math.cos((poleward * Math.PI) / 180);
    const found: Item[] = [];
    for (let band = bandOf(centre.lat - reach); band <= bandOf(centre.lat + reach); band++) {
      for (const item of bands.get(band) ?? []) {
        if (Math.abs(wrapLongitude(item.lng - centre.lng)) <= across && isWithinKm(centre, item, km))
          found.push(item);
      }
    }
    return found;
  }

  const nearestFirst = (centre: GeoPoint, km: number) =>
    within(centre, km).sort((one, other) => greatCircleKm(centre, one) - greatCircleKm(centre, other));

  return { within, nearestFirst };
}

/** Gathers items into groups in which each is linked to another within `km`. */
export function groupNearby<Item extends GeoPoint>(
  items: Item[],
  km: number,
  areLinked: (one: Item, other: Item) => boolean = () => true
): [Item, ...Item[]][] {
  const index = indexPoints(items);
  const waiting = new Set(items);
  const groups: [Item, ...Item[]][] = [];
  for (const first of waiting) {
    waiting.delete(first);
    const group: [Item, ...Item[]] = [first];
    for (const member of group) {
      for (const other of index.within(member, km)) {
        if (areLinked(member, other) && waiting.delete(other)) group.push(other);
      }
    }
    groups.push(group);
  }
  return groups;
}
