import {
  outboxCommandSchema,
  Refusal,
  type OutboxCommand,
  type SyncReply,
  type SyncRequest
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { maySeeSession, noSuchSession } from "./access.ts";
import { settleSession } from "./autoAdvance.ts";
import { hostSession } from "./hostSession.ts";
import { runQueue } from "./runCommands.ts";
import { runRally } from "./runRally.ts";
import type { Saved } from "./saveSession.ts";

type Refusals = Map<string, Refusal>;

function groupBySession(sent: SyncRequest["commands"], refusals: Refusals) {
  const queues = new Map<string, OutboxCommand[]>();
  for (const item of sent) {
    const { data: command, error } = outboxCommandSchema.safeParse(item);
    if (command) queues.set(command.sessionId, [...(queues.get(command.sessionId) ?? []), command]);
    else refusals.set(item.id, new Refusal("invalid", error.issues[0]?.message ?? "That can't be read"));
  }
  return queues;
}

async function runOutboxQueue(
  deps: Deps,
  actorId: string,
  id: string,
  queue: OutboxCommand[],
  refusals: Refusals
) {
  for (const command of queue.filter((it) => it.type === "create")) {
    await hostSession(deps, actorId, { ...command.session, id }).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      refusals.set(command.id, error);
    });
  }
  const commands = queue.filter((it) => it.type !== "create");
  const rallied = commands[0] && commands.length === 1 && (await runRally(deps, actorId, commands[0]));
  if (rallied) return rallied;
  const ran = await runQueue(deps, { sessionId: id, actorId, commands, queued: true });
  for (const command of commands) {
    const refusal = ran ? ran.refusals.get(command.id) : noSuchSession();
    if (refusal) refusals.set(command.id, refusal);
  }
  return ran?.saved;
}

async function catchUp(deps: Deps, viewerId: string, have: SyncRequest["have"], made: Map<string, Saved>) {
  const news: Pick<SyncReply, "deltas" | "sessions" | "missingIds"> = {
    deltas: [],
    sessions: [],
    missingIds: []
  };
  const versions = new Map(have.map(({ id, version }) => [id, version]));
  const found = await deps.stores.sessions.findMany([...versions.keys()].filter((id) => !made.has(id)));
  for (const [id, version] of versions) {
    const session = made.get(id)?.session ?? found.find((it) => it.id === id);
    if (!session || !(await maySeeSession(deps, session, viewerId))) {
      news.missingIds.push(id);
      continue;
    }
    const deltas = made.get(id)?.deltas.filter((delta) => delta.version > (version ?? 0)) ?? [];
    if (version && version + deltas.length === session.version) news.deltas.push(...deltas);
    else news.sessions.push(session);
  }
  return news;
}

export async function syncOutbox(deps: Deps, viewerId: string, request: SyncRequest): Promise<SyncReply> {
  const refusals: Refusals = new Map();
  const made = new Map<string, Saved>();
  for (const [id, queue] of groupBySession(request.commands, refusals)) {
    const saved = await runOutboxQueue(deps, viewerId, id, queue, refusals);
    if (!saved) continue;
    const { session, deltas } = await settleSession(deps, saved.session);
    made.set(id, { session, deltas: [...saved.deltas, ...deltas] });
  }
  const outcomes = request.commands.map(({ id }) => {
    const refusal = refusals.get(id);
    return { id, refusal: refusal ? { code: refusal.code, message: refusal.message } : null };
  });
  const news = await catchUp(deps, viewerId, request.have, made);
  return { outcomes, ...news, serverTime: deps.now().toISOString() };
}
