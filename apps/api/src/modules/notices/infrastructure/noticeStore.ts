import type { Notice } from "@pickleball/shared";
import { and, eq, getTableColumns, inArray, type SQL } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { events } from "../../events/infrastructure/tables.ts";
import { notices } from "./tables.ts";

const { profileId: recipient, ...noticeColumns } = getTableColumns(notices);

export function createNoticeStore(db: Db) {
  /** An event's title may hold its host's name, so it is added on reading and never copied into a notice. */
  async function read(which: SQL) {
    const rows = await db
      .select({
        profileId: recipient,
        notice: noticeColumns,
        event: { code: events.code, title: events.title }
      })
      .from(notices)
      .leftJoin(events, and(eq(notices.kind, "event_change"), eq(events.sessionId, notices.sessionId)))
      .where(which)
      .orderBy(notices.createdAt, notices.id);
    return rows.map(({ profileId, notice, event }) => ({
      profileId,
      ...notice,
      ...(event && { eventCode: event.code, title: `${notice.title}: ${event.title}` })
    }));
  }

  return {
    /** Gives them back as their readers will see them. */
    async add(rows: (Notice & { profileId: string })[]) {
      await db.insert(notices).values(rows);
      if (rows.every((row) => row.kind !== "event_change")) return rows;
      return read(
        inArray(
          notices.id,
          rows.map((row) => row.id)
        )
      );
    },
    list: async (profileId: string): Promise<Notice[]> =>
      (await read(eq(recipient, profileId))).map(({ profileId: _reader, ...notice }) => notice),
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
