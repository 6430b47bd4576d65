import { followOtherTabs } from "./otherTabs";
import { eraseSync, loadSync, queueKey, saveSync, type SyncStorage } from "./savedSync";
import { syncChanged, type SyncStore } from "./syncSlice";
import { EMPTY_SYNC, type SavedSync, type SyncState } from "./syncState";

const SAVED_FIELDS = ["outbox", "refused", "confirmed", "clockOffsetMs"] as const;
/** Other courts' rallies arrive many times a second, and losing them costs only a catch-up. */
const CACHE_WRITE_DELAY_MS = 2000;

/** One person's sync state: read from storage, kept in the store, and written back after each change. */
export async function openLedger(store: SyncStore, storage: SyncStorage, profileId: string) {
  let saved: SavedSync = await loadSync(storage, profileId);
  let state: SyncState = { ...EMPTY_SYNC, ...saved, profileId };
  let writing = Promise.resolve();
  let isOpen = true;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let onAdopted = () => {};
  const otherTabs = storage.watch && followOtherTabs(storage, profileId, saved);
  const stopWatching = storage.watch?.(queueKey(profileId), save);
  store.dispatch(syncChanged(state));

  function show(next: SyncState) {
    state = next;
    if (isOpen) store.dispatch(syncChanged(state));
  }

  /** Takes in what other tabs have queued, so that a write keeps it. */
  async function adopt() {
    const news = await otherTabs?.read();
    if (!news) return;
    const before = state;
    show(news.addTo(state));
    if (state.outbox !== before.outbox) onAdopted();
    // Two tabs that write in the same instant miss each other's entries. Each then writes its own again.
    if (!news.holdsAll(state.outbox)) saved = { ...saved, outbox: [] };
  }

  async function write() {
    let isUnsaved = false;
    try {
      if (otherTabs) await adopt();
      const latest = state;
      if (SAVED_FIELDS.some((field) => latest[field] !== saved[field])) {
        otherTabs?.note(latest);
        await saveSync(storage, profileId, saved, latest);
      }
      saved = latest;
    } catch {
      // The next change tries again, and the banner says so meanwhile.
      isUnsaved = true;
    }
    if (state.isUnsaved !== isUnsaved) show({ ...state, isUnsaved });
  }

  function save() {
    clearTimeout(timer);
    timer = undefined;
    return (writing = writing.then(write));
  }

  return {
    profileId,
    read: () => state,
    isOpen: () => isOpen,
    update(change: (state: SyncState) => SyncState) {
      const next = isOpen ? change(state) : state;
      if (next === state) return;
      const isUrgent = next.outbox !== state.outbox || next.refused !== state.refused;
      show(next);
      if (isUrgent) void save();
      else timer ??= setTimeout(save, CACHE_WRITE_DELAY_MS);
    },
    save,
    /** For sending another tab's entries, since that tab may close first. */
    whenAdopted: (listener: () => void) => void (onAdopted = listener),
    /** Storage is kept unless `erase` is set, so an expired token loses nothing. */
    async close({ erase = false } = {}) {
      if (isOpen) store.dispatch(syncChanged(EMPTY_SYNC));
      isOpen = false;
      stopWatching?.();
      await save();
      if (erase) await eraseSync(storage, profileId);
    }
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
