import type { Notice } from "@pickleball/shared";
import { index, pgTable, text, uuid } from "drizzle-orm/pg-core";

import { instant } from "../../../database/columns.ts";

/** Only those not yet seen. */
export const notices = pgTable(
  "notices",
  {
    id: uuid().primaryKey(),
    // No foreign key: its check would make a draw wait for a deletion that is waiting for the draw.
    profileId: uuid().notNull(),
    kind: text().$type<Notice["kind"]>().notNull(),
    sessionId: uuid(),
    title: text().notNull(),
    body: text().notNull(),
    createdAt: instant().notNull()
  },
  (table) => [index().on(table.profileId, table.createdAt), index().on(table.sessionId)]
);
