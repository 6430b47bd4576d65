import { timeLimitEnd, type Session } from "@pickleball/shared";
import { useEffect, useState } from "react";

import { useSyncClient } from "@/sync/SyncContext";

const MINUTE_MS = 60_000;

/** The server's time, renewed whenever the minutes left change. */
export function useSessionClock(session: Session) {
  const { nowMs } = useSyncClient();
  const [now, setNow] = useState(nowMs);
  const end = session.status === "live" ? timeLimitEnd(session) : null;

  useEffect(() => {
    if (!end) return;
    let timer: ReturnType<typeof setTimeout>;
    const tick = () => {
      const leftMs = Date.parse(end) - nowMs();
      setNow(nowMs());
      if (leftMs > 0) timer = setTimeout(tick, (leftMs % MINUTE_MS) + 1);
    };
    timer = setTimeout(tick);
    return () => clearTimeout(timer);
  }, [end, nowMs]);

  return {
    now: new Date(now).toISOString(),
    minutesLeft: end ? Math.max(0, Math.ceil((Date.parse(end) - now) / MINUTE_MS)) : null
  };
}
