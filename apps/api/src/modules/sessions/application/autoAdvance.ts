import { dueIntent, Refusal, SERVER_ACTOR, type Session } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { runSessionCommand } from "./runCommands.ts";
import type { Saved } from "./saveSession.ts";

const SWEEP_MS = 500;
/** The sweep leaves these alone, or a busy server would search for each round twice. */
const settlingIds = new Set<string>();

/** Does what auto-advance or a limit calls for. An advance names its round, so a race still draws once. */
export async function settleSession(deps: Deps, session: Session): Promise<Saved> {
  const intent = dueIntent(session, deps.now().toISOString());
  if (!intent) return { session, deltas: [] };
  settlingIds.add(session.id);
  try {
    return await runSessionCommand(deps, session.id, SERVER_ACTOR, intent);
  } catch (error) {
    // Somebody changed the session first.
    if (!(error instanceof Refusal)) throw error;
    return { session, deltas: [] };
  } finally {
    settlingIds.delete(session.id);
  }
}

async function settleDueSessions(deps: Deps) {
  const due = await deps.stores.sessions.listDue(deps.now().toISOString());
  for (const { id, version } of due) {
    const session = await deps.stores.sessions.find(id);
    if (settlingIds.has(id)) continue;
    try {
      if (session) await settleSession(deps, session);
      await deps.stores.sessions.clearDue(id, version);
    } catch (error) {
      // It stays due, or a moment without the database would leave the courts waiting for good.
      deps.reportFault(error);
    }
  }
}

/** Catches what no request did: a time limit running out, or a server that stopped before it drew. */
export async function watchDueSessions(deps: Deps) {
  let sweep: Promise<unknown> | null = null;
  const timer = setInterval(() => {
    sweep ??= settleDueSessions(deps)
      .catch(deps.reportFault)
      .finally(() => (sweep = null));
  }, SWEEP_MS);
  return async () => {
    clearInterval(timer);
    await sweep;
  };
}
