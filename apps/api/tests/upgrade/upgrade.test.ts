import assert from "node:assert/strict";
import { createHash } from "node:crypto";
import { after, test } from "node:test";
import { isDeepStrictEqual } from "node:util";

import { createClient, ok } from "../support/client.ts";
import { startTestServer } from "../support/testServer.ts";
import { createMemoryStorage, settle, startPhone } from "../sync/simulatedPhone.ts";
import { openStoredDatabase, readFixture, readTables } from "./storedDatabase.ts";

const RELEASE = "0.1.0";
const [saved, savedPhone] = ["server.json", "phone.json"].map((name) =>
  JSON.parse(readFixture(RELEASE, name))
);
const readClock = () => Date.parse(saved.savedAt) + 60_000;

const { stored, database } = await openStoredDatabase(RELEASE);
const server = await startTestServer({ database, now: () => new Date(readClock()) });
after(server.close);
const host = createClient(server.url, saved.host.token);

/** `now` without the fields that have been added since `then`. */
function narrow(now, then) {
  if (!now || !then || typeof now !== "object") return now;
  if (Array.isArray(now)) return now.map((item, index) => narrow(item, then[index]));
  return Object.fromEntries(Object.keys(then).map((key) => [key, narrow(now[key], then[key])]));
}

test("every row that the release stored is still there after the migrations", async () => {
  const tables = await readTables((text) => database.db.execute(text));
  assert.equal(Object.values(stored).filter((rows) => rows.length > 0).length, 27);
  for (const [name, rows] of Object.entries(stored)) {
    const isKept = (row) => tables[name].some((it) => isDeepStrictEqual(narrow(it, row), row));
    assert.deepEqual(
      rows.filter((row) => !isKept(row)),
      [],
      name
    );
  }
});

test("an old token reads what the release showed it, and the same photo", async () => {
  for (const [path, answer] of Object.entries(saved.answers))
    assert.deepEqual(narrow(await ok(host.get(path)), answer), answer, path);
  const photo = await (await fetch(server.url + saved.answers["/me"].photoUrl)).arrayBuffer();
  assert.equal(createHash("sha256").update(Buffer.from(photo)).digest("hex"), saved.photoSha256);
});

test("a phone opens the release's cache and queue, and the server takes every entry", async () => {
  const storage = createMemoryStorage();
  await storage.multiSet(Object.entries(savedPhone.storage));
  const phone = await startPhone(saved.host, readClock, storage);
  const { shown } = savedPhone;
  assert.deepEqual(
    narrow(
      shown.map(({ id }) => phone.client.find(id)),
      shown
    ),
    shown
  );
  assert.deepEqual([phone.ledger.read().outbox.length, phone.ledger.read().refused.length], [5, 1]);

  void phone.client.flush();
  await settle();
  while (phone.call) await phone.answer(await ok(host.post("/sync", phone.call.request)));
  assert.deepEqual([phone.ledger.read().outbox.length, phone.ledger.read().refused.length], [0, 1]);
  const listScores = ({ rounds }) =>
    rounds.flatMap(({ games }) => games.map((it) => [it.id, it.scoreA, it.scoreB]));
  for (const session of shown)
    assert.deepEqual(listScores(await ok(host.get(`/sessions/${session.id}`))), listScores(session));
  await phone.ledger.close();
});

test("a chat goes on from its last message, a mailed code works, and an account can be deleted", async () => {
  assert.equal((await ok(host.post(`/conversations/${saved.groupId}/messages`, { body: "Back!" }))).seq, 2);
  await ok(server.nobody.post("/auth/verify", saved.unusedCode));
  await ok(host.delete("/me"));
});
