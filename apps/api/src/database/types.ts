import type { PgDatabase, PgQueryResultHKT } from "drizzle-orm/pg-core";

/** The database or one transaction on it, embedded or PostgreSQL alike. */
export type Db = PgDatabase<PgQueryResultHKT>;

export interface Database {
  db: Db;
  close(): Promise<void>;
}
