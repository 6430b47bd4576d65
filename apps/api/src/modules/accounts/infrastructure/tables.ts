import { doublePrecision, index, integer, pgTable, real, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";

export const profiles = pgTable("profiles", {
  id: uuid().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(""),
  skill: real(),
  photoUrl: text(),
  homeLat: doublePrecision(),
  homeLng: doublePrecision(),
  createdAt: instant().notNull()
});

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull()
});

export const tokens = pgTable(
  "tokens",
  {
    hash: text().primaryKey(),
    profileId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    expiresAt: instant().notNull()
  },
  (table) => [index().on(table.profileId)]
);
