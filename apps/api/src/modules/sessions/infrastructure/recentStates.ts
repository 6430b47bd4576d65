import type { Session } from "@pickleball/shared";

const MAX_REMEMBERED = 500;
const states = new Map<string, { stamp: string; session: Session }>();

/** Spares a busy session's rounds from being read for each rally. The row's stamp says if it is still true. */
export function recallState(id: string, stamp: string) {
  const state = states.get(id);
  return state?.stamp === stamp ? state.session : undefined;
}

export function rememberState(session: Session, stamp: string) {
  states.delete(session.id);
  states.set(session.id, { stamp, session });
  const [oldestId] = states.keys();
  if (oldestId && states.size > MAX_REMEMBERED) states.delete(oldestId);
}
