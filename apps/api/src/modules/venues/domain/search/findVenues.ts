import {
  greatCircleKm,
  isWithinKm,
  type GeoPoint,
  type Venue,
  type VenueFilter,
  type VenuePage,
  type VenueQuery,
  type Place,
  Refusal
} from "@pickleball/shared";

import { distinctPlaces, toPlace } from "../places/findPlaces.ts";
import { readSearch, type Catalog, type Reading } from "./readSearch.ts";

const MOST_OTHER_PLACES = 4;

const playableCourts = (venue: Venue) => (venue.courtCount ?? 0) + venue.sharedCourtCount;

export function withDistance(venue: Venue, from: GeoPoint | undefined): Venue {
  return from ? { ...venue, distanceKm: greatCircleKm(from, venue) } : venue;
}

export function filterVenues(
  catalog: Catalog,
  { q = "", near, indoor, lit, minCourts = 0 }: VenueFilter
): Reading {
  const reading = readSearch(catalog, q, near);
  const passes = (venue: Venue) =>
    (near?.km === undefined || isWithinKm(near, venue, near.km)) &&
    (indoor === undefined || venue.indoor === indoor) &&
    (lit === undefined || venue.lit === lit) &&
    playableCourts(venue) >= minCourts;
  return { ...reading, tiers: reading.tiers.map((tier) => tier.filter(passes)) };
}

interface Ranked {
  venue: Venue;
  rank: number;
}

const isBefore = (one: Ranked, other: Ranked) =>
  one.rank < other.rank || (one.rank === other.rank && one.venue.id < other.venue.id);

/** Nearest first. A town's centre is nobody's doorstep, so there a large venue counts as nearer. */
function chooseRanking(place: Place | undefined, near: GeoPoint | undefined): (venue: Venue) => number {
  if (place?.kind === "town")
    return (venue) => (greatCircleKm(place, venue) + 2) / Math.sqrt(playableCourts(venue) || 2);
  const origin = place?.kind === "zip" ? place : near;
  return origin ? (venue) => greatCircleKm(origin, venue) : (venue) => -playableCourts(venue);
}

/** The first `count` venues past `after`, without sorting them all. */
function firstOf(venues: Venue[], count: number, rankOf: (venue: Venue) => number, after?: Venue): Venue[] {
  const start = after && { venue: after, rank: rankOf(after) };
  const best: Ranked[] = [];
  for (const venue of venues) {
    const last = best[count - 1];
    const ranked = { venue, rank: rankOf(venue) };
    if ((start && !isBefore(start, ranked)) || (last && !isBefore(ranked, last))) continue;
    best.splice(best.findLastIndex((kept) => isBefore(kept, ranked)) + 1, 0, ranked);
    if (last) best.pop();
  }
  return best.map(({ venue }) => venue);
}

/** The cursor is the last venue's id: unlike a distance, it says nothing of where the player is. */
export function findVenues(catalog: Catalog, query: VenueQuery): VenuePage {
  const { near, cursor, limit } = query;
  const { tiers, place, otherPlaces, unmatched = null } = filterVenues(catalog, query);
  const origin = near ?? (place?.kind === "state" ? undefined : place);
  const rankOf = chooseRanking(place, near);

  const isCursor = (venue: Venue) => venue.id === cursor;
  const firstTier = cursor ? tiers.findIndex((tier) => tier.some(isCursor)) : 0;
  if (firstTier < 0) throw new Refusal("malformed", "This list has changed. Search again.", "stale_cursor");

  const found: Venue[] = [];
  for (const tier of tiers.slice(firstTier)) {
    if (found.length > limit) break;
    found.push(...firstOf(tier, limit + 1 - found.length, rankOf, cursor ? tier.find(isCursor) : undefined));
  }
  return {
    items: found.slice(0, limit).map((venue) => withDistance(venue, origin)),
    nextCursor: (found.length > limit && found[limit - 1]?.id) || null,
    total: tiers.reduce((sum, tier) => sum + tier.length, 0),
    place: place ? toPlace(place) : null,
    otherPlaces: distinctPlaces(otherPlaces, MOST_OTHER_PLACES),
    unmatched
  };
}
