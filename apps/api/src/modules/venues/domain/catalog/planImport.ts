import { isDeepStrictEqual } from "node:util";

import { groupBy, SAME_VENUE_KM } from "@pickleball/shared";

import { groupNearby, indexPoints } from "../nearby.ts";
import type { Gazetteer } from "../places/gazetteer.ts";
import { isSameVenue, mergeSites, type StoredVenue } from "./mergeSites.ts";
import { SAME_SITE_KM, type Site, type Skipped } from "./site.ts";

export interface ImportPlan {
  added: StoredVenue[];
  updated: StoredVenue[];
  unchanged: number;
  skipped: Skipped[];
}

interface Held extends Site {
  venue: StoredVenue;
  site: Site;
}

/** What the file leaves out keeps its old value: an export of bare courts must not wipe their park's name. */
function overlay(old: Site | undefined, site: Site, keys: string[]): Site {
  const given = Object.entries(site).filter(([, value]) => value !== undefined);
  return { ...old, ...Object.fromEntries(given), lat: site.lat, lng: site.lng, keys: keys.sort() };
}

/** Works out what a file changes. Venues are only added or updated, so ids, members and events stay. */
export function planImport(
  gazetteer: Gazetteer,
  stored: StoredVenue[],
  sites: Site[],
  newId: () => string
): ImportPlan {
  const held: Held[] = stored.flatMap((venue) => venue.sites.map((site) => ({ ...site, venue, site })));
  const heldByKey = new Map(held.flatMap((part) => part.keys.map((key) => [key, part])));
  const heldPoints = indexPoints(held);
  const playersVenues = indexPoints(stored.filter((venue) => venue.sites.length === 0));
  const claimed = new Set(sites.flatMap((site) => site.keys));

  const replaced = new Set<Site>();
  const arrivals: { venue: StoredVenue; site: Site }[] = [];
  const fresh: Site[] = [];
  const skipped: Skipped[] = [];

  // A court that was redrawn on the map has a new key in the old place.
  const findRedrawn = (site: Site) =>
    heldPoints
      .nearestFirst(site, SAME_SITE_KM)
      .filter(
        (part) =>
          !replaced.has(part.site) && !part.keys.some((key) => claimed.has(key)) && isSameVenue(site, part)
      )
      .slice(0, 1);

  for (const site of sites) {
    const known = site.keys.flatMap((key) => heldByKey.get(key) ?? []);
    const matches = known.length > 0 ? known : findRedrawn(site);
    const venue = matches[0]?.venue;
    if (venue) {
      const olds = matches.filter((part) => part.venue === venue).map((part) => part.site);
      const ownKeys = site.keys.filter((key) => (heldByKey.get(key)?.venue ?? venue) === venue);
      const oldKeys = olds
        .flatMap((old) => (replaced.has(old) ? [] : old.keys))
        .filter((key) => !claimed.has(key));
      for (const old of olds) replaced.add(old);
      arrivals.push({ venue, site: overlay(olds[0], site, [...new Set([...ownKeys, ...oldKeys])]) });
    } else if (playersVenues.within(site, SAME_VENUE_KM).some((added) => isSameVenue(site, added))) {
      skipped.push({ cause: "already added by a player", where: site.keys.join(" ") });
    } else {
      fresh.push(overlay(undefined, site, site.keys));
    }
  }

  const added: StoredVenue[] = [];
  for (const group of groupNearby(fresh, SAME_VENUE_KM, isSameVenue)) {
    const [neighbour] = group.flatMap((site) =>
      heldPoints.nearestFirst(site, SAME_VENUE_KM).filter((part) => isSameVenue(site, part))
    );
    if (neighbour) arrivals.push(...group.map((site) => ({ venue: neighbour.venue, site })));
    else added.push(mergeSites(gazetteer, newId(), group));
  }

  const touched = groupBy(arrivals, ({ venue }) => venue);
  const updated = [...touched].flatMap(([venue, [first, ...rest]]) => {
    const kept = venue.sites.filter((site) => !replaced.has(site));
    const next = mergeSites(gazetteer, venue.id, [first.site, ...rest.map(({ site }) => site), ...kept]);
    return isDeepStrictEqual(next, venue) ? [] : next;
  });
  return { added, updated, unchanged: touched.size - updated.length, skipped };
}
