import type { OutboxCommand } from "@pickleball/shared";

import { loadQueue, loadSessions, type SyncStorage } from "./savedSync";
import { withClockOffset, withConfirmed, withQueued, type SavedSync, type SyncState } from "./syncState";

type Entries = Pick<SavedSync, "outbox" | "refused">;

function withCommands(state: SyncState, commands: OutboxCommand[]) {
  if (commands.length === 0) return state;
  const inOrder = [...state.outbox, ...commands].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return inOrder.reduce(withQueued, { ...state, outbox: [] });
}

/**
 * A browser's tabs store one outbox. Each adopts the entries that it hasn't met, and drops an entry only on the
 * server's word. Two tabs may therefore send the same command, which the server runs once.
 */
export function followOtherTabs(storage: SyncStorage, profileId: string, loaded: Entries) {
  const metIds = new Set<string>();
  const isNew = (command: OutboxCommand) => !metIds.has(command.id);

  function note({ outbox, refused }: Entries) {
    for (const { id } of [...outbox, ...refused.map((entry) => entry.command)]) metIds.add(id);
  }

  async function read() {
    const stored = await loadQueue(storage, profileId);
    if (!stored) return null;
    const outbox = stored.outbox.filter(isNew);
    const refused = stored.refused.filter((entry) => isNew(entry.command));
    const sessions = await loadSessions(
      storage,
      profileId,
      outbox.map((command) => command.sessionId)
    );
    note(stored);
    const storedIds = new Set(stored.outbox.map((command) => command.id));
    return {
      holdsAll: (commands: OutboxCommand[]) => commands.every((command) => storedIds.has(command.id)),
      addTo(state: SyncState): SyncState {
        if (outbox.length + refused.length === 0) return state;
        // Times from a clock that one of the tabs has not checked yet are corrected before they are compared.
        const offset = state.clockOffsetMs ?? stored.clockOffsetMs;
        const corrected = (it: SyncState) => (offset === null ? it : withClockOffset(it, offset));
        const theirs = corrected({ ...state, outbox, clockOffsetMs: stored.clockOffsetMs });
        const merged = withCommands(corrected(state), theirs.outbox);
        return sessions
          .filter(({ id, version }) => version > (state.confirmed[id]?.version ?? -1))
          .reduce(withConfirmed, { ...merged, refused: [...state.refused, ...refused] });
      }
    };
  }

  note(loaded);
  return { note, read };
}
