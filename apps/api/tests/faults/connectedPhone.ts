import { createRequire } from "node:module";
import { configureStore } from "@reduxjs/toolkit";
import { REFUSAL_STATUS, sessionTopic, SOCKET_PATH } from "@pickleball/shared";
import WebSocket from "ws";

import { createSocket } from "../../../mobile/src/realtime/createSocket.ts";
import { connectSync } from "../../../mobile/src/sync/connectSync.ts";
import { openLedger } from "../../../mobile/src/sync/ledger.ts";
import { syncReducer } from "../../../mobile/src/sync/syncSlice.ts";
import { createClient, eventually } from "../support/client.ts";
import { createMemoryStorage } from "../sync/simulatedPhone.ts";

// The app's modules are CommonJS to Node, so they have their own copy of this class.
const { Refusal } = createRequire(import.meta.url)("@pickleball/shared");

// Unlike a phone's, this one throws an error that nobody listens for.
globalThis.WebSocket = class extends WebSocket {
  constructor(url) {
    super(url);
    this.on("error", () => {});
  }
};

/** The app's own socket, outbox and cache on a real server, with one session open. */
export async function connectPhone(t, person, url, sessionId) {
  const socket = createSocket(url.replace("http", "ws") + SOCKET_PATH);
  const store = configureStore({ reducer: { sync: syncReducer }, middleware: () => [] });
  const ledger = await openLedger(store, createMemoryStorage(), person.id);
  const statuses = [];
  const link = {
    async call(method, path, sent) {
      const { status, body } = await createClient(url, person.token).call(method, path, sent);
      statuses.push(status);
      if (status < 300) return body;
      throw new Refusal(
        Object.keys(REFUSAL_STATUS).find((kind) => REFUSAL_STATUS[kind] === status),
        body.message
      );
    },
    subscribe: socket.follow,
    onMessage: (listener) => socket.listen((event) => event.kind === "message" && listener(event.message))
  };
  const sync = connectSync(ledger, link, { askPermission: async () => {}, raise: async () => {} });
  socket.setToken(person.token);
  const unfollow = socket.follow(sessionTopic(sessionId));
  async function hangUp() {
    unfollow();
    socket.setToken(null);
    await ledger.close();
    await sync.flush();
  }
  t.after(hangUp);
  await eventually(() => sync.find(sessionId));
  await sync.flush();

  const firstGame = () => sync.find(sessionId).rounds[0].games[0];
  const score = (scoreA, scoreB) =>
    sync.send(sessionId, { type: "score", gameId: firstGame().id, scoreA, scoreB });
  return { ledger, statuses, firstGame, score, hangUp };
}
