import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { guests, inMinutes, join, mark, postNewEvent, signUpMany } from "./support.ts";

const server = await startTestServer();
after(() => server.close());
const [host, ann, bo] = await Promise.all(["Host", "Ann", "Bo"].map((name) => server.signUp(name)));

const refusal = async (call) => call.then(({ status, body }) => [status, body.message]);
const read = (event, person = host) => ok(person.get(`/events/${event.code}`));
const readSession = (event, person = host) => ok(person.get(`/sessions/${event.sessionId}`));
const titles = async (person, query) =>
  (await ok(person.get(`/events?${query}`))).items.map((it) => it.title);

test("a code ignores case, spaces and dashes, and an unknown one says so", async () => {
  const event = await postNewEvent(host);
  assert.match(event.code, /^[^01OIL]{6}$/);
  const typed = ` ${event.code.slice(0, 3).toLowerCase()} - ${event.code.slice(3)} `;
  assert.equal((await ok(ann.get(`/events/${encodeURIComponent(typed)}`))).id, event.id);
  assert.deepEqual(await refusal(ann.get("/events/000000")), [404, "No event with that code"]);
});

test("guessing codes is slowed, and reading a known one is not", async () => {
  const [event, guesser] = [await postNewEvent(host), await server.signUp("Guesser")];
  for (let count = 0; count < 25; count++) await read(event, guesser);
  for (let count = 0; count < 20; count++) assert.equal((await guesser.get("/events/000000")).status, 404);
  assert.equal((await guesser.get(`/events/${event.code}`)).status, 429);
});

test("only a host posts, once, with a venue if public and at most four places on a single court", async () => {
  const { id: sessionId } = await ok(host.post("/sessions", { format: "single_court", courts: 1 }));
  const draft = { sessionId, title: "Doubles", startsAt: "2099-03-08T03:30:00-05:00", capacity: 4 };
  assert.equal((await ann.post("/events", draft)).status, 404);
  assert.equal((await host.post("/events", { ...draft, visibility: "public" })).status, 400);
  for (const wrong of [{ capacity: 5 }, { startsAt: inMinutes(-1500) }, { venueId: randomUUID() }]) {
    assert.equal((await host.post("/events", { ...draft, ...wrong })).status, 422, JSON.stringify(wrong));
  }
  assert.equal((await ok(host.post("/events", draft))).startsAt, "2099-03-08T08:30:00.000Z");
  assert.equal((await host.post("/events", draft)).status, 409);
});

test("joining twice is one entry, a full event refuses, and leaving or a no-show reopens it", async () => {
  const event = await postNewEvent(host, { capacity: 1 });
  await ok(join(ann, event));
  await ok(join(ann, event));
  const { joinedCount, status } = await read(event);
  assert.deepEqual([joinedCount, status], [1, "full"]);
  assert.deepEqual(await refusal(join(bo, event)), [409, "Event full"]);
  await ok(mark(ann, event, "left"));
  await ok(join(bo, event));
  assert.equal((await mark(ann, event, "checked_in")).status, 409);
  await ok(mark(host, event, "no_show", bo));
  assert.equal((await read(event)).status, "open");
});

test("guests on a single court use up its places", async () => {
  const event = await postNewEvent(host, {}, { format: "single_court", players: guests(3) });
  await ok(join(ann, event));
  assert.deepEqual(await refusal(join(bo, event)), [409, "Event full"]);
});

test("50 simultaneous joins for 4 places admit exactly 4", async () => {
  const event = await postNewEvent(host);
  const answers = await Promise.all((await signUpMany(server, 50)).map((person) => join(person, event)));
  const count = (status) => answers.filter((answer) => answer.status === status).length;
  assert.deepEqual([count(200), count(409), (await read(event)).joinedCount], [4, 46, 4]);
});

test("only the host sees the entries or changes someone else's", async () => {
  const event = await postNewEvent(host);
  await ok(join(ann, event));
  assert.equal((await ann.get(`/events/${event.id}/entries`)).status, 403);
  assert.equal((await mark(bo, event, "left", ann)).status, 403);
  assert.equal((await mark(host, event, "checked_in", bo)).status, 409);
  assert.equal((await (await server.nobody.connect()).subscribe(`event:${event.id}`)).type, "error");
});

test("whoever checks in is drawn next round, the desk hears at once, and a leaver's games stay", async () => {
  const event = await postNewEvent(host, {}, { players: guests(4) });
  await ok(join(ann, event));
  await ok(host.post(`/sessions/${event.sessionId}/start`));
  const desk = await host.connect();
  await desk.subscribe(`event:${event.id}`);
  await ok(mark(ann, event, "checked_in"));
  await desk.next((message) => message.tags?.includes("Events"));
  const [first] = (await readSession(event)).rounds[0].games;
  await ok(
    host.post(`/games/${first.id}/score`, {
      id: randomUUID(),
      scoreA: 11,
      scoreB: 5,
      enteredAt: inMinutes(0)
    })
  );
  await ok(host.post(`/sessions/${event.sessionId}/advance`, { afterRound: 1 }));
  await ok(mark(ann, event, "left"));
  const { players, rounds } = await readSession(event);
  const player = players.find((it) => it.profileId === ann.id);
  assert.ok([...rounds[1].games[0].sideA, ...rounds[1].games[0].sideB].includes(player.id));
  assert.equal(player.presence, "left");
  assert.equal((await ok(bo.get(`/events/${event.id}/play`))).standings[0].pointsFor, 11);
});

test("a player whom the host sends home on court gives up their place", async () => {
  const event = await postNewEvent(host);
  await ok(join(ann, event));
  await ok(mark(ann, event, "checked_in"));
  const [{ id: playerId }] = (await readSession(event)).players;
  const command = {
    id: randomUUID(),
    at: inMinutes(0),
    sessionId: event.sessionId,
    type: "setPresence",
    playerId,
    presence: "left"
  };
  await ok(host.post("/sync", { commands: [command], have: [] }));
  assert.equal((await read(event, ann)).myState, "left");
});

test("nearby is public open events within 50 km, of the home point if no other is given", async () => {
  const me = await server.signUp("Cy", { homeLat: 40, homeLng: -100 });
  const venueAt = async (km) =>
    (await ok(host.post("/venues", { name: `Park ${km}`, lat: 40 + km / 111.195, lng: -100 }))).id;
  const [venueId, farId] = [await venueAt(49.9), await venueAt(50.1)];
  await ok(
    join(ann, await postNewEvent(host, { title: "Full", venueId, visibility: "public", capacity: 1 }))
  );
  await postNewEvent(host, { title: "Near", venueId, visibility: "public", startsAt: inMinutes(90) });
  await postNewEvent(host, { title: "Far", venueId: farId, visibility: "public" });
  await ok(join(me, await postNewEvent(host, { title: "Secret", venueId })));
  await ok(me.put(`/venues/${venueId}/membership`));
  assert.deepEqual(await titles(me, "limit=1"), ["Near"]);
  assert.deepEqual(await titles(me, "near=10,10"), []);
  assert.deepEqual(await titles(me, `venueId=${venueId}`), ["Full", "Near"]);
  assert.deepEqual(await titles(me, "list=myVenues"), ["Full", "Near"]);
  assert.deepEqual(await titles(me, "list=mine"), ["Secret"]);
});

test("the download has a person's entries, and deleting the account frees their place", async () => {
  const [event, dee] = [await postNewEvent(host), await server.signUp("Dee")];
  await ok(join(dee, event));
  await ok(mark(dee, event, "checked_in"));
  assert.equal((await ok(dee.get("/me/data"))).eventEntries[0].title, "Friday social");
  await ok(dee.delete("/me"));
  assert.deepEqual((await ok(host.get(`/events/${event.id}/entries`))).items, []);
});

test("a deleted host's event passes to whoever joined first, and with nobody it is cancelled", async () => {
  const eve = await server.signUp("Eve");
  const [wanted, empty] = [await postNewEvent(eve), await postNewEvent(eve)];
  await ok(join(bo, wanted));
  await ok(join(ann, wanted));
  const duty = (await ok(eve.get("/me/duties"))).items.find((it) => it.id === wanted.sessionId);
  assert.deepEqual(
    duty.candidates.map((it) => it.displayName),
    ["Bo", "Ann"]
  );
  await ok(eve.delete("/me"));
  assert.equal((await read(wanted, bo)).isHost, true);
  assert.equal((await bo.get(`/events/${empty.code}`)).status, 410);
});

test("an event closes with its session", async () => {
  const event = await postNewEvent(host, {}, { players: guests(4) });
  await ok(host.post(`/sessions/${event.sessionId}/start`));
  assert.equal((await read(event)).status, "live");
  await ok(host.post(`/sessions/${event.sessionId}/finish`));
  assert.deepEqual(await refusal(ann.get(`/events/${event.code}`)), [410, "This event has ended"]);
  assert.equal((await join(ann, event)).status, 410);
});

test("check-in opens 60 minutes before the start, and a start that never came closes after a day", async () => {
  const event = await postNewEvent(host, { startsAt: inMinutes(65) }, { players: guests(4) });
  await ok(join(ann, event));
  assert.equal((await mark(ann, event, "checked_in")).status, 409);
  server.skipMinutes(5);
  await ok(mark(ann, event, "checked_in"));
  server.skipMinutes(25 * 60);
  assert.equal((await ann.get(`/events/${event.code}`)).status, 410);
  await ok(host.post(`/sessions/${event.sessionId}/start`));
  assert.equal((await ann.get(`/events/${event.code}`)).status, 410);
});
