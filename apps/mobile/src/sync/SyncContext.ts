import { createContext, useContext } from "react";

import type { SyncClient } from "./syncClient";

export interface LiveSyncClient extends SyncClient {
  /** Keeps a session up to date until the function that it returns is called. */
  watch(sessionId: string): () => void;
}

export const SyncContext = createContext<LiveSyncClient | null>(null);

export function useSyncClient(): LiveSyncClient {
  const client = useContext(SyncContext);
  if (!client) throw new Error("Sessions are available only on the signed-in screens");
  return client;
}
