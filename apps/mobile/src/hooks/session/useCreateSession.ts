import { createSession, findDrawObstacle, Refusal, type NewSession } from "@pickleball/shared";
import { useCallback } from "react";

import { useSyncClient } from "../../sync/SyncContext";

/** Makes a session on this phone, as a draft or started. If it rejects with a Refusal, nothing was made. */
export function useCreateSession() {
  const client = useSyncClient();
  return useCallback(
    async (input: NewSession, { start = false } = {}) => {
      if (!start) return client.create(input);
      const now = new Date(client.nowMs()).toISOString();
      const obstacle = findDrawObstacle(createSession(input, { actorId: client.profileId, now }), now);
      if (obstacle) throw new Refusal("invalid", obstacle, "cannot_draw");
      return client.send(client.create(input).id, { type: "start" });
    },
    [client]
  );
}
