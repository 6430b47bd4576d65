import type { Session } from "@pickleball/shared";
import { and, eq, inArray, lte } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { personColumns } from "../../accounts/infrastructure/profileStore.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import type { SessionSave } from "../domain/sessionSave.ts";
import { readSessions } from "./readSessions.ts";
import { recallState } from "./recentStates.ts";
import { sessionGames, sessions } from "./tables.ts";
import { insertDraft, writeChanges } from "./writeSession.ts";

const MAX_DUE_AT_ONCE = 100;
const MAX_READ_AT_ONCE = 20;

/** The sessions that it gives are shared between requests: never change one in place. */
export function createSessionStore(db: Db) {
  const selectStamps = (ids: string[]) =>
    db.select({ id: sessions.id, stamp: sessions.stamp }).from(sessions).where(inArray(sessions.id, ids));

  async function load(stamps: { id: string; stamp: string }[]) {
    const known = stamps.map(({ id, stamp }) => {
      const state = recallState(id);
      return state?.stamp === stamp ? state.session : undefined;
    });
    const staleIds = stamps.filter((_, index) => !known[index]).map(({ id }) => id);
    return [...known.flatMap((session) => session ?? []), ...(await readSessions(db, staleIds))];
  }

  /** A long history never sits in memory whole, and other requests run between the batches. */
  async function* loadInBatches(stamps: { id: string; stamp: string }[]) {
    for (let from = 0; from < stamps.length; from += MAX_READ_AT_ONCE) {
      yield await load(stamps.slice(from, from + MAX_READ_AT_ONCE));
    }
  }

  const findMany = async (ids: string[]) => (ids.length > 0 ? load(await selectStamps(ids)) : []);
  // In the order of their ids, so that two transactions can't each hold what the other waits for.
  const lockStamps = (ids: string[]) => selectStamps(ids).orderBy(sessions.id).for("update");

  return {
    /** In no particular order. */
    findMany,
    find: async (id: string) => (await findMany([id])).at(0),
    lock: async (id: string) => (await load(await lockStamps([id]))).at(0),
    findInBatches: async (ids: string[]) => loadInBatches(await selectStamps(ids)),
    lockInBatches: async (ids: string[]) => loadInBatches(await lockStamps(ids)),
    /** Those that exist, which can't then be deleted until the transaction ends. */
    holdPeople: async (ids: string[]) =>
      ids.length > 0
        ? db.select(personColumns).from(profiles).where(inArray(profiles.id, ids)).for("key share")
        : [],
    insertDraft: (draft: Session) => insertDraft(db, draft),
    save: (saves: SessionSave[]) => writeChanges(db, saves),
    async findIdByGame(gameId: string) {
      const rows = await db
        .select({ id: sessionGames.sessionId })
        .from(sessionGames)
        .where(eq(sessionGames.id, gameId));
      return rows[0]?.id;
    },
    listDue: (now: string) =>
      db
        .select({ id: sessions.id, version: sessions.version })
        .from(sessions)
        .where(lte(sessions.dueAt, now))
        .orderBy(sessions.dueAt)
        .limit(MAX_DUE_AT_ONCE),
    /** Does nothing if the session has changed since that version. */
    async clearDue(id: string, version: number) {
      await db
        .update(sessions)
        .set({ dueAt: null })
        .where(and(eq(sessions.id, id), eq(sessions.version, version)));
    },
    async findIdByToken(token: string) {
      const rows = await db
        .select({ id: sessions.id })
        .from(sessions)
        .where(eq(sessions.spectatorToken, token));
      return rows[0]?.id;
    },
    async findToken(id: string) {
      const rows = await db
        .select({ token: sessions.spectatorToken })
        .from(sessions)
        .where(eq(sessions.id, id));
      return rows[0]?.token ?? null;
    },
    async setToken(id: string, spectatorToken: string | null) {
      await db.update(sessions).set({ spectatorToken }).where(eq(sessions.id, id));
    }
  };
}
