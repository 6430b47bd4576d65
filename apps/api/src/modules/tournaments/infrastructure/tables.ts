import type { TournamentKind } from "@pickleball/shared";
import { integer, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";
import { sessions } from "../../sessions/infrastructure/tables.ts";

/** A tournament shares its id with the session that holds its teams and games. */
export const tournaments = pgTable("tournaments", {
  id: uuid()
    .primaryKey()
    .references(() => sessions.id, { onDelete: "cascade" }),
  name: text().notNull(),
  kind: text().$type<TournamentKind>().notNull(),
  startsAt: instant().notNull(),
  slotMin: integer().notNull()
});
