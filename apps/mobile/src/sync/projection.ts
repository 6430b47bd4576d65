import { applyCommand, createSession, Refusal, type OutboxCommand, type Session } from "@pickleball/shared";

import type { SyncState } from "./syncState";

// Each command remembers its last step, so a new tap costs one command however long the outbox is.
const steps = new WeakMap<OutboxCommand, { from: Session | undefined; to: Session | undefined }>();

function layOver(session: Session | undefined, command: OutboxCommand, actorId: string) {
  const context = { actorId, now: command.at, queued: true };
  try {
    if (command.type !== "create") return session && applyCommand(session, command, context);
    return session ?? createSession({ ...command.session, id: command.sessionId }, context);
  } catch (error) {
    // The server has moved on. It has the last word, and its refusal is what the person is shown.
    if (error instanceof Refusal) return session;
    throw error;
  }
}

/** The server's last state with the queued commands laid over it. The same inputs give the same object. */
export function projectSession({ confirmed, outbox, profileId }: SyncState, sessionId: string) {
  let session = confirmed[sessionId];
  for (const command of outbox) {
    if (command.sessionId !== sessionId || !profileId) continue;
    let step = steps.get(command);
    if (!step || step.from !== session) {
      steps.set(command, (step = { from: session, to: layOver(session, command, profileId) }));
    }
    session = step.to;
  }
  return session;
}

export function listLocalSessions(state: SyncState): Session[] {
  const ids = new Set([...Object.keys(state.confirmed), ...state.outbox.map((command) => command.sessionId)]);
  return [...ids].flatMap((id) => projectSession(state, id) ?? []);
}
