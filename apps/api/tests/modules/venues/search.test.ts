import assert from "node:assert/strict";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";

const server = await startTestServer({ environment: { VENUE_CATALOG: "shipped" } });
after(server.close);

const search = (query, path = "/venues") => ok(server.nobody.get(`${path}?${new URLSearchParams(query)}`));
const namesOf = (page) => page.items.map((venue) => venue.name);

test("a town finds the venues around it, not only those that bear its name", async () => {
  const page = await search({ q: "Naples, FL" });
  assert.ok(namesOf(page).includes("East Naples Community Park"));
  assert.ok(page.items.every((venue) => venue.distanceKm <= 50));
});

test("a place is found as people type it", async () => {
  const typings = {
    "Naples, FL": ["NAPLES", "napels fl", "naples flordia", "Naples, Fla."],
    "Naples, FL 34112": ["34112", "34112-1234", "Naples FL 34112"],
    "Saint George, UT": ["st george utah", "St. George"],
    "St. Louis, MO": ["Saint Louis", "st.louis mo"],
    "Bayamón, PR": ["bayamon"],
    "Bozeman, MT": ["bozeman mt"],
    "Carmel, IN": ["pickleball courts in carmel in"],
    "New York City, NY": ["nyc", "new york, ny"],
    "Washington, DC": ["washington d.c."],
    "Phoenix, AZ": ["pheonix"],
    "Kahului, HI": ["maui"],
    "North Carolina": ["N.C.", "north carolina"]
  };
  for (const [label, texts] of Object.entries(typings)) {
    for (const q of [label, ...texts]) assert.equal((await search({ q })).place?.label, label, q);
  }
});

test("a shared town name means the one near the player, and the others are offered", async () => {
  const page = await search({ q: "portland", near: "43.6,-70.2" });
  assert.equal(page.place.label, "Portland, ME");
  assert.equal(page.otherPlaces[0].label, "Portland, OR");
});

test("a venue's name wins over a small town of that name, and forgives a typo", async () => {
  assert.equal(namesOf(await search({ q: "central park" }))[0], "Central Park");
  assert.equal((await search({ q: "park" })).place, null);
  assert.equal(namesOf(await search({ q: "east naples comunity" }))[0], "East Naples Community Park");
});

test("a name that the town lacks is said to be missing, and nonsense finds nothing", async () => {
  const page = await search({ q: "ymca denver" });
  assert.deepEqual([page.place.label, page.unmatched], ["Denver, CO", "ymca"]);
  for (const q of ["zzzzqq", "%%%", "99999"]) assert.equal((await search({ q })).total, 0, q);
});

test("pages hold every match once, and filters hold on all of them", async () => {
  const query = { q: "Texas", lit: "true", minCourts: "4", limit: "7" };
  let page = await search(query);
  const found = [...page.items];
  while (page.nextCursor) {
    page = await search({ ...query, cursor: page.nextCursor });
    found.push(...page.items);
  }
  assert.ok(page.total > 7);
  assert.deepEqual([found.length, new Set(found.map(({ id }) => id)).size], [page.total, page.total]);
  assert.ok(
    found.every(
      (venue) => venue.region === "TX" && venue.lit && venue.courtCount + venue.sharedCourtCount >= 4
    )
  );
});

test("the map's clusters account for every venue", async () => {
  const { markers } = await search({ view: "40,-110,90,140" }, "/venues/map");
  assert.ok(markers.length < 30);
  assert.equal(
    markers.reduce((sum, marker) => sum + marker.count, 0),
    (await search({})).total
  );
});

test("a home point can be looked up by ZIP code, and named from its position", async () => {
  const [place] = (await search({ q: "83702" }, "/venues/places")).items;
  assert.equal(place.label, "Boise, ID 83702");
  assert.equal((await search({ near: "43.61,-116.2" }, "/venues/places")).items[0].label, "Boise, ID");
});

test("impossible coordinates get a 400", async () => {
  for (const near of ["91,0,5", "0,-181,5", "1,2,-3", "NaN,1,1", ",,"]) {
    assert.equal((await server.nobody.get(`/venues?near=${near}`)).status, 400, near);
  }
});
