import { configureStore } from "@reduxjs/toolkit";
import { v7 } from "uuid";

import { openLedger } from "../../../mobile/src/sync/ledger.ts";
import { createSyncClient } from "../../../mobile/src/sync/syncClient.ts";
import { syncReducer } from "../../../mobile/src/sync/syncSlice.ts";

export const settle = () => new Promise((resolve) => setImmediate(resolve));
export const overWire = (value) => JSON.parse(JSON.stringify(value));

export function createMemoryStorage() {
  const rows = new Map();
  return {
    rows,
    getAllKeys: async () => [...rows.keys()],
    multiGet: async (keys) => keys.map((key) => [key, rows.get(key) ?? null]),
    multiSet: async (pairs) => pairs.forEach(([key, value]) => rows.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => rows.delete(key))
  };
}

/** The app's real store, storage format and sync client. Its request waits in `call` for the test to answer. */
export async function startPhone(person, deviceNow, storage = createMemoryStorage()) {
  const phone = {
    person,
    storage,
    call: null,
    async restart() {
      await phone.ledger?.close();
      phone.call = null;
      const store = configureStore({ reducer: { sync: syncReducer }, middleware: () => [] });
      phone.ledger = await openLedger(store, storage, person.id);
      phone.client = createSyncClient(phone.ledger, {
        deviceNow,
        newId: (msecs) => v7({ msecs }),
        pause: () => {},
        later: () => () => {},
        post: (request) =>
          new Promise((resolve, reject) => (phone.call = { request: overWire(request), resolve, reject }))
      });
    },
    /** Ends the open request with a reply or an error. */
    async answer(result) {
      const { resolve, reject } = phone.call;
      phone.call = null;
      (result instanceof Error ? reject : resolve)(result);
      await settle();
    }
  };
  await phone.restart();
  return phone;
}
