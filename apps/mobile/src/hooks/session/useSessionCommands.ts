import { Refusal, type SessionIntent } from "@pickleball/shared";
import { useMemo } from "react";

import { toastFailure } from "@/components/ui/Toasts";

import { useSyncClient } from "../../sync/SyncContext";

/** Commands for one session. They show at once, with or without a signal. */
export function useSessionCommands(sessionId: string) {
  const client = useSyncClient();
  return useMemo(
    () => ({
      /** Resolves to the next session, or rejects with a Refusal for the screen to show. */
      send: (intent: SessionIntent, onTaken?: () => void) => client.send(sessionId, intent, onTaken),
      /** Shows a refusal as a toast, and resolves to whether it was done. */
      async attempt(intent: SessionIntent, onTaken?: () => void) {
        try {
          await client.send(sessionId, intent, onTaken);
          return true;
        } catch (error) {
          if (!(error instanceof Refusal)) throw error;
          toastFailure(error);
          return false;
        }
      }
    }),
    [client, sessionId]
  );
}
