import { and, eq, getTableColumns, inArray, isNotNull, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { conversationMembers as members, conversations } from "./tables.ts";

type ConversationRow = typeof conversations.$inferSelect;

const isMembership = (conversationId: string, profileId: string) =>
  and(eq(members.conversationId, conversationId), eq(members.profileId, profileId));

/** A conversation's members, longest-standing first. */
export const memberIds = sql<string[]>`to_json(array(select profile_id from conversation_members as listed
  where listed.conversation_id = conversations.id order by listed.arrival))`;

export function createConversationStore(db: Db) {
  const selectJoined = () =>
    db
      .select(getTableColumns(conversations))
      .from(conversations)
      .innerJoin(members, eq(members.conversationId, conversations.id));

  return {
    /** Whatever changes a conversation holds this lock, which puts its messages and members in one order. */
    lock: (ids: string[]): Promise<ConversationRow[]> =>
      db
        .select()
        .from(conversations)
        .where(inArray(conversations.id, ids))
        .orderBy(conversations.id)
        .for("update"),
    async findJoined(id: string, profileId: string): Promise<ConversationRow | undefined> {
      const [row] = await selectJoined().where(isMembership(id, profileId));
      return row;
    },
    listJoined: (profileId: string) =>
      selectJoined().where(eq(members.profileId, profileId)).orderBy(conversations.id),
    listGroups: (profileId: string) =>
      selectJoined()
        .where(and(eq(members.profileId, profileId), isNotNull(conversations.name)))
        .orderBy(sql`lower(${conversations.name})`, conversations.id),
    /** False when the id is taken. */
    async addGroup(row: typeof conversations.$inferInsert) {
      return (await db.insert(conversations).values(row).onConflictDoNothing().returning()).length > 0;
    },
    /** The id of the pair's chat, which is `fresh` if they had none. */
    async ensurePair(fresh: { id: string; pair: string; activeAt: string }) {
      const [row] = await db
        .insert(conversations)
        .values(fresh)
        .onConflictDoUpdate({ target: conversations.pair, set: { pair: fresh.pair } })
        .returning();
      return row?.id ?? fresh.id;
    },
    async change(id: string, change: Partial<ConversationRow>) {
      await db.update(conversations).set(change).where(eq(conversations.id, id));
    },
    async remove(ids: string[]) {
      await db.delete(conversations).where(inArray(conversations.id, ids));
    },
    listMemberships: (ids: string[]) =>
      db
        .select({ id: conversations.id, memberIds })
        .from(conversations)
        .where(inArray(conversations.id, ids)),
    async addMembers(conversationId: string, profileIds: string[], joinedSeq: number) {
      const rows = profileIds.map((profileId) => ({
        conversationId,
        profileId,
        joinedSeq,
        readSeq: joinedSeq
      }));
      if (rows.length > 0) await db.insert(members).values(rows).onConflictDoNothing();
    },
    /** A direct chat that has lost a member no longer names the pair. */
    async removeMember(ids: string[], profileId: string) {
      await db
        .delete(members)
        .where(and(inArray(members.conversationId, ids), eq(members.profileId, profileId)));
      await db
        .update(conversations)
        .set({ pair: null })
        .where(and(inArray(conversations.id, ids), isNotNull(conversations.pair)));
    },
    async markRead(conversationId: string, profileId: string, seq: number) {
      await db
        .update(members)
        .set({ readSeq: sql`greatest(${members.readSeq}, ${seq})` })
        .where(isMembership(conversationId, profileId));
    }
  };
}
