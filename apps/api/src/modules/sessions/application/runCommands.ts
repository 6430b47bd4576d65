import { randomUUID } from "node:crypto";
import { setImmediate as letOthersRun } from "node:timers/promises";
import {
  applyCommand,
  attachDraw,
  isDrawCommand,
  profileIdsIn,
  Refusal,
  type Session,
  type SessionCommand,
  type SessionIntent
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { emptyLog, listEntries } from "../domain/entries.ts";
import { noSuchSession, readSession } from "./access.ts";
import { holdActor, type Actor } from "./holdActor.ts";
import { addStep, saveSteps, type Saved } from "./saveSession.ts";

const pause = () => letOthersRun();

/** Runs commands in order on a session that `tx` has locked. One that is refused stops nothing after it. */
export async function runLocked(tx: Deps, before: Session, actor: Actor, commands: SessionCommand[]) {
  const context = { ...actor, now: tx.now().toISOString() };
  const sentIds = commands.map(({ id }) => id);
  const doneIds = await tx.stores.sessionLog.findAccepted(before.id, sentIds);
  const log = emptyLog();
  const refusals = new Map<string, Refusal>();
  let saved: Saved = { session: before, deltas: [] };
  for (const sent of commands) {
    if (doneIds.has(sent.id)) continue;
    doneIds.add(sent.id);
    try {
      const command = await attachDraw(saved.session, sent, context, pause);
      const next = applyCommand(saved.session, command, context);
      log.entries.push(...listEntries(saved.session, command, context));
      log.commandIds.push(command.id);
      saved = addStep(saved, next, [command.id]);
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.set(sent.id, error);
    }
  }
  await saveSteps(tx, before, saved, log);
  return { ...saved, refusals };
}

/** Draws before the lock is taken, so that other requests carry on meanwhile. */
async function drawAhead(deps: Deps, actorId: string, command: SessionCommand) {
  if (!isDrawCommand(command)) return undefined;
  const session = await readSession(deps, command.sessionId, actorId);
  const context = { actorId, now: deps.now().toISOString() };
  return { version: session.version, command: await attachDraw(session, command, context, pause) };
}

/**
 * Runs one command as a person or as SERVER_ACTOR, or throws its Refusal. Given a transaction, it joins it.
 */
export async function runSessionCommand(
  deps: Deps,
  sessionId: string,
  actorId: string,
  intent: SessionIntent & { id?: string; at?: string }
): Promise<Saved> {
  const { id = randomUUID(), at = deps.now().toISOString() } = intent;
  const command = { ...intent, id, at, sessionId };
  const drawn = await drawAhead(deps, actorId, command);
  return deps.transaction(async (tx) => {
    const actor = await holdActor(tx, actorId, profileIdsIn(command));
    const before = await tx.stores.sessions.lock(sessionId);
    if (!before) throw noSuchSession();
    const current = drawn?.version === before.version ? drawn.command : command;
    const { refusals, ...saved } = await runLocked(tx, before, actor, [current]);
    const refusal = refusals.get(id);
    if (refusal) throw refusal;
    return saved;
  });
}
