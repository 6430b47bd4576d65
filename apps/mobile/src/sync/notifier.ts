import type { Notice } from "@pickleball/shared";

/** Push sits behind this, so that a vendor's version can take the local one's place. */
interface Notifier {
  /** Asks for leave to notify, if that has not been answered yet. */
  register(): Promise<void>;
  /** Gives the way to stop listening. */
  onReceive(listener: (notice: Notice) => void): () => void;
}

interface LocalNotifierDeps {
  listUnseen(): Promise<Notice[]>;
  markSeen(ids: string[]): Promise<unknown>;
  askPermission(): Promise<void>;
  raise(notice: Notice): Promise<void>;
  nowMs(): number;
}

/** By then the game has been played without them. */
const COURT_CALL_LIFE_MS = 30 * 60_000;

/** Raises on-device notifications from what the socket brings, and from what arrived while the phone was away. */
export function createLocalNotifier(deps: LocalNotifierDeps) {
  const listeners = new Set<(notice: Notice) => void>();
  const deliveredIds = new Set<string>();

  function isOutdated(notice: Notice, later: Notice[]) {
    if (notice.kind !== "next_court") return false;
    const isReplaced = later.some((it) => it.kind === notice.kind && it.sessionId === notice.sessionId);
    return isReplaced || deps.nowMs() - Date.parse(notice.createdAt) > COURT_CALL_LIFE_MS;
  }

  /** If marking them seen fails they are listed again at the next connection, and marked then. */
  async function deliver(notices: Notice[]) {
    const fresh = notices.filter(
      (it, index) => !deliveredIds.has(it.id) && !isOutdated(it, notices.slice(index + 1))
    );
    for (const notice of fresh) {
      deliveredIds.add(notice.id);
      for (const listener of listeners) listener(notice);
    }
    await Promise.allSettled(fresh.map(deps.raise));
    if (notices.length > 0) await deps.markSeen(notices.map((notice) => notice.id)).catch(() => {});
  }

  const notifier: Notifier = {
    register: deps.askPermission,
    onReceive(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    }
  };
  return { ...notifier, deliver, catchUp: () => deps.listUnseen().then(deliver, () => {}) };
}
