import { sessionTopic, type Session } from "@pickleball/shared";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useSyncClient } from "../../sync/SyncContext";
import type { SyncRoot } from "../../sync/syncSlice";

export function useLiveUpdates(sessionId: string, session: Session | undefined) {
  const client = useSyncClient();
  // The server refuses a subscription to a session that it has not been sent yet.
  const isOnServer = useSelector(({ sync }: SyncRoot) => sessionId in sync.confirmed);
  const hasOtherPhones =
    session?.status === "live" &&
    session.players.some((player) => player.profileId !== null && player.profileId !== session.hostId);

  useEffect(() => void client.catchUp([sessionId]), [client, sessionId]);
  useEffect(
    () => (isOnServer ? client.link.subscribe(sessionTopic(sessionId)) : undefined),
    [client, sessionId, isOnServer]
  );
  // Asked for at the first moment when there could be something to tell.
  useEffect(() => {
    if (hasOtherPhones) client.notifier.register().catch(() => {});
  }, [client, hasOtherPhones]);
}
