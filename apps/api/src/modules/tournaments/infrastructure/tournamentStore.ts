import type { Tournament } from "@pickleball/shared";
import { and, desc, eq, getTableColumns, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { sessionMembers, sessions } from "../../sessions/infrastructure/tables.ts";
import { tournaments } from "./tables.ts";

interface Selection {
  id?: string;
  after?: [startsAt: string, id: string];
  limit?: number;
}

export function createTournamentStore(db: Db) {
  return {
    async insert(row: typeof tournaments.$inferInsert) {
      await db.insert(tournaments).values(row).onConflictDoNothing();
    },
    /** Those that the person hosts or plays in, latest first; with an id, only that one. */
    async listFor(profileId: string, { id, after, limit }: Selection = {}): Promise<Tournament[]> {
      const query = db
        .select({ ...getTableColumns(tournaments), status: sessions.status })
        .from(tournaments)
        .innerJoin(sessions, eq(sessions.id, tournaments.id))
        .innerJoin(sessionMembers, eq(sessionMembers.sessionId, tournaments.id))
        .where(
          and(
            eq(sessionMembers.profileId, profileId),
            id ? eq(tournaments.id, id) : undefined,
            after && sql`(${tournaments.startsAt}, ${tournaments.id}) < (${after[0]}, ${after[1]})`
          )
        )
        .orderBy(desc(tournaments.startsAt), desc(tournaments.id));
      const rows = await (limit ? query.limit(limit) : query);
      return rows.map(({ status, ...row }) => ({
        ...row,
        sessionId: row.id,
        status: status === "draft" || status === "live" ? "published" : status
      }));
    }
  };
}
