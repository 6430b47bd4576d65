import type { Session } from "@pickleball/shared";

/** In players and games, each about a kilobyte: a few thousand usual nights, or 150 of the largest. */
const MOST_REMEMBERED = 120_000;
const states = new Map<string, { stamp: string; session: Session; size: number }>();
let totalSize = 0;

/** Spares a busy session's rounds from being read for each rally. The row's stamp says if it is still true. */
export const recallState = (id: string) => states.get(id);

function forget(id: string) {
  totalSize -= states.get(id)?.size ?? 0;
  states.delete(id);
}

export function rememberState(session: Session, stamp: string) {
  const { players, rounds, asideRounds, courts } = session;
  const size = 1 + players.length + (rounds.length + asideRounds.length) * (courts + 1);
  forget(session.id);
  states.set(session.id, { stamp, session, size });
  totalSize += size;
  for (const oldestId of states.keys()) {
    if (totalSize <= MOST_REMEMBERED) break;
    forget(oldestId);
  }
}
