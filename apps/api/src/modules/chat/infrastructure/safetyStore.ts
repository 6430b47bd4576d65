import type { Person } from "@pickleball/shared";
import { and, desc, eq, inArray } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Db } from "../../../database/types.ts";
import { personColumns } from "../../accounts/infrastructure/profileStore.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import { blocks, reports } from "./tables.ts";

const reporters = alias(profiles, "reporters");
const { createdAt, reason, quote } = reports;

export function createSafetyStore(db: Db) {
  return {
    async block(blockerId: string, blockedId: string) {
      await db.insert(blocks).values({ blockerId, blockedId }).onConflictDoNothing();
    },
    async unblock(blockerId: string, blockedId: string) {
      await db.delete(blocks).where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)));
    },
    listBlocked: (blockerId: string): Promise<Person[]> =>
      db
        .select(personColumns)
        .from(blocks)
        .innerJoin(profiles, eq(profiles.id, blocks.blockedId))
        .where(eq(blocks.blockerId, blockerId))
        .orderBy(profiles.displayName),
    /** Those of `among` who have blocked the person. */
    async listBlockers(blockedId: string, among: string[]) {
      const rows = await db
        .select()
        .from(blocks)
        .where(and(eq(blocks.blockedId, blockedId), inArray(blocks.blockerId, among)));
      return rows.map((row) => row.blockerId);
    },
    async addReport(row: typeof reports.$inferInsert) {
      await db.insert(reports).values(row);
    },
    async removeReport(id: string) {
      return (await db.delete(reports).where(eq(reports.id, id)).returning({ id: reports.id })).length > 0;
    },
    listReportsBy: (reporterId: string) =>
      db.select({ createdAt, reason }).from(reports).where(eq(reports.reporterId, reporterId)),
    listReports: () =>
      db
        .select({
          id: reports.id,
          createdAt,
          reason,
          quote,
          subject: { displayName: profiles.displayName, email: profiles.email },
          reporter: { displayName: reporters.displayName, email: reporters.email }
        })
        .from(reports)
        .innerJoin(profiles, eq(profiles.id, reports.subjectId))
        .innerJoin(reporters, eq(reporters.id, reports.reporterId))
        .orderBy(desc(createdAt))
  };
}
