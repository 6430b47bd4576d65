import {
  EVENT_GRACE_HOURS,
  type EntryState,
  type EventDetails,
  type EventDraft,
  type SessionFormat,
  type SessionPlayer
} from "@pickleball/shared";
import { and, eq, getTableColumns, gt, inArray, not, sql, type SQL } from "drizzle-orm";
import { union } from "drizzle-orm/pg-core";

import type { Db } from "../../../database/types.ts";
import { sessionMembers, sessions } from "../../sessions/infrastructure/tables.ts";
import { venues } from "../../venues/infrastructure/tables.ts";
import type { EventRecord, EventSelection, Viewing } from "../domain/eventRecord.ts";
import { HOLDS_PLACE } from "./entryStore.ts";
import { eventEntries, events } from "./tables.ts";

const GRACE = sql.raw(`interval '${EVENT_GRACE_HOURS} hours'`);
const format = sql<SessionFormat>`${sessions.head} ->> 'format'`;
const itsEntries = eq(eventEntries.eventId, events.id);

// By when the session started, so that starting it days later does not reopen its event.
const isClosedAt = (now: string) => sql<boolean>`(${sessions.status} in ('finished', 'cancelled')
  or coalesce(${sessions.head} ->> 'startedAt', ${now})::timestamptz >= ${events.startsAt} + ${GRACE})`;

export function createEventStore(db: Db) {
  function select({ viewerId, now }: Viewing, where: SQL | undefined, limit: number): Promise<EventRecord[]> {
    const hosts = and(
      eq(sessionMembers.sessionId, sessions.id),
      eq(sessionMembers.profileId, viewerId),
      sessionMembers.isHost
    );
    return db
      .select({
        ...getTableColumns(events),
        sessionId: sessions.id,
        venue: { id: venues.id, name: venues.name, city: venues.city, region: venues.region },
        format,
        isClosed: isClosedAt(now),
        isLive: sql<boolean>`${sessions.status} = 'live'`,
        isHost: sql<boolean>`exists (select from ${sessionMembers} where ${hosts})`,
        myState: sql<EntryState | null>`(select ${eventEntries.state} from ${eventEntries}
          where ${itsEntries} and ${eventEntries.profileId} = ${viewerId})`,
        holderIds: sql<string[]>`to_jsonb(array(select ${eventEntries.profileId} from ${eventEntries}
          where ${itsEntries} and ${HOLDS_PLACE}))`,
        courtPlayers: sql<
          SessionPlayer[] | null
        >`case when ${format} = 'single_court' then ${sessions.players} end`
      })
      .from(events)
      .innerJoin(sessions, eq(sessions.id, events.sessionId))
      .leftJoin(venues, eq(venues.id, events.venueId))
      .where(where)
      .orderBy(events.startsAt, events.id)
      .limit(limit);
  }

  const idsOf = (profileId: string) =>
    union(
      db
        .select({ id: eventEntries.eventId })
        .from(eventEntries)
        .where(and(eq(eventEntries.profileId, profileId), HOLDS_PLACE)),
      db
        .select({ id: events.id })
        .from(sessionMembers)
        .innerJoin(events, eq(events.sessionId, sessionMembers.sessionId))
        .where(and(eq(sessionMembers.profileId, profileId), sessionMembers.isHost))
    );

  function match(selection: EventSelection, now: string) {
    if ("sessionId" in selection) return eq(events.sessionId, selection.sessionId);
    if ("profileId" in selection) return inArray(events.id, idsOf(selection.profileId));
    // A session that its host never finished does not stay on show for ever.
    const isRecent = gt(events.startsAt, sql`${now}::timestamptz - ${GRACE}`);
    return and(eq(events.visibility, "public"), inArray(events.venueId, selection.venueIds), isRecent);
  }

  return {
    find: async (viewing: Viewing, key: "id" | "code", value: string) =>
      (await select(viewing, eq(events[key], value), 1)).at(0),

    /** Those that have not closed, soonest first. */
    list(viewing: Viewing, selection: EventSelection, limit: number, afterId?: string) {
      const isLater = afterId
        ? sql`(${events.startsAt}, ${events.id}) > (select starts_at, id from events as seen where seen.id = ${afterId})`
        : undefined;
      return select(
        viewing,
        and(match(selection, viewing.now), not(isClosedAt(viewing.now)), isLater),
        limit
      );
    },

    /** With each entry's state, by the person's id. */
    listOfSessions: (sessionIds: string[]) =>
      db
        .select({
          id: events.id,
          sessionId: events.sessionId,
          states: sql<Record<string, EntryState>>`coalesce((select json_object_agg(profile_id, state)
            from event_entries where event_id = events.id), '{}')`
        })
        .from(events)
        .where(inArray(events.sessionId, sessionIds)),

    listHostedBy: (profileId: string) =>
      db
        .select(getTableColumns(events))
        .from(sessionMembers)
        .innerJoin(events, eq(events.sessionId, sessionMembers.sessionId))
        .where(and(eq(sessionMembers.profileId, profileId), sessionMembers.isHost)),

    /** False if the code is taken. */
    async add(event: EventDraft & { id: string; code: string }) {
      return (
        (await db.insert(events).values(event).onConflictDoNothing().returning({ id: events.id })).length > 0
      );
    },

    async change(ids: string[], details: Partial<EventDetails>) {
      await db.update(events).set(details).where(inArray(events.id, ids));
    }
  };
}
