import assert from "node:assert/strict";
import { createRequire } from "node:module";
import { test } from "node:test";
import { currentRound, newSessionSchema, sessionTopic } from "@pickleball/shared";

import { useCreateSession } from "../../../mobile/src/hooks/session/useCreateSession.ts";
import { useSession } from "../../../mobile/src/hooks/session/useSession.ts";
import { useSessionList } from "../../../mobile/src/hooks/session/useSessionList.ts";
import { useSyncReport } from "../../../mobile/src/hooks/session/useSyncReport.ts";
import { connectSync } from "../../../mobile/src/sync/connectSync.ts";
import { openLedger } from "../../../mobile/src/sync/ledger.ts";
import { syncReducer } from "../../../mobile/src/sync/syncSlice.ts";
import { eventually } from "../support/client.ts";
import { createMemoryWorld } from "./memoryWorld.ts";
import { createMemoryStorage, overWire } from "./simulatedPhone.ts";

// The same CommonJS copies that the app's modules get.
const require = createRequire(import.meta.url);
const { configureStore } = require("@reduxjs/toolkit");
const { createElement } = require("react");
const { Provider } = require("react-redux");
const { create } = require("react-test-renderer");
const { SyncContext } = require("../../../mobile/src/sync/SyncContext");

test("with no signal a host plays three rounds by auto-advance, and they reach the server on reconnecting", async (t) => {
  const world = createMemoryWorld();
  const [host] = world.people;
  const [listeners, topics] = [new Set(), new Set()];
  let isOnline = false;
  const link = {
    async call(_method, path, body) {
      if (!isOnline) throw new Error("No signal");
      return path === "/sync" ? overWire((await world.sync(host, overWire(body))).reply) : { items: [] };
    },
    subscribe: (topic) => (topics.add(topic), () => topics.delete(topic)),
    onMessage: (listener) => (listeners.add(listener), () => listeners.delete(listener))
  };
  const store = configureStore({ reducer: { sync: syncReducer } });
  const ledger = await openLedger(store, createMemoryStorage(), host.id);
  const client = connectSync(ledger, link, { askPermission: async () => {}, raise: async () => {} });
  const players = [..."ABCDEFGH"].map((guestName) => ({ guestName }));
  const input = newSessionSchema.parse({
    format: "king_court",
    courts: 2,
    roundLimit: 3,
    autoAdvance: true,
    players
  });
  let shown;
  function Screen() {
    shown = {
      ...useSession(input.id),
      past: useSessionList("past").items,
      report: useSyncReport(),
      create: useCreateSession()
    };
  }
  const screen = create(
    createElement(Provider, { store }, createElement(SyncContext, { value: client }, createElement(Screen)))
  );
  t.after(() => (screen.unmount(), ledger.close()));

  await eventually(() => shown?.status === "offline");
  await assert.rejects(shown.create({ ...input, players: [] }, { start: true }), /needs 4 players/);
  await shown.create(input, { start: true });
  for (const number of [1, 2, 3]) {
    await eventually(() => shown.session?.rounds.length === number);
    for (const { id: gameId } of currentRound(shown.session).games) {
      await client.send(input.id, { type: "score", gameId, scoreA: 11, scoreB: number });
    }
  }
  await eventually(() => shown.session.status === "finished");
  assert.deepEqual([shown.waitingGameIds.size, shown.past.length], [6, 1]);
  assert.match(
    shown.report.describe(shown.report.waiting[2]),
    /^Final: \w & \w 11–1 \w & \w \(round 1, court 1\)$/
  );

  const results = (session) => session.rounds.flatMap((round) => round.games.map((it) => [it.id, it.scoreB]));
  const played = results(shown.session);
  isOnline = true;
  for (const listener of listeners) listener({ type: "ready" });
  await eventually(() => shown.waitingCount === 0 && topics.has(sessionTopic(input.id)));
  assert.deepEqual([results(ledger.read().confirmed[input.id]), shown.report.refused], [played, []]);
});
