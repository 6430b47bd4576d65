import {
  idSchema,
  MAX_SYNC_COMMANDS,
  MAX_SYNC_SESSIONS,
  Refusal,
  type OutboxCommand,
  type SyncReply,
  type SyncRequest
} from "@pickleball/shared";

import type { Ledger } from "./ledger";
import { withClockOffset, withOutcomes, withReply } from "./syncState";

const MAX_BATCH_CHARACTERS = 200_000;
const RETRY_DELAYS_MS = [500, 1000, 1500];
const SLOW_RETRY_MS = 10_000;
/** A slower reply says too little about when the server read its clock. */
const MAX_CLOCK_SAMPLE_MS = 3000;

export interface CourierDeps {
  /** Throws a Refusal if the server turned the request down, and anything else if it wasn't reached. */
  post(request: SyncRequest): Promise<SyncReply>;
  deviceNow(): number;
  /** Runs something later, and gives the way to call it off. */
  later(run: () => void, delayMs: number): () => void;
}

/** The oldest commands, as many as fit one request. */
function takeBatch(outbox: OutboxCommand[], most: number) {
  const sessionIds = new Set<string>();
  let characters = 0;
  const end = outbox.slice(0, most).findIndex((command, index) => {
    characters += JSON.stringify(command).length;
    sessionIds.add(command.sessionId);
    return index > 0 && (characters > MAX_BATCH_CHARACTERS || sessionIds.size > MAX_SYNC_SESSIONS);
  });
  return outbox.slice(0, end < 0 ? most : end);
}

const isHopeless = (error: unknown): error is Refusal =>
  error instanceof Refusal && ["malformed", "too_large", "invalid"].includes(error.kind);

/** Carries the outbox to the server and sessions back, one request at a time. */
export function createCourier(ledger: Ledger, { post, deviceNow, later }: CourierDeps) {
  const staleIds = new Set<string>();
  let running: Promise<void> | null = null;
  let cancelRetry = () => {};
  let failures = 0;
  let batchSize = MAX_SYNC_COMMANDS;

  async function exchange() {
    const { outbox, confirmed, clockOffsetMs } = ledger.read();
    // No entry leaves with a time from a clock that was never checked.
    const commands = clockOffsetMs === null ? [] : takeBatch(outbox, batchSize);
    const ids = [...new Set([...commands.map((it) => it.sessionId), ...staleIds])].slice(
      0,
      MAX_SYNC_SESSIONS
    );
    const request = { commands, have: ids.map((id) => ({ id, version: confirmed[id]?.version ?? null })) };
    for (const id of ids) staleIds.delete(id);
    const sentAt = deviceNow();
    try {
      const reply = await post(request);
      const took = deviceNow() - sentAt;
      const offset = Math.round(Date.parse(reply.serverTime) - sentAt - took / 2);
      const isGoodSample = clockOffsetMs === null || took < MAX_CLOCK_SAMPLE_MS;
      ledger.update((state) => {
        const next = { ...withReply(state, request, reply), isUnreachable: false };
        return isGoodSample ? withClockOffset(next, offset) : next;
      });
      failures = 0;
    } catch (error) {
      for (const id of ids) staleIds.add(id);
      const [first, second] = commands;
      if (!first || !isHopeless(error)) throw error;
      // The request itself was turned down: go one at a time to find the entry at fault.
      batchSize = second ? 1 : MAX_SYNC_COMMANDS;
      const refusal = { code: error.code, message: error.message };
      if (!second) ledger.update((state) => withOutcomes(state, [{ id: first.id, refusal }]));
    }
  }

  const hasWork = () => ledger.isOpen() && ledger.read().outbox.length + staleIds.size > 0;

  async function drain() {
    try {
      do await exchange();
      while (hasWork());
    } catch {
      ledger.update((state) => (state.isUnreachable ? state : { ...state, isUnreachable: true }));
      // Waiting scores are worth asking often for, since nothing else may say that the signal is back.
      const longest = ledger.read().outbox.length > 0 && failures < 600 ? RETRY_DELAYS_MS.at(-1) : undefined;
      cancelRetry = later(flush, RETRY_DELAYS_MS[failures++] ?? longest ?? SLOW_RETRY_MS);
    } finally {
      running = null;
    }
  }

  /** Resolves when everything is sent or the server can't be reached. It never rejects. */
  function flush(): Promise<void> {
    cancelRetry();
    if (!running && (hasWork() || (ledger.isOpen() && ledger.read().clockOffsetMs === null)))
      running = drain();
    return running ?? Promise.resolve();
  }

  return {
    flush,
    catchUp(sessionIds: string[]) {
      // An id from a mistyped link would spoil the whole request, and the entries in it.
      const badIds = sessionIds.filter((id) => idSchema.safeParse(id).data !== id);
      if (badIds.length > 0) ledger.update((it) => ({ ...it, missingIds: [...it.missingIds, ...badIds] }));
      for (const id of sessionIds) if (!badIds.includes(id)) staleIds.add(id);
      return flush();
    }
  };
}
