import type { ScoreEntry } from "@pickleball/shared";
import { and, eq, getTableColumns, inArray } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import type { CommandLog } from "../domain/entries.ts";
import { listLogWrites, sendEach } from "./rowWrites.ts";
import { scoreEntries, sessionCommands } from "./tables.ts";

const { arrival, sessionId: entrySessionId, ...entryColumns } = getTableColumns(scoreEntries);

export function createSessionLogStore(db: Db) {
  return {
    async findAccepted(sessionId: string, ids: string[]) {
      const rows = await db
        .select({ id: sessionCommands.id })
        .from(sessionCommands)
        .where(and(eq(sessionCommands.sessionId, sessionId), inArray(sessionCommands.id, ids)));
      return new Set(rows.map(({ id }) => id));
    },
    add: (sessionId: string, log: CommandLog) => sendEach(db, listLogWrites([{ sessionId, log }])),
    listForGame: (sessionId: string, gameId: string): Promise<ScoreEntry[]> =>
      db
        .select({ ...entryColumns, enteredByName: profiles.displayName })
        .from(scoreEntries)
        .leftJoin(profiles, eq(profiles.id, scoreEntries.enteredBy))
        .where(and(eq(entrySessionId, sessionId), eq(scoreEntries.gameId, gameId)))
        .orderBy(scoreEntries.enteredAt, arrival),
    listEnteredBy: (profileId: string) =>
      db
        .select({ ...entryColumns, sessionId: entrySessionId })
        .from(scoreEntries)
        .where(eq(scoreEntries.enteredBy, profileId))
        .orderBy(arrival)
  };
}
