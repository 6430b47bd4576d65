import type { Session } from "@pickleball/shared";

import { EMPTY_SYNC, type SavedSync } from "./syncState";

/** The part of AsyncStorage that is used. */
export interface SyncStorage {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: [string, string][]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
  /** Only where storage is shared, as by a browser's tabs. Says when another has written the key. */
  watch?(key: string, listener: () => void): () => void;
}

/** A new format gets a new number, and must read the outbox of the old one. */
const prefixOf = (profileId: string) => `sync:v1:${profileId}:`;
export const queueKey = (profileId: string) => `${prefixOf(profileId)}queue`;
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

export async function loadSessions(storage: SyncStorage, profileId: string, ids: string[]) {
  const keys = [...new Set(ids)].map((id) => sessionKey(profileId, id));
  return (await Promise.all(keys.map((key) => readSession(storage, key)))).flat();
}

type SavedQueue = Omit<SavedSync, "confirmed"> & { sessionIds: string[] };

export async function loadQueue(storage: SyncStorage, profileId: string): Promise<SavedQueue | null> {
  const [row] = await storage.multiGet([queueKey(profileId)]);
  return row?.[1] ? JSON.parse(row[1]) : null;
}

export async function loadSync(storage: SyncStorage, profileId: string): Promise<SavedSync> {
  const stored = await loadQueue(storage, profileId);
  if (!stored) return EMPTY_SYNC;
  const { sessionIds, ...queue } = stored;
  // The list gives the order. It lacks a session that only another tab had open.
  const folder = sessionKey(profileId, "");
  const unlistedIds = (await listKeys(storage, profileId))
    .flatMap((key) => (key.startsWith(folder) ? key.slice(folder.length) : []))
    .filter((id) => !sessionIds.includes(id));
  const sessions = await loadSessions(storage, profileId, [...unlistedIds, ...sessionIds]);
  return { ...queue, confirmed: Object.fromEntries(sessions.map((session) => [session.id, session])) };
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
