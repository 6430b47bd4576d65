import { and, count, eq, getTableColumns, sql } from "drizzle-orm";

import type { Db } from "../../../database/types.ts";
import { venueMemberships, venues } from "./tables.ts";

const { sites: _sites, revision: _revision, ...ownColumns } = getTableColumns(venues);

/** Selects a Venue as anyone may see it. */
export const venueColumns = { ...ownColumns, addedBy: sql<string | null>`null` };

export function createVenueStore(db: Db) {
  return {
    async find(id: string) {
      const [venue] = await db.select(venueColumns).from(venues).where(eq(venues.id, id));
      return venue;
    },

    async findDetail(id: string, viewerId: string) {
      const [venue] = await db
        .select({
          ...ownColumns,
          addedBy: sql<string | null>`case when ${venues.addedBy} = ${viewerId} then ${venues.addedBy} end`,
          memberCount: count(venueMemberships.profileId),
          joined: sql<boolean>`coalesce(bool_or(${venueMemberships.profileId} = ${viewerId}), false)`
        })
        .from(venues)
        .leftJoin(venueMemberships, eq(venueMemberships.venueId, venues.id))
        .where(eq(venues.id, id))
        .groupBy(venues.id);
      return venue;
    },

    listAddedBy: (profileId: string) =>
      db.select(ownColumns).from(venues).where(eq(venues.addedBy, profileId)),

    listJoined: (profileId: string) =>
      db
        .select({ ...venueColumns, joinedAt: venueMemberships.joinedAt })
        .from(venueMemberships)
        .innerJoin(venues, eq(venues.id, venueMemberships.venueId))
        .where(eq(venueMemberships.profileId, profileId))
        .orderBy(venues.name, venues.id),

    async join(profileId: string, venueId: string, joinedAt: string) {
      await db.insert(venueMemberships).values({ profileId, venueId, joinedAt }).onConflictDoNothing();
    },

    async leave(profileId: string, venueId: string) {
      await db
        .delete(venueMemberships)
        .where(and(eq(venueMemberships.profileId, profileId), eq(venueMemberships.venueId, venueId)));
    },

    async forget(profileId: string) {
      await db.delete(venueMemberships).where(eq(venueMemberships.profileId, profileId));
      await db.update(venues).set({ addedBy: null }).where(eq(venues.addedBy, profileId));
    }
  };
}
