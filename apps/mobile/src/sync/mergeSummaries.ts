import { toSessionSummary, type SessionSummary } from "@pickleball/shared";

import { listLocalSessions } from "./projection";
import type { SyncState } from "./syncState";

export type SessionListKind = "active" | "past";

const kindOf = ({ status }: SessionSummary) => (status === "draft" || status === "live" ? "active" : "past");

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
    .filter((summary) => kindOf(summary) === kind)
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt));
}
