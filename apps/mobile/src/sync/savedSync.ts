import type { Session } from "@pickleball/shared";

import { EMPTY_SYNC, type SavedSync } from "./syncState";

/** The part of AsyncStorage that is used. */
export interface SyncStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

/** A new format gets a new number, and must read the outbox of the old one. */
const prefixOf = (profileId: string) => `sync:v1:${profileId}:`;
const queueKey = (profileId: string) => `${prefixOf(profileId)}queue`;
const sessionKey = (profileId: string, id: string) => `${prefixOf(profileId)}session:${id}`;

async function listKeys(storage: SyncStorage, profileId: string) {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefixOf(profileId)));
}

/** A cached session can be fetched again, so one that can't be read must not keep the outbox from loading. */
async function readSession(storage: SyncStorage, key: string): Promise<Session[]> {
  try {
    const [row] = await storage.multiGet([key]);
    return row?.[1] ? [JSON.parse(row[1])] : [];
  } catch {
    return [];
  }
}

export async function loadSync(storage: SyncStorage, profileId: string): Promise<SavedSync> {
  const [row] = await storage.multiGet([queueKey(profileId)]);
  if (!row?.[1]) return EMPTY_SYNC;
  const { sessionIds, ...queue }: Omit<SavedSync, "confirmed"> & { sessionIds: string[] } = JSON.parse(
    row[1]
  );
  const sessions = await Promise.all(sessionIds.map((id) => readSession(storage, sessionKey(profileId, id))));
  return { ...queue, confirmed: Object.fromEntries(sessions.flat().map((session) => [session.id, session])) };
}

/** One write holds the outbox and the sessions that changed, so a command is never missing from both. */
export async function saveSync(storage: SyncStorage, profileId: string, before: SavedSync, after: SavedSync) {
  const { outbox, refused, clockOffsetMs, confirmed } = after;
  const queue = JSON.stringify({ outbox, refused, clockOffsetMs, sessionIds: Object.keys(confirmed) });
  const sessions = Object.values(confirmed)
    .filter((session) => session !== before.confirmed[session.id])
    .map((session): [string, string] => [sessionKey(profileId, session.id), JSON.stringify(session)]);
  const droppedIds = Object.keys(before.confirmed).filter((id) => !confirmed[id]);
  if (droppedIds.length > 0) await storage.multiRemove(droppedIds.map((id) => sessionKey(profileId, id)));
  await storage.multiSet([...sessions, [queueKey(profileId), queue]]);
}

export async function eraseSync(storage: SyncStorage, profileId: string) {
  await storage.multiRemove(await listKeys(storage, profileId));
}
