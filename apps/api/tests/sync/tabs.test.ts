import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { test } from "node:test";
import { newSessionSchema } from "@pickleball/shared";

import { createMemoryStorage, settle, startPhone } from "./simulatedPhone.ts";

const idsIn = (tab) => tab.ledger.read().outbox.map((command) => command.id);

/** Tabs on one storage. They hear of each other's writes only on `wake`, as a frozen tab does. */
function openBrowser() {
  const person = { id: randomUUID() };
  const listeners = new Set();
  const storage = {
    ...createMemoryStorage(),
    watch: (_key, listener) => (listeners.add(listener), () => listeners.delete(listener))
  };
  let clock = Date.UTC(2027, 0, 1);
  return {
    storage,
    openTab: () => startPhone(person, () => (clock += 10), storage),
    async wake() {
      for (const listener of listeners) await listener();
    }
  };
}

function queueSession(tab) {
  const players = [{ guestName: "Ann" }, { guestName: "Bo" }];
  return tab.client.create(newSessionSchema.parse({ players })).id;
}

test("a tab that has heard nothing still keeps the other's entries when it writes, oldest first", async () => {
  const { openTab } = openBrowser();
  const [one, other] = [await openTab(), await openTab()];
  const sessionIds = [];
  for (const tab of [one, other, one]) {
    sessionIds.push(queueSession(tab));
    await settle();
  }
  const { outbox } = (await openTab()).ledger.read();
  assert.deepEqual(
    outbox.map((command) => command.sessionId),
    sessionIds
  );
});

test("entries that two tabs write in the same instant are both kept", async () => {
  const { openTab, wake } = openBrowser();
  const tabs = [await openTab(), await openTab()];
  tabs.forEach(queueSession);
  await settle();
  assert.equal(idsIn(await openTab()).length, 1);
  await wake();
  await wake();
  for (const tab of [...tabs, await openTab()]) assert.equal(idsIn(tab).length, 2);
});

test("an entry that the server has answered doesn't come back from a slower tab", async () => {
  const { openTab, wake } = openBrowser();
  const [one, other] = [await openTab(), await openTab()];
  queueSession(one);
  await settle();
  await wake();
  assert.deepEqual(idsIn(other), idsIn(one));
  one.ledger.update((state) => ({ ...state, outbox: [] }));
  await settle();
  await wake();
  await wake();
  assert.deepEqual(idsIn(one), []);
});

test("a session that only one tab has cached outlives the other's writes", async () => {
  const { openTab } = openBrowser();
  const [one, other] = [await openTab(), await openTab()];
  const session = one.client.find(queueSession(one));
  one.ledger.update((state) => ({ ...state, outbox: [], confirmed: { [session.id]: session } }));
  await settle();
  queueSession(other);
  await settle();
  assert.deepEqual((await openTab()).client.find(session.id), session);
});
