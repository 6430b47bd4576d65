import type { Notice } from "@pickleball/shared";
import { and, eq, getTableColumns, inArray } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { notices } from "./tables.ts";

const { profileId: recipient, ...noticeColumns } = getTableColumns(notices);

export function createNoticeStore(db: Db) {
  return {
    async add(rows: (Notice & { profileId: string })[]) {
      await db.insert(notices).values(rows);
    },
    list: (profileId: string): Promise<Notice[]> =>
      db
        .select(noticeColumns)
        .from(notices)
        .where(eq(recipient, profileId))
        .orderBy(notices.createdAt, notices.id),
    /** All of them, unless `ids` says which. */
    async remove(profileId: string, ids?: string[]) {
      await db.delete(notices).where(and(eq(recipient, profileId), ids && inArray(notices.id, ids)));
    },
    /** Everybody's, unless `profileIds` says whose. */
    async removeCourtCalls(sessionId: string, profileIds?: string[]) {
      const whose = profileIds && inArray(recipient, profileIds);
      await db
        .delete(notices)
        .where(and(eq(notices.sessionId, sessionId), eq(notices.kind, "next_court"), whose));
    }
  };
}
