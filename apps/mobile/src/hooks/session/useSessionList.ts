import type { ChangedMessage, Page, SessionListKind, SessionSummary } from "@pickleball/shared";
import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { useSelector } from "react-redux";

import { mergeSummaries } from "../../sync/mergeSummaries";
import { useSyncClient } from "../../sync/SyncContext";
import type { SyncRoot } from "../../sync/syncSlice";
import type { SyncState } from "../../sync/syncState";

const holdsSameSessions = (one: SyncState, other: SyncState) =>
  one.confirmed === other.confirmed && one.outbox === other.outbox;

/** My sessions, with those that only this phone knows of. With no signal, the cached ones. */
export function useSessionList(kind: SessionListKind) {
  const { link, catchUpAll } = useSyncClient();
  const sync = useSelector((root: SyncRoot) => root.sync, holdsSameSessions);
  const [listed, setListed] = useState<Page<SessionSummary>>();
  const [isError, setIsError] = useState(false);
  const latestLoad = useRef(0);

  const load = useCallback(
    async (loaded?: Page<SessionSummary>) => {
      const turn = ++latestLoad.current;
      const cursor = loaded?.nextCursor ? `&cursor=${encodeURIComponent(loaded.nextCursor)}` : "";
      const page = await link
        .call<Page<SessionSummary>>("GET", `/sessions?state=${kind}${cursor}`)
        .catch(() => {});
      if (turn !== latestLoad.current) return;
      setIsError(!page);
      if (page) setListed({ ...page, items: [...(loaded?.items ?? []), ...page.items] });
    },
    [link, kind]
  );
  // A cached session that has finished elsewhere would otherwise stay on the active list.
  const refetch = useCallback(() => Promise.all([load(), catchUpAll()]), [load, catchUpAll]);

  useEffect(() => {
    void refetch();
    return link.onMessage((message) => {
      const isChanged = message.type === "changed" && (message as ChangedMessage).tags.includes("Sessions");
      if (isChanged || message.type === "ready") void refetch();
    });
  }, [link, refetch]);

  const items = useMemo(() => mergeSummaries(sync, kind, listed?.items), [sync, kind, listed]);
  return {
    items,
    isLoading: !listed && !isError && items.length === 0,
    isError,
    refetch,
    hasMore: Boolean(listed?.nextCursor),
    loadMore: () => void (listed?.nextCursor && load(listed))
  };
}
