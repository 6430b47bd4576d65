import { eraseSync, loadSync, saveSync, type SyncStorage } from "./savedSync";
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
  store.dispatch(syncChanged(state));

  function show(next: SyncState) {
    state = next;
    if (isOpen) store.dispatch(syncChanged(state));
  }

  async function write() {
    const latest = state;
    if (SAVED_FIELDS.every((field) => latest[field] === saved[field])) return;
    try {
      await saveSync(storage, profileId, saved, latest);
      saved = latest;
    } catch {
      // The next change tries again, and the banner says so meanwhile.
    }
    if (state.isUnsaved !== (saved !== latest)) show({ ...state, isUnsaved: saved !== latest });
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
    /** Storage is kept unless `erase` is set, so an expired token loses nothing. */
    async close({ erase = false } = {}) {
      if (isOpen) store.dispatch(syncChanged(EMPTY_SYNC));
      isOpen = false;
      await save();
      if (erase) await eraseSync(storage, profileId);
    }
  };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;
