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
import { noSuchSession } from "./access.ts";
import { holdActor, type Actor } from "./holdActor.ts";
import { addStep, saveSteps, type Saved } from "./saveSession.ts";

interface Queue extends Pick<Actor, "actorId" | "queued"> {
  sessionId: string;
  commands: SessionCommand[];
}

const pause = () => letOthersRun();

async function identify(deps: Deps, { actorId, queued, commands }: Queue): Promise<Actor> {
  return { ...(await holdActor(deps, actorId, commands.flatMap(profileIdsIn))), queued };
}

/** Works commands out in order, and saves nothing. One that is refused stops nothing after it. */
async function workOut(deps: Deps, before: Session, actor: Actor, commands: SessionCommand[]) {
  const context = { ...actor, now: deps.now().toISOString() };
  const sentIds = commands.map(({ id }) => id);
  const doneIds = await deps.stores.sessionLog.findAccepted(before.id, sentIds);
  const [log, drawn] = [emptyLog(), [...commands]];
  const refusals = new Map<string, Refusal>();
  let saved: Saved = { session: before, deltas: [] };
  for (const [index, sent] of commands.entries()) {
    if (doneIds.has(sent.id)) continue;
    doneIds.add(sent.id);
    try {
      const command = await attachDraw(saved.session, sent, context, pause);
      const next = applyCommand(saved.session, command, context);
      log.entries.push(...listEntries(saved.session, command, context));
      log.commandIds.push(command.id);
      saved = addStep(saved, next, [command.id]);
      drawn[index] = command;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      refusals.set(sent.id, error);
    }
  }
  return { saved, log, refusals, drawn };
}

/** Draws before the transaction begins: on the embedded database, every other request would wait for it. */
async function drawAhead(deps: Deps, queue: Queue) {
  const lacksDraw = queue.commands.some((command) => isDrawCommand(command) && !command.draw);
  const session = lacksDraw && (await deps.stores.sessions.find(queue.sessionId));
  if (!session) return undefined;
  const { drawn } = await workOut(deps, session, await identify(deps, queue), queue.commands);
  return { version: session.version, commands: drawn };
}

/** One transaction for the whole queue, so that auto-advance never comes between two commands. */
export async function runQueue(deps: Deps, queue: Queue) {
  const ahead = await drawAhead(deps, queue);
  return deps.transaction(async (tx) => {
    const actor = await identify(tx, queue);
    const before = await tx.stores.sessions.lock(queue.sessionId);
    if (!before) return undefined;
    const { commands } = ahead?.version === before.version ? ahead : queue;
    const { saved, log, refusals } = await workOut(tx, before, actor, commands);
    if (saved.deltas.length > 0) await saveSteps(tx, [{ ...saved, before, log }]);
    else await tx.stores.sessionLog.add(before.id, log);
    return { saved, refusals };
  });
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
  const ran = await runQueue(deps, { sessionId, actorId, commands: [{ ...intent, id, at, sessionId }] });
  const refusal = ran?.refusals.get(id);
  if (!ran || refusal) throw refusal ?? noSuchSession();
  return ran.saved;
}
