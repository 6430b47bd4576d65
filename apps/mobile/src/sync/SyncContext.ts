import { createContext, useContext } from "react";

import type { ConnectedSync } from "./connectSync";

export const SyncContext = createContext<ConnectedSync | null>(null);

export function useSyncClient(): ConnectedSync {
  const client = useContext(SyncContext);
  if (!client) throw new Error("Sessions are available only on the signed-in screens");
  return client;
}
