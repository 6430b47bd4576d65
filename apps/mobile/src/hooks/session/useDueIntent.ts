import { timeLimitEnd, type Session } from "@pickleball/shared";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useSyncClient } from "../../sync/SyncContext";
import type { SyncRoot } from "../../sync/syncSlice";

/** The server does it within a second, so a host's phone steps in only if that passes. */
const SERVER_GRACE_MS = 2500;

/** Auto-advance and the limits, for a host with no signal. */
export function useDueIntent(session: Session | undefined) {
  const client = useSyncClient();
  const isUnreachable = useSelector(({ sync }: SyncRoot) => sync.isUnreachable);

  useEffect(() => {
    if (session?.status !== "live") return;
    const end = timeLimitEnd(session);
    const waitMs = client.findDue(session) ? 0 : end && Date.parse(end) - client.nowMs() + 100;
    if (typeof waitMs !== "number" || waitMs < 0) return;
    // A refusal means that the session changed meanwhile, and this runs again on that change.
    const run = () => void client.runDue(session.id).catch(() => {});
    const timer = setTimeout(run, waitMs + (isUnreachable ? 0 : SERVER_GRACE_MS));
    return () => clearTimeout(timer);
  }, [client, session, isUnreachable]);
}
