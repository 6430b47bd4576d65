import {
  groupBy,
  wrapLongitude,
  type GeoPoint,
  type MapView,
  type Venue,
  type VenueMap,
  type VenueMapQuery,
  type VenueMarker
} from "@pickleball/shared";

import { toPlace, townPlace } from "../places/findPlaces.ts";
import type { Town } from "../places/gazetteer.ts";
import { filterVenues } from "./findVenues.ts";
import type { Catalog } from "./readSearch.ts";

// Six markers fit across a phone with room for a thumb on each.
const ACROSS = 6;
const MOST_TOWNS = 14;
/** A view of the whole country names no village, even where there is room. */
const PEOPLE_PER_DEGREE = 1000;
const SMALLEST_SPAN = 0.004;

const eastOf = (from: GeoPoint, point: GeoPoint) => wrapLongitude(point.lng - from.lng);

/** The room that one marker needs, in degrees that look equal on a Mercator map. */
function cellOf(view: MapView) {
  const lng = view.lngSpan / ACROSS;
  return { lng, lat: Math.max(lng * Math.cos((view.lat * Math.PI) / 180), view.latSpan / (3 * ACROSS)) };
}

function isInView(view: MapView, point: GeoPoint, margin: number): boolean {
  return (
    Math.abs(point.lat - view.lat) <= view.latSpan * margin &&
    Math.abs(eastOf(view, point)) <= view.lngSpan * margin
  );
}

function toMarker(venues: [Venue, ...Venue[]]): VenueMarker {
  const [venue] = venues;
  const lat = venues.reduce((sum, member) => sum + member.lat, 0) / venues.length;
  const east = venues.reduce((sum, member) => sum + eastOf(venue, member), 0) / venues.length;
  const centre = { lat, lng: wrapLongitude(venue.lng + east) };
  const spanOf = (offset: (member: Venue) => number) =>
    venues.reduce((span, member) => Math.max(span, 2.5 * Math.abs(offset(member))), SMALLEST_SPAN);
  const latSpan = Math.min(
    180,
    spanOf((member) => member.lat - lat)
  );
  const lngSpan = Math.min(
    360,
    spanOf((member) => eastOf(centre, member))
  );
  return { ...centre, latSpan, lngSpan, count: venues.length, venue };
}

/** Gathers venues on a grid, then lets each marker take in the smaller ones that would overlap it. */
function clusterVenues(venues: Venue[], view: MapView): VenueMarker[] {
  const cell = cellOf(view);
  const cells = groupBy(
    venues,
    ({ lat, lng }) => Math.floor(lat / cell.lat) * 1e7 + Math.floor(lng / cell.lng)
  );
  const clusters: { centre: GeoPoint; members: [Venue, ...Venue[]] }[] = [];
  for (const members of [...cells.values()].sort((one, other) => other.length - one.length)) {
    const centre = toMarker(members);
    const host = clusters.find(
      (cluster) =>
        Math.hypot((cluster.centre.lat - centre.lat) / cell.lat, eastOf(cluster.centre, centre) / cell.lng) <
        0.8
    );
    if (host) for (const member of members) host.members.push(member);
    else clusters.push({ centre, members });
  }
  return clusters.map(({ members }) => toMarker(members));
}

/** The largest towns in view whose names won't run into each other. */
function labelTowns(towns: Town[], view: MapView) {
  const cell = cellOf(view);
  const labelled: Town[] = [];
  for (const town of towns) {
    if (labelled.length === MOST_TOWNS || town.population < (view.lngSpan - 2) * PEOPLE_PER_DEGREE) break;
    if (!isInView(view, town, 0.5)) continue;
    const collides = labelled.some(
      (other) => Math.abs(other.lat - town.lat) < cell.lat && Math.abs(eastOf(other, town)) < 2 * cell.lng
    );
    if (!collides) labelled.push(town);
  }
  return labelled.map((town) => toPlace(townPlace(town)));
}

/** Markers reach a little past the edges, so that a short drag finds them already there. */
export function drawMap(catalog: Catalog, { view, ...filter }: VenueMapQuery): VenueMap {
  const { tiers } = filterVenues(catalog, filter);
  const venues = tiers.reduce(
    (all, tier) => all.concat(tier.filter((venue) => isInView(view, venue, 0.7))),
    []
  );
  return { markers: clusterVenues(venues, view), towns: labelTowns(catalog.gazetteer.towns, view) };
}
