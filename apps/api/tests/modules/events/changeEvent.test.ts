import assert from "node:assert/strict";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { inMinutes, join, mark, postNewEvent, signUpMany } from "./support.ts";

const server = await startTestServer();
after(() => server.close());
const host = await server.signUp("Host");

const change = (event, fields, person = host) => person.put(`/events/${event.id}`, { ...event, ...fields });
const noticesOf = async (person) => (await ok(person.get("/notices"))).items.map((notice) => notice.title);

test("a new time or venue keeps the code and the entries, and those who hold a place are told", async () => {
  const [ann, bo] = await signUpMany(server, 2);
  const event = await postNewEvent(host);
  for (const person of [host, ann, bo]) await ok(join(person, event));
  await ok(mark(bo, event, "left"));
  await ok(change(event, { title: "Saturday social", capacity: 8 }));
  assert.deepEqual(await noticesOf(ann), []);

  const venue = await ok(host.post("/venues", { name: "Test Club", lat: 40, lng: -100 }));
  const fields = { title: "Moved", startsAt: inMinutes(600), venueId: venue.id, visibility: "public" };
  await ok(change(event, fields));
  const seen = await ok(ann.get(`/events/${event.code}`));
  assert.deepEqual(seen, { ...seen, ...fields, joinedCount: 2, myState: "joined" });
  assert.deepEqual(await Promise.all([ann, bo, host].map(noticesOf)), [
    ["New start time and venue: Moved"],
    [],
    []
  ]);
});

test("more places reopen a full event, and the capacity can't fall below those who joined", async () => {
  const [ann, bo, cy] = await signUpMany(server, 3);
  const event = await postNewEvent(host, { capacity: 2 });
  for (const person of [ann, bo]) await ok(join(person, event));
  assert.equal((await change(event, { capacity: 1 })).body.code, "capacity_taken");
  assert.equal((await ok(change(event, { capacity: 3 }))).status, "open");
  await ok(join(cy, event));
});

test("only a host changes an event, under the rules of posting one", async () => {
  const [ann] = await signUpMany(server, 1);
  const event = await postNewEvent(host, {}, { format: "single_court" });
  await ok(join(ann, event));
  assert.equal((await change(event, { title: "Mine" }, ann)).status, 403);
  assert.match((await change(event, { visibility: "public" })).body.message, /needs a venue/);
  assert.equal((await change(event, { capacity: 5 })).body.code, "player_limit");
  assert.match((await change(event, { startsAt: inMinutes(-25 * 60) })).body.message, /has passed/);
});

test("those who joined are told of a cancellation, after which nothing can be changed", async () => {
  const [ann] = await signUpMany(server, 1);
  const event = await postNewEvent(host);
  await ok(join(ann, event));
  await ok(host.post(`/sessions/${event.sessionId}/cancel`));
  assert.deepEqual(await noticesOf(ann), [`Event cancelled: ${event.title}`]);
  assert.equal((await change(event, { title: "Back on" })).status, 410);
});

test("a notice names and leads to its event, and loses the title that a deleted host typed", async () => {
  const [eve, ann] = await signUpMany(server, 2);
  const event = await postNewEvent(eve, { title: "Eve's night" });
  await ok(join(ann, event));
  const socket = await ann.connect();
  await ok(eve.post(`/sessions/${event.sessionId}/cancel`));
  const { notice } = await socket.next("notice");
  assert.deepEqual([notice.title, notice.eventCode], ["Event cancelled: Eve's night", event.code]);
  assert.deepEqual((await ok(ann.get("/notices"))).items, [notice]);

  await ok(eve.delete("/me"));
  assert.deepEqual(await noticesOf(ann), ["Event cancelled: Past event"]);
});
