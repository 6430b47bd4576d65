import { bigserial, index, integer, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";

const personId = () =>
  uuid()
    .notNull()
    .references(() => profiles.id, { onDelete: "cascade" });

/** A group is a conversation with a name and an owner. A direct chat has a `pair` instead. */
export const conversations = pgTable("conversations", {
  id: uuid().primaryKey(),
  name: text(),
  ownerId: uuid(),
  pair: text().unique(),
  lastSeq: integer().notNull().default(0),
  activeAt: instant().notNull()
});

const conversationId = () =>
  uuid()
    .notNull()
    .references(() => conversations.id, { onDelete: "cascade" });

export const conversationMembers = pgTable(
  "conversation_members",
  {
    conversationId: conversationId(),
    profileId: personId(),
    arrival: bigserial({ mode: "number" }),
    /** A member sees only the messages after this one. */
    joinedSeq: integer().notNull(),
    readSeq: integer().notNull()
  },
  (table) => [primaryKey({ columns: [table.conversationId, table.profileId] }), index().on(table.profileId)]
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey(),
    conversationId: conversationId(),
    seq: integer().notNull(),
    senderId: personId(),
    body: text().notNull(),
    sentAt: instant().notNull()
  },
  (table) => [unique().on(table.conversationId, table.seq), index().on(table.senderId)]
);

export const blocks = pgTable("blocks", { blockerId: personId(), blockedId: personId() }, (table) => [
  primaryKey({ columns: [table.blockerId, table.blockedId] }),
  index().on(table.blockedId)
]);

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey(),
    reporterId: personId(),
    subjectId: personId(),
    reason: text().notNull(),
    /** The reported message's text, which outlives its group. */
    quote: text(),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.reporterId), index().on(table.subjectId)]
);
