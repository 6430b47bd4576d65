import { findOwnPlayer, isSessionHost, type Session } from "@pickleball/shared";
import { useMemo } from "react";
import { shallowEqual, useSelector } from "react-redux";

import { projectSession } from "../../sync/projection";
import { useSyncClient } from "../../sync/SyncContext";
import type { SyncRoot } from "../../sync/syncSlice";

import { useDueIntent } from "./useDueIntent";
import { useLiveUpdates } from "./useLiveUpdates";

/** "offline": it isn't on this phone and the server can't be reached. */
type SessionLoadStatus = "ready" | "loading" | "missing" | "offline";

function selectStatus({ sync }: SyncRoot, sessionId: string, session?: Session): SessionLoadStatus {
  if (session) return "ready";
  if (sync.missingIds.includes(sessionId)) return "missing";
  return sync.isUnreachable ? "offline" : "loading";
}

/** A session as this person should see it now: the server's last state with their queued commands on top. */
export function useSession(sessionId: string) {
  const client = useSyncClient();
  const session = useSelector(({ sync }: SyncRoot) => projectSession(sync, sessionId));
  const status = useSelector((root: SyncRoot) => selectStatus(root, sessionId, session));
  const profileId = useSelector(({ sync }: SyncRoot) => sync.profileId ?? "");
  const isDrawing = useSelector(({ sync }: SyncRoot) => sync.drawingIds.includes(sessionId));
  // On a good connection an entry is gone in a blink, and a label that flickers helps nobody.
  const waiting = useSelector(
    ({ sync }: SyncRoot) =>
      sync.isUnreachable ? sync.outbox.filter((it) => it.sessionId === sessionId) : [],
    shallowEqual
  );
  const waitingGameIds = useMemo(
    () => new Set(waiting.flatMap((command) => ("gameId" in command ? command.gameId : []))),
    [waiting]
  );

  useLiveUpdates(sessionId, session);
  useDueIntent(session);

  return {
    session,
    status,
    profileId,
    isHost: session !== undefined && isSessionHost(session, profileId),
    /** This person's own player, if they are playing. */
    me: session && findOwnPlayer(session, profileId),
    isDrawing,
    waitingGameIds,
    waitingCount: waiting.length,
    reload: () => client.catchUp([sessionId])
  };
}
