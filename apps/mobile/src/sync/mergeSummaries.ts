import {
  LISTED_STATUSES,
  toSessionSummary,
  type SessionListKind,
  type SessionSummary
} from "@pickleball/shared";

import { listLocalSessions } from "./projection";
import type { SyncState } from "./syncState";

/**
 * The server's list with this phone's own news, newest first. Without a list (no signal), the cached sessions
 * stand in for it.
 */
export function mergeSummaries(
  state: SyncState,
  kind: SessionListKind,
  listed: SessionSummary[] | undefined
) {
  const merged = new Map(listed?.map((summary) => [summary.id, summary]));
  for (const session of listLocalSessions(state)) {
    const isMine = [
      session.hostId,
      ...session.coHostIds,
      ...session.players.map((it) => it.profileId)
    ].includes(state.profileId);
    const hasNews = state.outbox.some((command) => command.sessionId === session.id);
    if (isMine && (hasNews || session.version >= (merged.get(session.id)?.version ?? 0))) {
      merged.set(session.id, toSessionSummary(session));
    }
  }
  return [...merged.values()]
    .filter((summary) => LISTED_STATUSES[kind].includes(summary.status))
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
