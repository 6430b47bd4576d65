import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid
} from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { profiles } from "../../accounts/infrastructure/tables.ts";
import type { Site } from "../domain/catalog/site.ts";

export const venues = pgTable(
  "venues",
  {
    id: uuid().primaryKey(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lng: doublePrecision().notNull(),
    city: text().notNull(),
    region: text().notNull(),
    courtCount: integer(),
    sharedCourtCount: integer().notNull(),
    indoor: boolean().notNull(),
    lit: boolean().notNull(),
    membersOnly: boolean().notNull(),
    addedBy: uuid().references(() => profiles.id, { onDelete: "set null" }),
    sites: jsonb().$type<Site[]>().notNull(),
    /** The catalog's revision when this row last changed. */
    revision: integer().notNull()
  },
  (table) => [index().on(table.revision), index().on(table.addedBy)]
);

/** One row. Every write locks it, so revisions become visible in order and no server misses one. */
export const venueCatalog = pgTable("venue_catalog", {
  id: integer().primaryKey(),
  revision: integer().notNull(),
  hasShipped: boolean().notNull().default(false)
});

export const venueMemberships = pgTable(
  "venue_memberships",
  {
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    venueId: uuid()
      .notNull()
      .references(() => venues.id),
    joinedAt: instant().notNull()
  },
  (table) => [primaryKey({ columns: [table.profileId, table.venueId] }), index().on(table.venueId)]
);
