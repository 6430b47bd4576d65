import {
  bigint,
  customType,
  doublePrecision,
  index,
  integer,
  pgTable,
  real,
  text,
  uuid
} from "drizzle-orm/pg-core";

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

const owner = () => uuid().references(() => profiles.id, { onDelete: "cascade" });
const bytes = customType<{ data: Buffer; driverData: Uint8Array }>({
  dataType: () => "bytea",
  fromDriver: (value) => Buffer.from(value)
});

/** In the database, so that every server has them and they go in the transaction that deletes their owner. */
export const photos = pgTable("photos", {
  profileId: owner().primaryKey(),
  id: uuid().notNull().unique(),
  jpeg: bytes().notNull()
});

export const passkeys = pgTable(
  "passkeys",
  {
    id: uuid().primaryKey(),
    profileId: owner().notNull(),
    credentialId: text().notNull().unique(),
    publicKey: bytes().notNull(),
    counter: bigint({ mode: "number" }).notNull(),
    name: text().notNull(),
    createdAt: instant().notNull(),
    lastUsedAt: instant()
  },
  (table) => [index().on(table.profileId)]
);

/** A challenge has an owner when it is for adding a passkey, and none when it is for signing in. */
export const passkeyChallenges = pgTable("passkey_challenges", {
  hash: text().primaryKey(),
  profileId: owner(),
  expiresAt: instant().notNull()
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
    profileId: owner().notNull(),
    expiresAt: instant().notNull()
  },
  (table) => [index().on(table.profileId)]
);
