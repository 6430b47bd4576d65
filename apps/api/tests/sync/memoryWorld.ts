import { randomUUID } from "node:crypto";
import {
  applyCommand,
  createSession,
  diffSessions,
  dueIntent,
  noticesFor,
  outboxCommandSchema,
  Refusal,
  SERVER_ACTOR
} from "@pickleball/shared";

/** POST /sync as docs/sync.md describes it, on the real engine, with one session in memory. */
export function createMemoryWorld() {
  const acceptedIds = new Set();
  const notices = [];
  let clock = Date.UTC(2027, 0, 1);
  let session = null;

  function run(command, context, deltas) {
    const next =
      command.type === "create"
        ? createSession({ ...command.session, id: command.sessionId }, context)
        : applyCommand(session, command, context);
    acceptedIds.add(command.id);
    if (next === session) return;
    const version = next.version + 1;
    const change = diffSessions(session, next);
    deltas.push({ type: "standings", sessionId: next.id, version, commandIds: [command.id], change });
    if (session) notices.push(...noticesFor(session, next));
    session = { ...next, version };
  }

  async function sync(person, { commands, have: [held] }) {
    const now = new Date((clock += 2)).toISOString();
    const deltas = [];
    const outcomes = commands.map((command) => {
      try {
        const context = { actorId: person.id, now, queued: true };
        if (!acceptedIds.has(command.id)) run(outboxCommandSchema.parse(command), context, deltas);
        return { id: command.id, refusal: null };
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
        return { id: command.id, refusal: { code: error.code, message: error.message } };
      }
    });
    const due = commands.length > 0 && dueIntent(session, now);
    if (due)
      run(
        { ...due, id: randomUUID(), sessionId: session.id, at: now },
        { actorId: SERVER_ACTOR, now },
        deltas
      );

    const reply = { outcomes, deltas: [], sessions: [], missingIds: [], serverTime: now };
    if (held && !session) reply.missingIds.push(held.id);
    else if (held?.version && deltas[0]?.version === held.version + 1) reply.deltas = deltas;
    else if (held && held.version !== session.version) reply.sessions.push(session);
    return { reply, deltas };
  }

  return {
    people: [1, 2, 3, 4].map(() => ({ id: randomUUID() })),
    now: () => clock,
    pass: (ms) => void (clock += ms),
    listNotices: async (person) => notices.filter((notice) => notice.profileId === person.id),
    sync
  };
}
