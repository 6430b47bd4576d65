import type { EntryState, EventDraft } from "@pickleball/shared";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import { sessions } from "../../sessions/infrastructure/tables.ts";
import { venues } from "../../venues/infrastructure/tables.ts";

/** A row is never deleted, so a code is never given out twice. Status is worked out on reading. */
export const events = pgTable(
  "events",
  {
    id: uuid().primaryKey(),
    sessionId: uuid().references(() => sessions.id, { onDelete: "set null" }),
    title: text().notNull(),
    venueId: uuid().references(() => venues.id),
    startsAt: instant().notNull(),
    capacity: integer().notNull(),
    code: text().notNull().unique(),
    visibility: text().$type<EventDraft["visibility"]>().notNull()
  },
  (table) => [index().on(table.sessionId), index().on(table.venueId, table.startsAt)]
);

export const eventEntries = pgTable(
  "event_entries",
  {
    eventId: uuid()
      .notNull()
      .references(() => events.id),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    state: text().$type<EntryState>().notNull(),
    joinedAt: instant().notNull(),
    checkedInAt: instant()
  },
  (table) => [primaryKey({ columns: [table.eventId, table.profileId] }), index().on(table.profileId)]
);
