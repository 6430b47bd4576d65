import { MOST_UNREAD, type ChatMessage } from "@pickleball/shared";
import { and, desc, eq, getTableColumns, gt, isNotNull, lt, notExists, or, sql, type SQL } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import { memberIds } from "./conversationStore.ts";
import { blocks, conversationMembers as members, conversations, messages } from "./tables.ts";

const messageColumns = { ...getTableColumns(messages), senderName: profiles.displayName };
const bySender = eq(profiles.id, messages.senderId);

export function createMessageStore(db: Db) {
  /** Relates a row of members to the messages that this member may see. */
  const isVisible = and(
    eq(messages.conversationId, members.conversationId),
    gt(messages.seq, members.joinedSeq),
    notExists(
      db
        .select()
        .from(blocks)
        .where(and(eq(blocks.blockerId, members.profileId), eq(blocks.blockedId, messages.senderId)))
    )
  );

  const listVisible = (viewerId: string, filter: SQL | undefined, limit: number): Promise<ChatMessage[]> =>
    db
      .select(messageColumns)
      .from(messages)
      .innerJoin(members, and(eq(members.profileId, viewerId), isVisible))
      .innerJoin(profiles, bySender)
      .where(filter)
      .orderBy(desc(messages.seq))
      .limit(limit);

  function listInbox(viewerId: string, filter: SQL | undefined, limit: number) {
    const last = db
      .select({ senderId: messages.senderId, senderName: profiles.displayName, body: messages.body })
      .from(messages)
      .innerJoin(profiles, bySender)
      .where(isVisible)
      .orderBy(desc(messages.seq))
      .limit(1)
      .as("last");
    const unread = db
      .select({ seq: messages.seq })
      .from(messages)
      .where(and(isVisible, gt(messages.seq, members.readSeq)))
      .orderBy(messages.seq)
      .limit(MOST_UNREAD);
    return db
      .select({
        id: conversations.id,
        name: conversations.name,
        activeAt: conversations.activeAt,
        memberIds,
        lastMessage: { senderId: last.senderId, senderName: last.senderName, body: last.body },
        unread: sql<number>`(select count(*)::int from ${unread} as unread)`
      })
      .from(members)
      .innerJoin(conversations, eq(conversations.id, members.conversationId))
      .leftJoinLateral(last, sql`true`)
      .where(and(eq(members.profileId, viewerId), filter))
      .orderBy(desc(conversations.activeAt), desc(conversations.id))
      .limit(limit);
  }

  return {
    /** False when the id is taken. */
    async add(row: typeof messages.$inferInsert) {
      const added = await db
        .insert(messages)
        .values(row)
        .onConflictDoNothing({ target: messages.id })
        .returning();
      return added.length > 0;
    },
    async find(id: string): Promise<ChatMessage | undefined> {
      const [row] = await db
        .select(messageColumns)
        .from(messages)
        .innerJoin(profiles, bySender)
        .where(eq(messages.id, id));
      return row;
    },
    findVisible: async (viewerId: string, id: string) =>
      (await listVisible(viewerId, eq(messages.id, id), 1))[0],
    listBefore: (viewerId: string, conversationId: string, seq: number, limit: number) =>
      listVisible(viewerId, and(eq(messages.conversationId, conversationId), lt(messages.seq, seq)), limit),
    listSent: (senderId: string) =>
      db
        .select()
        .from(messages)
        .where(eq(messages.senderId, senderId))
        .orderBy(messages.sentAt, messages.seq),
    async removeSent(senderId: string) {
      await db.delete(messages).where(eq(messages.senderId, senderId));
    },
    findInInbox: (viewerId: string, id: string) => listInbox(viewerId, eq(conversations.id, id), 1),
    /** A direct chat is listed from its first message on. */
    pageInbox: (viewerId: string, after: [activeAt: string, id: string] | undefined, limit: number) =>
      listInbox(
        viewerId,
        and(
          or(isNotNull(conversations.name), gt(conversations.lastSeq, 0)),
          after && sql`(${conversations.activeAt}, ${conversations.id}) < (${after[0]}, ${after[1]})`
        ),
        limit
      )
  };
}
