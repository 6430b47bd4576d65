import assert from "node:assert/strict";
import { test } from "node:test";

import {
  bearingDegrees,
  compassWord,
  describeVenueCourts,
  distanceUnitFor,
  formatDistance,
  greatCircleKm,
  nearSchema,
  readTypedPoint,
  toNearParam
} from "../../src/index.ts";

test("Los Angeles airport to Kennedy is 3,974 km, setting out at 66 degrees", () => {
  const [lax, jfk] = [
    { lat: 33.9425, lng: -118.4081 },
    { lat: 40.6398, lng: -73.7789 }
  ];
  assert.equal(Math.round(greatCircleKm(lax, jfk)), 3974);
  assert.equal(Math.round(bearingDegrees(lax, jfk)), 66);
});

test("the short way across the date line is the one measured", () => {
  const [west, east] = [
    { lat: 0, lng: 179.9 },
    { lat: 0, lng: -179.9 }
  ];
  assert.equal(greatCircleKm(west, east).toFixed(1), "22.2");
  assert.equal(compassWord(bearingDegrees(west, east)), "east");
});

test("a position is coarsened on its way into a request", () => {
  assert.equal(toNearParam({ lat: 26.142036, lng: -81.794811 }, 50), "26.14,-81.79,50");
  assert.equal(toNearParam({ lat: -0.001, lng: 179.999 }), "0,180");
});

test("near refuses what is not a place on Earth", () => {
  for (const near of [
    "91,0,5",
    "0,181,5",
    "0,0,-1",
    "1",
    ",",
    "1,,5",
    "a,b",
    "0x10,1",
    "1,2,3,4",
    "1,2,1e999"
  ]) {
    assert.equal(nearSchema.safeParse(near).success, false, near);
  }
  assert.deepEqual(nearSchema.parse("26.1, -81.8, 50"), { lat: 26.1, lng: -81.8, km: 50 });
});

test("Americans read miles and Canadians kilometres", () => {
  assert.deepEqual(["en-US", "es-US", "en", "fr-CA"].map(distanceUnitFor), ["mi", "mi", "mi", "km"]);
  assert.deepEqual(
    [0.1, 5, 16.05, 3974].map((km) => formatDistance(km, "mi")),
    ["under 0.1 mi", "3.1 mi", "10 mi", "2,469 mi"]
  );
});

test("an unknown number of courts is never shown as none", () => {
  assert.equal(describeVenueCourts({ courtCount: null, sharedCourtCount: 0 }), "Court count unknown");
  assert.equal(describeVenueCourts({ courtCount: 0, sharedCourtCount: 1 }), "1 lined tennis court");
  assert.equal(describeVenueCourts({ courtCount: 4, sharedCourtCount: 2 }), "4 courts + 2 shared");
});

test("coordinates are read as maps apps copy them", () => {
  for (const typed of [
    "26.5, -81.75",
    " (26.5 −81.75) ",
    "26.5° N, 81.75° W",
    `26°30'00.0"N 81°45'00.0"W`,
    "https://www.google.com/maps/place/Park/@26.4,-81.7,17z/data=!3d26.5!4d-81.75",
    "https://maps.apple.com/?ll=26.5,-81.75&q=Park"
  ]) {
    assert.deepEqual(readTypedPoint(typed), { lat: 26.5, lng: -81.75 }, typed);
  }
  for (const typed of ["", "Naples", "26.5", "126.5, -81", "26,5 -81,75"])
    assert.equal(readTypedPoint(typed), null);
});
