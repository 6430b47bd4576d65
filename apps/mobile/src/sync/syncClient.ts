import {
  applyCommand,
  attachDraw,
  createSession,
  dueIntent,
  findGame,
  isDrawCommand,
  isSessionHost,
  outboxCommandSchema,
  Refusal,
  type NewSession,
  type OutboxCommand,
  type Session,
  type SessionCommand,
  type SessionDelta,
  type SessionIntent
} from "@pickleball/shared";

import { createCourier, type CourierDeps } from "./courier";
import type { Ledger } from "./ledger";
import { projectSession } from "./projection";
import { withDelta, withQueued } from "./syncState";

interface SyncDeps extends CourierDeps {
  /** Ids that sort by the time given, so that one phone's entries keep their order in a tie. */
  newId(msecs: number): string;
  /** Awaited between slices of a draw, to let the screen breathe. */
  pause(): Promise<unknown> | void;
}

/** Says what the sender had in view, so that the entry lands on that line-up and settles only those finals. */
function withView(session: Session, intent: SessionIntent): SessionIntent {
  if (intent.type !== "score" && intent.type !== "forfeit" && intent.type !== "voidGame") return intent;
  const game = findGame(session, intent.gameId)?.game;
  if (!game) return intent;
  const seen = [game.entryId ?? [], game.otherFinals.map((final) => final.id)].flat();
  return { lineup: { sideA: game.sideA, sideB: game.sideB }, seen, ...intent };
}

/** What the screens do to sessions. Everything here works with no signal. */
export function createSyncClient(ledger: Ledger, deps: SyncDeps) {
  const courier = createCourier(ledger, deps);
  const actorId = ledger.profileId;
  const nowMs = () => deps.deviceNow() + (ledger.read().clockOffsetMs ?? 0);
  const find = (sessionId: string) => projectSession(ledger.read(), sessionId);

  function mustFind(sessionId: string) {
    const session = ledger.isOpen() ? find(sessionId) : undefined;
    if (!session) throw new Refusal("not_found", "That session is not on this phone");
    return session;
  }

  /** Its time is after this phone's last command and after what it corrects, whatever the clock says. */
  function stamp(sessionId: string, body: object, corrected?: string | null): OutboxCommand {
    const earlier = [ledger.read().outbox.at(-1)?.at, corrected].map((at) => (at ? Date.parse(at) + 1 : 0));
    const msecs = Math.max(nowMs(), ...earlier);
    const envelope = { id: deps.newId(msecs), sessionId, at: new Date(msecs).toISOString() };
    const { data, error } = outboxCommandSchema.safeParse({ ...body, ...envelope });
    if (!data) throw new Refusal("malformed", error.issues[0]?.message ?? "That can't be saved");
    return data;
  }

  function enqueue(command: OutboxCommand) {
    ledger.update((state) => withQueued(state, command));
    void courier.flush();
    return mustFind(command.sessionId);
  }

  async function withDraw(command: SessionCommand) {
    const { sessionId } = command;
    ledger.update((state) => ({ ...state, drawingIds: [...state.drawingIds, sessionId] }));
    try {
      for (;;) {
        const session = mustFind(sessionId);
        const drawn = await attachDraw(session, command, { actorId, now: command.at }, deps.pause);
        // Someone may have arrived or left while it was drawing.
        if (JSON.stringify(mustFind(sessionId).players) === JSON.stringify(session.players)) return drawn;
      }
    } finally {
      ledger.update((state) => ({ ...state, drawingIds: state.drawingIds.filter((id) => id !== sessionId) }));
    }
  }

  /**
   * Shows at once, unless it has a round to draw first. Rejects with the engine's Refusal. `onTaken` runs in the
   * same turn as the change, so that a sheet that it closes is not drawn once more first.
   */
  async function send(sessionId: string, intent: SessionIntent, onTaken?: () => void): Promise<Session> {
    const seen = mustFind(sessionId);
    const corrected = "gameId" in intent ? findGame(seen, intent.gameId)?.game.enteredAt : null;
    const stamped = stamp(sessionId, withView(seen, intent), corrected) as SessionCommand;
    const command = isDrawCommand(stamped) ? await withDraw(stamped) : stamped;
    const session = mustFind(sessionId);
    const isChange = applyCommand(session, command, { actorId, now: command.at }) !== session;
    const next = isChange ? enqueue(command) : session;
    onTaken?.();
    return next;
  }

  function findDue(session: Session) {
    return isSessionHost(session, actorId) ? dueIntent(session, new Date(nowMs()).toISOString()) : null;
  }

  return {
    ...courier,
    profileId: actorId,
    send,
    find,
    findDue,
    nowMs,
    /** Makes a draft on this phone. Throws the engine's Refusal. */
    create({ id, ...session }: NewSession): Session {
      const command = stamp(id, { type: "create", session });
      if (command.type === "create") createSession({ ...command.session, id }, { actorId, now: command.at });
      return find(id) ?? enqueue(command);
    },
    /** Does what auto-advance or a limit calls for, for when the server isn't there to. */
    async runDue(sessionId: string) {
      const intent = findDue(mustFind(sessionId));
      if (intent && !ledger.read().drawingIds.includes(sessionId)) await send(sessionId, intent);
    },
    receive(delta: SessionDelta) {
      ledger.update((state) => withDelta(state, delta));
      const held = ledger.read().confirmed[delta.sessionId]?.version ?? -1;
      if (held < delta.version) void courier.catchUp([delta.sessionId]);
    },
    /** After a reconnection: also how cached sessions learn that someone has deleted their account. */
    catchUpAll: () => courier.catchUp(Object.keys(ledger.read().confirmed)),
    dismissRefused(commandIds: string[]) {
      ledger.update((state) => ({
        ...state,
        refused: state.refused.filter((entry) => !commandIds.includes(entry.command.id))
      }));
    }
  };
}
