import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";

import { SetupError } from "../settings.ts";
import { DRIZZLE_OPTIONS, MIGRATIONS } from "./options.ts";
import type { Database } from "./types.ts";

const MIGRATION_LOCK = 1;

export async function openPostgres(url: string): Promise<Database> {
  const pool = new pg.Pool({ connectionString: url, max: 20, connectionTimeoutMillis: 5000 });
  // A dropped connection fails its own query and is replaced. Unheard, the event would end the process.
  pool.on("error", () => {});
  pool.on("connect", (client) => client.on("error", () => {}));

  const client = await pool.connect().catch((error: Error) => {
    throw new SetupError(`Can't reach the database at DATABASE_URL: ${error.message}`);
  });
  try {
    // Servers that start together migrate one at a time.
    await client.query("select pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(drizzle(client, DRIZZLE_OPTIONS), MIGRATIONS);
  } finally {
    client.release(true);
  }
  return { db: drizzle(pool, DRIZZLE_OPTIONS), close: () => pool.end() };
}
