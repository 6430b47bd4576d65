import type { SessionPlayer, SessionStatus } from "@pickleball/shared";
import { and, desc, eq, inArray, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { scoreEntries, sessionMembers, sessions } from "./tables.ts";

interface ListFilter {
  statuses?: SessionStatus[];
  hostedOnly?: boolean;
  /** The session that the page before ended with. */
  after?: [createdAt: string, id: string];
  limit: number;
  playerLimit: number;
}

export function createSessionListStore(db: Db) {
  const { sessionId, sessionCreatedAt, isHost } = sessionMembers;
  const { head, version, players, roundCount } = sessions;
  return {
    /** Newest first, without their rounds or plans, and with only their first `playerLimit` players. */
    list: (profileId: string, { statuses, hostedOnly, after, limit, playerLimit }: ListFilter) =>
      db
        .select({
          head: sql<typeof sessions.$inferSelect.head>`${head} || '{"plan": null}'`,
          players: sql<
            SessionPlayer[]
          >`jsonb_path_query_array(${players}, ${`$[0 to ${playerLimit - 1}]`}::jsonpath)`,
          playerCount: sql<number>`jsonb_array_length(${players})`,
          version,
          roundCount
        })
        .from(sessionMembers)
        .innerJoin(sessions, eq(sessions.id, sessionId))
        .where(
          and(
            eq(sessionMembers.profileId, profileId),
            statuses && inArray(sessions.status, statuses),
            hostedOnly ? eq(isHost, true) : undefined,
            after && sql`(${sessionCreatedAt}, ${sessionId}) < (${after[0]}, ${after[1]})`
          )
        )
        .orderBy(desc(sessionCreatedAt), desc(sessionId))
        .limit(limit),
    listOpenHosted: (profileId: string) =>
      db
        .select({ head, players })
        .from(sessionMembers)
        .innerJoin(sessions, eq(sessions.id, sessionId))
        .where(
          and(
            eq(sessionMembers.profileId, profileId),
            inArray(sessions.status, ["draft", "live"]),
            sql`${head} ->> 'hostId' = ${profileId}`
          )
        )
        .orderBy(desc(sessionCreatedAt)),
    /** Every session that holds the person's id, as a member or under a score. */
    async listIdsMentioning(profileId: string) {
      const rows = await db
        .select({ id: sessionId })
        .from(sessionMembers)
        .where(eq(sessionMembers.profileId, profileId))
        .union(
          db
            .select({ id: scoreEntries.sessionId })
            .from(scoreEntries)
            .where(eq(scoreEntries.enteredBy, profileId))
        );
      return rows.map(({ id }) => id);
    }
  };
}
