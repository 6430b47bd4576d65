import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { planImport } from "../../../src/modules/venues/domain/catalog/planImport.ts";
import { readSiteFile } from "../../../src/modules/venues/domain/catalog/readSiteFile.ts";
import {
  loadGazetteer,
  readShippedVenues
} from "../../../src/modules/venues/infrastructure/shippedCatalog.ts";

const plan = (text, stored = []) => planImport(loadGazetteer(), stored, readSiteFile(text).sites, randomUUID);
const summarise = (venues) => venues.map(({ name, courtCount }) => [name, courtCount]);
const causesIn = (text) => readSiteFile(text).skipped.map(({ cause }) => cause);

const CSV = `osm,name,town,state,lat,lng,courts,lit
way/1,Heron Park,Naples,FL,26.1,-81.7,4,1
way/2,Heron Park,Naples,FL,26.102,-81.7,2,0
way/3,Court 10B,East Naples,FL,26.2,-81.7,,0`;

test("a split venue is merged, a junk name gets a label, and an unknown count stays unknown", () => {
  assert.deepEqual(summarise(plan(CSV).added), [
    ["Heron Park", 6],
    ["Pickleball courts, East Naples", null]
  ]);
});

test("a file with one half of a merged venue changes only that half", () => {
  const { updated } = plan("osm,lat,lng,courts\nway/2,26.102,-81.7,3", plan(CSV).added);
  assert.deepEqual(summarise(updated), [["Heron Park", 7]]);
});

test("a CSV as a spreadsheet saves it reads the same as a clean one", () => {
  const rows = CSV.replaceAll(",", ";")
    .replaceAll(".", ",")
    .replace(/^.*/, (row) => row.toUpperCase());
  const saved = `Our courts, 2027;;\n\n${rows}\n;;;;\n`.replaceAll("\n", "\r\n");
  assert.deepEqual(readSiteFile(saved), readSiteFile(CSV));
});

test("bad rows are skipped by cause, and a file that is no table is refused", () => {
  assert.deepEqual(causesIn("name,lat,lng,courts\nA,,1,2\nB,26,81,2\nC,26,-81,few\nD,26,-81,1\nD,26,-81,1"), [
    "missing or impossible position",
    "position far outside the United States",
    "courts is not a whole number from 0 to 200",
    "repeats an earlier row"
  ]);
  assert.throws(() => readSiteFile("name,town\nA,B"), /no row of headings/);
  assert.throws(() => readSiteFile('{"elements": ['), /not complete JSON/);
});

const COURTS = [
  [1, 26.1, {}],
  [8, 26.1002, {}],
  [9, 26.1004, { sport: "tennis;pickleball" }],
  [10, 26.3, { access: "private" }],
  [11, 26.4, {}]
].map(([id, lat, tags]) => ({ id, lat, tags: { leisure: "pitch", sport: "pickleball", ...tags } }));
const OVERPASS = JSON.stringify({
  elements: COURTS.map(({ id, lat, tags }) => ({ type: "way", id, center: { lat, lon: -81.7 }, tags }))
});

test("Overpass JSON and GeoJSON give the same clusters, without private courts or back yards", () => {
  const features = COURTS.map(({ id, lat, tags }) => ({
    id: `way/${id}`,
    properties: tags,
    geometry: { type: "Polygon", coordinates: [[[-81.7, lat]]] }
  }));
  assert.deepEqual(readSiteFile(JSON.stringify({ features })), readSiteFile(OVERPASS));
  assert.deepEqual(
    readSiteFile(OVERPASS).sites.map((site) => [site.courtCount, site.sharedCourtCount]),
    [[2, 1]]
  );
  assert.deepEqual(causesIn(OVERPASS), ["private", "a lone unnamed court, most likely a back yard"]);
});

test("an export of bare courts updates the venue and keeps its name", () => {
  const { updated } = plan(OVERPASS, plan(CSV).added);
  assert.deepEqual(summarise(updated), [["Heron Park", 4]]);
  assert.equal(plan(OVERPASS, updated).unchanged, 1);
});

test("the shipped catalog loses no row, and changes nothing when imported again", () => {
  const { added } = plan(readShippedVenues());
  assert.equal(added.flatMap((venue) => venue.sites).length, 7280);
  assert.equal(plan(readShippedVenues(), JSON.parse(JSON.stringify(added))).unchanged, added.length);
});
