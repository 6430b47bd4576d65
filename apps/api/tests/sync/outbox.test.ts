import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { createRequire } from "node:module";
import { test } from "node:test";
import { diffSessions, forgetPerson, newSessionSchema } from "@pickleball/shared";

import { createLocalNotifier } from "../../../mobile/src/sync/notifier.ts";
import { settle, startPhone } from "./simulatedPhone.ts";

// The app's modules are CommonJS to Node, so they have their own copy of this class.
const { Refusal } = createRequire(import.meta.url)("@pickleball/shared");

const NOW = Date.UTC(2027, 0, 1);
const guests = (...names) => names.map((guestName) => ({ guestName }));
const reply = (fields = {}) => ({
  outcomes: [],
  deltas: [],
  sessions: [],
  missingIds: [],
  serverTime: new Date(NOW).toISOString(),
  ...fields
});
const typesIn = (commands) => commands.map((command) => command.type);

/** A phone that has started a game without ever reaching the server. */
async function startGame({ skewMs = 0, players = guests("Ann", "Bo") } = {}) {
  const phone = await startPhone({ id: randomUUID() }, () => NOW + skewMs);
  const { id } = phone.client.create(newSessionSchema.parse({ players }));
  const { rounds } = await phone.client.send(id, { type: "start" });
  const score = (scoreA, status?) =>
    phone.client.send(id, { type: "score", gameId: rounds[0].games[0].id, scoreA, scoreB: 0, status });
  return { phone, id, score };
}

test("what was done with no signal survives a restart, and nobody else who signs in sees it", async () => {
  const { phone, id, score } = await startGame();
  const session = await score(11);
  await phone.restart();
  assert.deepEqual(phone.client.find(id), session);
  const other = await startPhone({ id: randomUUID() }, () => NOW, phone.storage);
  assert.deepEqual(other.ledger.read().outbox, []);
  await phone.ledger.close({ erase: true });
  assert.equal(phone.storage.rows.size, 0);
});

test("an invalid entry is refused at once, and a run of rallies queues only its last score", async () => {
  const { phone, score } = await startGame();
  await assert.rejects(score(9), /at least 11/);
  for (const points of [1, 2, 3]) await score(points, "playing");
  assert.deepEqual(typesIn(phone.ledger.read().outbox), ["create", "start", "score"]);
});

test("entries made before the phone met the server are corrected to its clock before they leave", async () => {
  const { phone } = await startGame({ skewMs: 3_600_000 });
  assert.deepEqual(phone.call.request.commands, []);
  await phone.answer(reply());
  assert.equal(Date.parse(phone.call.request.commands[0].at), NOW);
});

test("an expired token leaves the outbox as it is", async () => {
  const { phone } = await startGame();
  await phone.answer(reply());
  await phone.answer(new Refusal("signed_out", "Sign in again"));
  await phone.restart();
  assert.deepEqual(
    [typesIn(phone.ledger.read().outbox), phone.ledger.read().refused],
    [["create", "start"], []]
  );
});

test("an entry that spoils its whole request is singled out and shown, and the rest go through", async () => {
  const { phone, score } = await startGame();
  await score(11);
  const accepted = [];
  while (phone.call) {
    const { commands } = phone.call.request;
    const isSpoiled = typesIn(commands).includes("start");
    if (!isSpoiled) accepted.push(...typesIn(commands));
    const outcomes = commands.map(({ id }) => ({ id, refusal: null }));
    await phone.answer(isSpoiled ? new Refusal("too_large", "Too large") : reply({ outcomes }));
  }
  await phone.restart();
  assert.deepEqual(accepted, ["create", "score"]);
  assert.deepEqual(typesIn(phone.ledger.read().refused.map((entry) => entry.command)), ["start"]);
});

test("a mistyped session id is missing, and never travels with the entries", async () => {
  const { phone, id } = await startGame();
  void phone.client.catchUp(["not-an-id"]);
  await phone.answer(reply());
  assert.deepEqual(phone.call.request.have, [{ id, version: null }]);
  assert.deepEqual(phone.ledger.read().missingIds, ["not-an-id"]);
});

test("a failed write is shown, and the next one saves everything", async () => {
  const { phone, id, score } = await startGame();
  const { multiSet } = phone.storage;
  phone.storage.multiSet = () => Promise.reject(new Error("disk full"));
  await score(3, "playing");
  await settle();
  assert.equal(phone.ledger.read().isUnsaved, true);
  phone.storage.multiSet = multiSet;
  const session = await score(11);
  await phone.restart();
  assert.deepEqual(phone.client.find(id), session);
});

test("a deleted person's name leaves the cached sessions and the queued commands", async () => {
  const players = [{ profileId: randomUUID(), guestName: "Zelda" }, ...guests("Bo")];
  const { phone, id } = await startGame({ players });
  const session = phone.client.find(id);
  await phone.answer(reply());
  const outcomes = phone.call.request.commands.map((command) => ({ id: command.id, refusal: null }));
  await phone.answer(reply({ outcomes, sessions: [session] }));
  phone.client.create(newSessionSchema.parse({ players }));
  const change = diffSessions(session, forgetPerson(session, players[0].profileId));
  phone.client.receive({ type: "standings", sessionId: id, version: 1, commandIds: [], change });
  await phone.ledger.save();
  assert.doesNotMatch([...phone.storage.rows.values()].join(), /Zelda/);
});

test("the cache keeps the latest 20 sessions", async () => {
  const { phone, id } = await startGame();
  const sessions = Array.from({ length: 25 }, () => ({ ...phone.client.find(id), id: randomUUID() }));
  await phone.answer(reply({ sessions }));
  await phone.restart();
  assert.deepEqual(Object.values(phone.ledger.read().confirmed), sessions.slice(5));
  assert.equal(phone.storage.rows.size, 21);
});

test("the cache keeps fewer of the largest sessions, to leave room for the outbox", async () => {
  const { phone, id } = await startGame();
  const small = phone.client.find(id);
  const rounds = Array(600).fill(small.rounds[0]);
  const sessions = Array.from({ length: 6 }, () => ({ ...small, rounds, id: randomUUID() }));
  await phone.answer(reply({ sessions }));
  assert.deepEqual(Object.values(phone.ledger.read().confirmed), sessions.slice(2));
});

test("notices that came while away are each raised once, without the courts that have passed", async () => {
  const notice = (id, kind, minutesAgo, sessionId = "one") => ({
    id,
    kind,
    sessionId,
    createdAt: new Date(NOW - minutesAgo * 60_000).toISOString()
  });
  const unseen = [
    notice("conflict", "score_conflict", 600),
    notice("stale", "next_court", 45, "two"),
    notice("replaced", "next_court", 12),
    notice("court", "next_court", 1)
  ];
  const [raised, heard, marked] = [[], [], new Set()];
  const notifier = createLocalNotifier({
    listUnseen: async () => unseen,
    markSeen: async (ids) => ids.forEach((id) => marked.add(id)),
    raise: async ({ id }) => void raised.push(id),
    nowMs: () => NOW
  });
  notifier.onReceive(({ id }) => heard.push(id));
  await notifier.catchUp();
  await notifier.deliver([unseen[3]]);
  assert.deepEqual([raised, heard, marked.size], [["conflict", "court"], ["conflict", "court"], 4]);
});
