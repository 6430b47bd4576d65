import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { ACCOUNT_DELETED, SOCKET_SIGNED_OUT } from "@pickleball/shared";
import { sql } from "drizzle-orm";
import sharp from "sharp";

import { features } from "../../../src/features.ts";
import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { createLeague, memberOf, playOut, startWeek, TEAM_NAMES } from "../compete/support.ts";
import { inMinutes, join, mark, postNewEvent } from "../events/support.ts";
import { accounts, currentGames, guests, read, score, startSession } from "../sessions/support.ts";

let isFailing = false;
// First in the list, so it is the last to erase.
const failingLast = {
  routes: [],
  personalData: { gather: async () => ({}), erase: async () => assert.ok(!isFailing, "The last step failed") }
};
const server = await startTestServer({
  features: [failingLast, ...features],
  environment: { LOG_LEVEL: "silent" }
});
after(server.close);

/** The tables come from the database itself, so one that is added later is searched too. */
async function findTablesHolding(...traces) {
  const { rows: tables } = await server.db.execute(
    sql`select tablename from pg_tables where schemaname = 'public'`
  );
  const holding = [];
  for (const { tablename } of tables) {
    const { rows } = await server.db.execute(
      sql`select whole::text as text from ${sql.identifier(tablename)} whole`
    );
    if (rows.some(({ text }) => traces.some((trace) => text.toLowerCase().includes(trace.toLowerCase()))))
      holding.push(tablename);
  }
  return holding;
}

async function fillAccount(person) {
  const png = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
    .png()
    .toBuffer();
  await ok(person.post("/me/passkeys/options"));
  await ok(server.nobody.post("/auth/email", { email: person.email }));
  return ok(person.put("/me/photo", { base64: png.toString("base64") }));
}

async function fillPlay(host, player, venueId) {
  const players = [...accounts(host, player), ...guests(2)];
  const live = await startSession(host, { players });
  await ok(score(player, currentGames(live)[0], 11, 4));
  await ok(score(host, currentGames(live)[0], 11, 6));
  const finished = await startSession(host, { players });
  await ok(score(host, currentGames(finished)[0], 9, 11));
  await ok(host.post(`/sessions/${finished.id}/finish`));
  await ok(host.post("/sessions", { players: [...accounts(host), ...guests(1)] }));

  const event = await postNewEvent(host, { venueId, visibility: "public" });
  await ok(join(player, event));
  await ok(mark(player, event, "checked_in"));

  const league = await createLeague(host, [[host], [player]]);
  await playOut(host, await startWeek(host, league, 1), 11, 7);
  const teams = TEAM_NAMES.map((name, at) => ({
    id: randomUUID(),
    name,
    members: [host, player].slice(at, at + 1).map(memberOf)
  }));
  await ok(
    host.post("/tournaments", {
      name: "Cup",
      kind: "round_robin",
      teams,
      courts: 2,
      startsAt: inMinutes(90),
      slotMin: 20
    })
  );
  return [`/sessions/${live.id}/standings`, `/sessions/${finished.id}/standings`, `${league.path}/standings`];
}

async function fillChat(sender, reader, body) {
  const group = await ok(sender.post("/groups", { name: "Regulars", memberIds: [reader.id] }));
  const direct = await ok(sender.post("/conversations", { profileId: reader.id }));
  await ok(sender.post(`/conversations/${group.conversationId}/messages`, { body }));
  const message = await ok(sender.post(`/conversations/${direct.id}/messages`, { body }));
  await ok(reader.post("/reports", { messageId: message.id, reason: "Rude" }));
}

test("deletion leaves no trace of a person in any table, and changes nobody's results", async () => {
  const zed = await server.signUp("Zebedee Quux", { skill: 4, homeLat: 47.61, homeLng: -122.33 });
  const [bo, cy] = [await server.signUp("Bo"), await server.signUp("Cy")];
  const { photoUrl } = await fillAccount(zed);
  const venue = await ok(
    zed.post("/venues", { name: "Green Lake", lat: 47.68, lng: -122.33, city: "Seattle", region: "WA" })
  );
  await ok(zed.put(`/venues/${venue.id}/membership`));
  const standings = [...(await fillPlay(zed, bo, venue.id)), ...(await fillPlay(bo, zed, venue.id))];
  await fillChat(zed, bo, "my secret serve");
  await fillChat(bo, zed, "see you there");
  await ok(zed.put(`/blocks/${cy.id}`));
  await ok(cy.put(`/blocks/${zed.id}`));

  const download = JSON.stringify(await ok(zed.get("/me/data")));
  for (const held of [
    zed.email,
    "47.61",
    "data:image/jpeg",
    "Green Lake",
    "Friday social",
    "Tuesday Ladder",
    "my secret serve"
  ])
    assert.ok(download.includes(held), held);
  assert.ok(!download.includes(bo.email));
  const { items: duties } = await ok(zed.get("/me/duties"));
  assert.deepEqual(
    new Set(duties.map(({ kind }) => kind)),
    new Set(["session", "tournament", "league", "group"])
  );

  const readResults = () =>
    Promise.all(
      standings.map(async (path) =>
        (await ok(bo.get(path))).items.map((row) => [row.rank, row.wins, row.pointsFor, row.pointsAgainst])
      )
    );
  const traces = [zed.id, zed.email, "Zebedee", "my secret serve", photoUrl.split("/").at(-1)];
  const before = await readResults();
  assert.ok((await findTablesHolding(...traces)).length > 10);
  const socket = await zed.connect();

  await ok(zed.delete("/me"));
  await socket.next(ACCOUNT_DELETED);
  assert.equal(await socket.closed, SOCKET_SIGNED_OUT);
  assert.deepEqual(await findTablesHolding(...traces), []);
  assert.deepEqual(await readResults(), before);
  assert.equal((await zed.get("/me")).status, 401);

  const again = await server.signUp("Zed", { email: zed.email });
  assert.notEqual(again.id, zed.id);
  assert.deepEqual((await ok(again.get("/sessions"))).items, []);
});

test("a deletion that fails at its last step deletes nothing, and a second try hands over as chosen", async () => {
  const [host, bo, cy] = await Promise.all(["Ann", "Bo", "Cy"].map((name) => server.signUp(name)));
  const session = await startSession(host, { players: [...accounts(host, bo, cy), ...guests(1)] });
  const socket = await host.connect();
  isFailing = true;
  const failed = await host.delete("/me");
  isFailing = false;
  assert.equal(failed.status, 500);
  assert.deepEqual(await read(host, session), session);
  await socket.settle();
  assert.ok(!socket.unread.some(({ type }) => type === ACCOUNT_DELETED));

  await ok(host.delete("/me", { successors: { [session.id]: cy.id } }));
  assert.equal((await read(cy, session)).hostId, cy.id);
});

test("people who would succeed each other can all leave at once", async () => {
  const leavers = await Promise.all(["Di", "Ed", "Flo"].map((name) => server.signUp(name)));
  for (const host of leavers) await startSession(host, { players: [...accounts(...leavers), ...guests(1)] });
  await Promise.all(leavers.map((person) => ok(person.delete("/me"))));
  assert.deepEqual(await findTablesHolding(...leavers.map(({ id }) => id)), []);
});
