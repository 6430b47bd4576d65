import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { indexPoints } from "../../../src/modules/venues/domain/nearby.ts";
import { createGazetteer } from "../../../src/modules/venues/domain/places/gazetteer.ts";
import { findVenues } from "../../../src/modules/venues/domain/search/findVenues.ts";
import { VenueIndex } from "../../../src/modules/venues/domain/search/venueIndex.ts";

const { sin, cos, asin, atan2, hypot, PI } = Math;
const RADIANS = PI / 180;

// The check measures the chord between unit vectors, so it shares no formula with the product.
function chordKm(one, other) {
  const [a, b] = [one, other].map(({ lat, lng }) => [
    cos(lat * RADIANS) * cos(lng * RADIANS),
    cos(lat * RADIANS) * sin(lng * RADIANS),
    sin(lat * RADIANS)
  ]);
  return 2 * 6371 * asin(hypot(...a.map((value, axis) => value - b[axis])) / 2);
}

function travel({ lat, lng }, km, bearing) {
  const [from, arc, heading] = [lat * RADIANS, km / 6371, bearing * RADIANS];
  const to = asin(sin(from) * cos(arc) + cos(from) * sin(arc) * cos(heading));
  const east = atan2(sin(heading) * sin(arc) * cos(from), cos(arc) - sin(from) * sin(to));
  return { lat: to / RADIANS, lng: ((lng + east / RADIANS + 540) % 360) - 180 };
}

const centres = fc.constantFrom(
  { lat: 26.14, lng: -81.8 },
  { lat: 71.29, lng: -156.79 },
  { lat: 51.9, lng: 179.95 },
  { lat: 51.9, lng: -180 },
  { lat: 89.8, lng: 10 }
);
const trips = fc.array(fc.tuple(fc.oneof(fc.constantFrom(49.999, 50, 50.001), fc.nat(120)), fc.nat(359)), {
  maxLength: 40,
  size: "max"
});

test("distance search equals a brute-force check, at 50 km exactly, in Alaska and across the date line", () => {
  const property = fc.property(centres, trips, (centre, legs) => {
    const venues = legs.map(([km, bearing], at) => ({
      id: `${at}`,
      name: "Park",
      city: "",
      courtCount: 2,
      sharedCourtCount: 0,
      ...travel(centre, km, bearing)
    }));
    const catalog = { index: new VenueIndex(), gazetteer: createGazetteer([], [], []) };
    for (const venue of venues) catalog.index.put(venue);

    const found = [];
    let cursor;
    do {
      const page = findVenues(catalog, { near: { ...centre, km: 50 }, limit: 6, cursor });
      found.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);

    const idsOf = (some) => some.map(({ id }) => id).sort();
    const expected = idsOf(venues.filter((venue) => chordKm(centre, venue) < 50.0005));
    assert.deepEqual(idsOf(found), expected);
    assert.deepEqual(idsOf(indexPoints(venues).within(centre, 50)), expected);
    found.forEach((venue, at) => {
      assert.ok(Math.abs(venue.distanceKm - chordKm(centre, venue)) < 1e-6);
      assert.ok(venue.distanceKm >= (found[at - 1]?.distanceKm ?? 0));
    });
  });
  fc.assert(property, { seed: 5, numRuns: 300 });
});
