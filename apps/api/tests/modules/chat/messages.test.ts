import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";

import { ok } from "../../support/client.ts";
import { formGroup, heardBy, openDirect, readAll, say, server, statusOf } from "./club.ts";

test("a message sent on the socket reaches the members and nobody else", async () => {
  const { ann, bo, di, id } = await formGroup();
  const [annHears, boHears, diHears] = await Promise.all([ann, bo, di].map((person) => person.connect()));
  annHears.send({ type: "send", conversationId: id, body: " Courts at 6? " });
  const { body, senderId, conversationId } = await boHears.next("message");
  assert.deepEqual([body, senderId, conversationId], ["Courts at 6?", ann.id, id]);

  diHears.send({ type: "send", conversationId: id, body: "Let me in" });
  assert.equal((await diHears.next("error")).code, "not_found");
  assert.deepEqual(await heardBy(diHears), []);
  for (const path of [`/groups/${id}`, `/conversations/${id}`, `/conversations/${id}/messages`])
    assert.equal(await statusOf(di.get(path)), 404);
  assert.equal(await statusOf(di.post(`/conversations/${id}/read`, { seq: 1 })), 404);
});

test("a body has 1 to 2,000 characters", async () => {
  const { ann, id } = await formGroup();
  for (const body of [" \n", "x".repeat(2001), "a\0b"]) assert.equal(await statusOf(say(ann, id, body)), 400);
  const socket = await ann.connect();
  socket.send({ type: "send", conversationId: id, body: "球".repeat(2000) });
  assert.equal((await socket.next("sent")).seq, 1);
});

test("simultaneous sends and their retries are numbered with no gap or duplicate", async () => {
  const { ann, bo, cy, id } = await formGroup();
  const socket = await cy.connect();
  const sends = Array.from({ length: 20 }, (_, at) => ({ from: at % 2 ? ann : bo, messageId: randomUUID() }));
  await Promise.all([...sends, ...sends].map(({ from, messageId }) => ok(say(from, id, "Hi", messageId))));
  const numbers = sends.map((_, at) => at + 1);
  assert.deepEqual(await readAll(cy, id, "seq"), numbers);
  assert.deepEqual(
    (await heardBy(socket, "seq")).sort((a, b) => a - b),
    numbers
  );
  assert.equal(await statusOf(say(cy, id, "Hi", sends[0].messageId)), 409);
});

test("two people have one direct chat, listed from its first message", async () => {
  const { ann, di } = await formGroup();
  const [id, same] = await Promise.all([openDirect(ann, di), openDirect(di, ann)]);
  assert.equal(id, same);
  assert.deepEqual((await ok(di.get("/conversations"))).items, []);
  await ok(say(ann, id, "Game?"));
  const [{ title, lastMessage, groupId }] = (await ok(di.get("/conversations"))).items;
  assert.deepEqual([title, lastMessage.body, groupId], ["Ann", "Game?", null]);
  assert.equal(await statusOf(ann.post("/conversations", { profileId: ann.id })), 422);
  assert.equal(await statusOf(ann.post(`/groups/${id}/members`, { memberIds: [] })), 404);
});

test("the unread count leaves out my own messages, and the read mark never goes back or ahead", async () => {
  const { ann, bo, id } = await formGroup();
  const unread = async (person) => (await ok(person.get(`/conversations/${id}`))).unread;
  for (const body of ["a", "b", "c"]) await ok(say(ann, id, body));
  assert.deepEqual([await unread(ann), await unread(bo)], [0, 3]);
  for (const seq of [2, 1]) await ok(bo.post(`/conversations/${id}/read`, { seq }));
  assert.equal(await unread(bo), 1);
  await ok(bo.post(`/conversations/${id}/read`, { seq: 99 }));
  await ok(say(ann, id, "d"));
  assert.equal(await unread(bo), 1);
});

test("the list of chats is paged, latest first", async () => {
  const ann = await server.signUp("Ann");
  for (const name of ["a", "b", "c"]) {
    await ok(ann.post("/groups", { name }));
    server.skipMinutes(1);
  }
  const first = await ok(ann.get("/conversations?limit=2"));
  const second = await ok(ann.get(`/conversations?limit=2&cursor=${first.nextCursor}`));
  assert.deepEqual(
    [...first.items, ...second.items].map(({ title }) => title),
    ["c", "b", "a"]
  );
  assert.deepEqual([second.nextCursor, second.items[0].lastMessage], [null, null]);
});

test("a removed member gets nothing further, and a new one nothing earlier", async () => {
  const { ann, bo, di, id } = await formGroup();
  const socket = await bo.connect();
  await ok(say(ann, id, "Before"));
  await ok(ann.delete(`/groups/${id}/members/${bo.id}`));
  await ok(ann.post(`/groups/${id}/members`, { memberIds: [di.id, di.id] }));
  await ok(say(ann, id, "After"));
  assert.deepEqual(await heardBy(socket), ["Before"]);
  assert.equal(await statusOf(bo.get(`/conversations/${id}/messages`)), 404);
  assert.equal(await statusOf(say(bo, id, "Hello?")), 404);
  assert.deepEqual(await readAll(di, id), ["After"]);
});

test("only the owner changes a group, and leaving hands it to the longest-standing member", async () => {
  const { ann, bo, cy, di, id } = await formGroup();
  assert.equal(await statusOf(bo.patch(`/groups/${id}`, { name: "Mine" })), 403);
  assert.equal(await statusOf(bo.post(`/groups/${id}/members`, { memberIds: [di.id] })), 403);
  assert.equal(await statusOf(bo.delete(`/groups/${id}/members/${cy.id}`)), 403);
  assert.equal(await statusOf(di.post("/groups", { id, name: "Mine" })), 404);
  await ok(ann.delete(`/groups/${id}/members/${ann.id}`));
  const { name, ownerId, memberIds } = await ok(bo.patch(`/groups/${id}`, { name: "Friday" }));
  assert.deepEqual([name, ownerId, memberIds], ["Friday", bo.id, [bo.id, cy.id]]);
});

test("a block closes the direct chat, hides the person in groups and stops their invitations", async () => {
  const { ann, bo, cy, id } = await formGroup();
  const [direct, socket] = [await openDirect(ann, bo), await bo.connect()];
  await ok(bo.put(`/blocks/${ann.id}`));
  assert.equal(await statusOf(say(ann, direct, "Hi")), 403);
  assert.equal(await statusOf(say(bo, direct, "Hi")), 403);
  assert.equal(await statusOf(ann.post("/groups", { name: "Again", memberIds: [bo.id] })), 403);
  await ok(say(ann, id, "Hello all"));
  const { unread, lastMessage } = await ok(bo.get(`/conversations/${id}`));
  assert.deepEqual([await heardBy(socket), await readAll(bo, id), unread, lastMessage], [[], [], 0, null]);
  assert.deepEqual(await readAll(cy, id), ["Hello all"]);
  await ok(bo.delete(`/blocks/${ann.id}`));
  await ok(say(ann, direct, "Sorry"));
  assert.deepEqual(await readAll(bo, direct), ["Sorry"]);
});

test("deleting an account removes its messages and hands its group to the chosen member", async () => {
  const { ann, bo, cy, di, id } = await formGroup();
  const direct = await openDirect(ann, bo);
  for (const chat of [id, direct]) for (const from of [ann, bo]) await ok(say(from, chat, from.displayName));
  await ok(ann.put(`/blocks/${di.id}`));
  await ok(ann.post("/reports", { profileId: di.id, reason: "Rude on court" }));
  const download = JSON.stringify(await ok(ann.get("/me/data")));
  for (const part of ['"body":"Ann"', "Tuesday", "Rude on court", di.id])
    assert.ok(download.includes(part), part);
  assert.ok(!download.includes('"body":"Bo"'));
  const [duty] = (await ok(ann.get("/me/duties"))).items;
  assert.deepEqual(
    duty.candidates.map((each) => each.id),
    [bo.id, cy.id]
  );

  await ok(ann.delete("/me", { successors: { [id]: cy.id } }));
  assert.equal((await ok(bo.get(`/groups/${id}`))).ownerId, cy.id);
  assert.match((await ok(cy.get("/notices"))).items[0].body, /Tuesday/);
  assert.deepEqual([await readAll(bo, id), await readAll(bo, direct)], [["Bo"], ["Bo"]]);
  assert.equal((await ok(bo.get(`/conversations/${direct}`))).title, "Former player");
  assert.equal(await statusOf(say(bo, direct, "Still there?")), 410);
});
