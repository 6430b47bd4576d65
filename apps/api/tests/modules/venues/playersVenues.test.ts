import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createDeps } from "../../../src/createDeps.ts";
import { importVenues } from "../../../src/modules/venues/application/importVenues.ts";
import { venuePersonalData } from "../../../src/modules/venues/application/membership.ts";
import { readCsv } from "../../../src/modules/venues/domain/catalog/readCsv.ts";
import { createLocalBus } from "../../../src/realtime/bus.ts";
import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";

const server = await startTestServer();
after(server.close);
const [ana, ben] = [await server.signUp("Ana"), await server.signUp("Ben")];
const BARN = { name: "Dink Barn", lat: 43.6135, lng: -116.2035 };
const search = async (q) => (await ok(ben.get(`/venues?q=${q}`))).items;

test("an added venue gets its town, is found at once, and only its author can edit it or be seen as such", async () => {
  const venue = await ok(ana.post("/venues", BARN));
  assert.deepEqual(
    [venue.city, venue.region, venue.courtCount, venue.addedBy],
    ["Boise", "ID", null, ana.id]
  );
  assert.equal((await search("dink barn"))[0].addedBy, null);
  assert.equal((await ok(ben.get(`/venues/${venue.id}`))).addedBy, null);
  assert.equal((await ben.put(`/venues/${venue.id}`, BARN)).status, 403);
  await ok(ana.put(`/venues/${venue.id}`, { ...BARN, name: "Kitchen Shed" }));
  assert.deepEqual([(await search("dink barn")).length, (await search("kitchen shed")).length], [0, 1]);
});

test("joining twice is one membership, and a venue tells its distance and bearing", async () => {
  const { id } = await ok(ana.post("/venues", BARN));
  await ok(ben.put(`/venues/${id}/membership`));
  await ok(ben.put(`/venues/${id}/membership`));
  const venue = await ok(ben.get(`/venues/${id}?near=44.6135,-116.2035`));
  assert.deepEqual(
    [venue.joined, venue.memberCount, venue.bearing, Math.round(venue.distanceKm)],
    [true, 1, 180, 111]
  );
  await ok(ben.delete(`/venues/${id}/membership`));
  assert.deepEqual((await ok(ben.get("/me/venues"))).items, []);
});

test("an import by another process shows in search, and keeps the venue's id and members", async () => {
  const other = createDeps(server.db, createLocalBus(), server.deps);
  const file = (name) => readCsv(`osm,name,lat,lng\nway/1,${name},26.1,-81.7`);
  await importVenues(other, file("Heron Lake"));
  const [{ id }] = await search("heron");
  await ok(ana.put(`/venues/${id}/membership`));
  assert.equal((await importVenues(other, file("Heron Lake"))).unchanged, 1);
  await importVenues(other, file("Osprey Lake"));
  assert.equal((await search("osprey lake"))[0].id, id);
  assert.equal((await ok(ana.get("/me/venues"))).items[0].name, "Osprey Lake");
});

test("erasing a person leaves their venue, with no trace of them", async () => {
  const cy = await server.signUp("Cy");
  const { id } = await ok(cy.post("/venues", BARN));
  await ok(cy.put(`/venues/${id}/membership`));
  const sizes = async () =>
    Object.values(await venuePersonalData.gather(server.deps, cy.id)).map((list) => list.length);
  assert.deepEqual(await sizes(), [1, 1]);
  await server.deps.transaction((tx) => venuePersonalData.erase(tx, cy.id, {}));
  assert.deepEqual(await sizes(), [0, 0]);
  assert.equal((await ok(ben.get(`/venues/${id}`))).memberCount, 0);
});

test("a home point is stored to about a kilometre", async () => {
  const { homeLat, homeLng } = await ok(ana.put("/me", { homeLat: 26.142036, homeLng: -81.794811 }));
  assert.deepEqual([homeLat, homeLng], [26.14, -81.79]);
});
