import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { after, test } from "node:test";
import { gunzipSync, gzipSync } from "node:zlib";
import { PGlite } from "@electric-sql/pglite";
import { sql } from "drizzle-orm";

import { writeBackup } from "../../src/backup/writeBackup.ts";
import { migrateEmbedded } from "../../src/database/embedded.ts";
import { addSampleClub } from "../../src/demo/sampleClub.ts";
import { currentGames, score, startSession } from "../modules/sessions/support.ts";
import { createClient, ok } from "../support/client.ts";
import { openTestDatabase, POSTGRES_URL } from "../support/testDatabase.ts";
import { startTestServer } from "../support/testServer.ts";
import { addPhoto, backUpLines, pack, readEverything, restore } from "./support.ts";

const server = await startTestServer();
const spare = await openTestDatabase();
after(() => Promise.all([server.close(), spare.close()]));
const club = await addSampleClub(server);
const ann = await server.signUp("Ann", { homeLat: 0.1 + 0.2, homeLng: -1e-7 });
const photoUrl = await addPhoto(ann);
const chat = await ok(ann.post("/conversations", { profileId: club.host.id }));
for (const body of ['"a",(b) \\N \\\\ \'; --', "NULL", "one\r\ntwo\tthree\u2028four", "🏓 é e\u0301 中"])
  await ok(ann.post(`/conversations/${chat.id}/messages`, { body }));
const original = await readEverything(server.db);
const lines = await backUpLines(server.db);
const whole = pack(lines);

test("a restored database is equal byte for byte, and carries on", async (t) => {
  const database = await openTestDatabase();
  await restore(database.db, whole);
  assert.deepEqual(await readEverything(database.db), original);

  const restored = await startTestServer({ database });
  t.after(restored.close);
  const readPhoto = async ({ url }) => Buffer.from(await (await fetch(url + photoUrl)).arrayBuffer());
  assert.deepEqual(await readPhoto(restored), await readPhoto(server));
  // Score entries are numbered by a counter, which must not start again.
  const host = createClient(restored.url, ann.token);
  await ok(score(host, currentGames(await startSession(host))[0], 11, 4));
});

test("a club moves from PostgreSQL to the embedded database and back", { skip: !POSTGRES_URL }, async (t) => {
  const embedded = await migrateEmbedded(await PGlite.create());
  t.after(embedded.close);
  await restore(embedded.db, whole);
  assert.deepEqual(await readEverything(embedded.db), original);
  await restore(spare.db, pack(await backUpLines(embedded.db, true)), true);
  assert.deepEqual(await readEverything(spare.db), original);
});

test("data is replaced only when asked, and other programs' tables are left alone", async () => {
  await restore(spare.db, whole, true);
  await spare.db.execute(sql`update profiles set display_name = 'Changed'`);
  const changed = await readEverything(spare.db);
  await assert.rejects(restore(spare.db, whole), /already holds data \(\d+ accounts.*--replace/);
  assert.deepEqual(await readEverything(spare.db), changed);

  await spare.db.execute(sql`create table visitors as select 1 as id`);
  await restore(spare.db, pack(await backUpLines(spare.db)), true);
  await restore(spare.db, whole, true);
  assert.equal((await readEverything(spare.db)).tables.visitors.length, 1);
  await spare.db.execute(sql`drop table visitors`);
  assert.deepEqual(await readEverything(spare.db), original);
});

test("a short, damaged, foreign or newer file is refused and loses nothing", async () => {
  await restore(spare.db, whole, true);
  const header = JSON.parse(lines[0]);
  const newer = JSON.stringify({ ...header, version: "9.0.0", migrations: [...header.migrations, 1] });
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  const garbled = pack([lines[0], lines[1].replace('["(', '["?'), ...lines.slice(2)]);
  garbled.set(whole.subarray(-8), garbled.length - 8);
  const refusals = [
    [whole.subarray(0, whole.length >> 1), /damaged/],
    [whole.subarray(0, -1), /damaged/],
    [flipped, /damaged/],
    [garbled, /damaged/],
    [pack(lines.slice(0, -1)), /cut short/],
    [pack([lines[0], ...lines.slice(2)]), /cut short/],
    [pack([lines[0], '{"table":"pg_authid","rows":[]}', ...lines.slice(1)]), /damaged/],
    [Buffer.concat([whole, whole]), /damaged/],
    [Buffer.alloc(0), /not a file from the backup command/],
    [Buffer.from("name,lat,lng\n"), /not a file from the backup command/],
    [gzipSync("-- PostgreSQL database dump\n"), /not a file from the backup command/],
    [gunzipSync(whole), /still gzipped/],
    [pack([newer, ...lines.slice(1)]), /newer version \(9\.0\.0\)/]
  ];
  for (const [bytes, message] of refusals) await assert.rejects(restore(spare.db, bytes, true), message);
  assert.deepEqual(await readEverything(spare.db), original);
});

test("a backup of the first schema is migrated as it is restored", async () => {
  const first = readFileSync(new URL("firstSchema.jsonl", import.meta.url));
  await restore(spare.db, gzipSync(first), true);
  const { tables, ...shape } = await readEverything(spare.db);
  assert.deepEqual(shape, { indexes: original.indexes, constraints: original.constraints });
  assert.deepEqual([tables.profiles.length, tables.sessions.length, tables.score_entries.length], [1, 1, 1]);
});

test("writes go on during a backup, which holds the moment at which it began", async () => {
  const taken = [];
  await writeBackup(server.db, !POSTGRES_URL, async (line) => {
    taken.push(line);
    await ok(ann.post(`/conversations/${chat.id}/messages`, { body: randomUUID() }));
  });
  await restore(spare.db, pack(taken), true);
  assert.deepEqual(await readEverything(spare.db), original);
});
