import type { EntryState, EventEntry } from "@pickleball/shared";
import { and, eq, getTableColumns, inArray, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import { eventEntries, events } from "./tables.ts";

export const HOLDS_PLACE = inArray(eventEntries.state, ["joined", "checked_in"]);

const { joinedAt, ...entryColumns } = getTableColumns(eventEntries);

export function createEntryStore(db: Db) {
  /** In the order in which people first joined. */
  const list = (eventId: string, profileId?: string): Promise<EventEntry[]> =>
    db
      .select({ ...entryColumns, displayName: profiles.displayName })
      .from(eventEntries)
      .innerJoin(profiles, eq(profiles.id, eventEntries.profileId))
      .where(
        and(eq(eventEntries.eventId, eventId), profileId ? eq(eventEntries.profileId, profileId) : undefined)
      )
      .orderBy(joinedAt, eventEntries.profileId);

  return {
    list,
    find: async (eventId: string, profileId: string) => (await list(eventId, profileId)).at(0),

    async put(eventId: string, profileId: string, state: EntryState, now: string) {
      const set = { state, checkedInAt: state === "checked_in" ? now : null };
      await db
        .insert(eventEntries)
        .values({ eventId, profileId, joinedAt: now, ...set })
        .onConflictDoUpdate({ target: [eventEntries.eventId, eventEntries.profileId], set });
    },

    listHolders: (sessionIds: string[]) =>
      db
        .select({ sessionId: sql<string>`${events.sessionId}`, profileId: eventEntries.profileId })
        .from(eventEntries)
        .innerJoin(events, eq(events.id, eventEntries.eventId))
        .where(and(inArray(events.sessionId, sessionIds), HOLDS_PLACE))
        .orderBy(joinedAt, eventEntries.profileId),

    listOf: (profileId: string) =>
      db
        .select({ ...entryColumns, joinedAt, title: events.title, startsAt: events.startsAt })
        .from(eventEntries)
        .innerJoin(events, eq(events.id, eventEntries.eventId))
        .where(eq(eventEntries.profileId, profileId)),

    forget: (profileId: string) =>
      db
        .delete(eventEntries)
        .where(eq(eventEntries.profileId, profileId))
        .returning({ eventId: eventEntries.eventId })
  };
}
