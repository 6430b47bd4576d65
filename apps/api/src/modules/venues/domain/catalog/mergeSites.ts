import { isWithinKm, SAME_VENUE_KM, type GeoPoint, type Venue } from "@pickleball/shared";

import type { Gazetteer } from "../places/gazetteer.ts";
import { settleTown } from "../places/locateTown.ts";
import { toKey } from "../words.ts";
import { honestLabel } from "./names.ts";
import type { Site } from "./site.ts";

/** A venue keeps the sites that it was merged from, so that a later file can change one of them. */
export interface StoredVenue extends Omit<Venue, "distanceKm"> {
  sites: Site[];
}

const NEXT_DOOR_KM = 0.15;

type Named = GeoPoint & { name?: string };

/** One name across a park, or next door with no name or a longer form of the name. */
export function isSameVenue(one: Named, other: Named): boolean {
  const [first, second] = [toKey(one.name ?? ""), toKey(other.name ?? "")];
  if (first && first === second) return isWithinKm(one, other, SAME_VENUE_KM);
  return (first.includes(second) || second.includes(first)) && isWithinKm(one, other, NEXT_DOOR_KM);
}

const sizeOf = (site: Site) => (site.courtCount ?? 0) + (site.sharedCourtCount ?? 0);

/** The largest site gives the position and the name; the courts add up. */
export function mergeSites(gazetteer: Gazetteer, id: string, unordered: [Site, ...Site[]]): StoredVenue {
  const sites = unordered.sort(
    (one, other) => sizeOf(other) - sizeOf(one) || (`${one.keys}` < `${other.keys}` ? -1 : 1)
  );
  const [main] = sites;
  const { city, region } = settleTown(gazetteer, main, main.city, main.region);
  const counts = sites.flatMap((site) => site.courtCount ?? []);
  const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
  return {
    id,
    name: sites.find((site) => site.name)?.name ?? honestLabel(city),
    lat: main.lat,
    lng: main.lng,
    city,
    region,
    courtCount: counts.length > 0 ? sum(counts) : null,
    sharedCourtCount: sum(sites.map((site) => site.sharedCourtCount ?? 0)),
    indoor: sites.some((site) => site.indoor),
    lit: sites.some((site) => site.lit),
    membersOnly: sites.every((site) => site.membersOnly),
    addedBy: null,
    sites
  };
}
