import { drizzle } from "drizzle-orm/node-postgres";
import { migrate } from "drizzle-orm/node-postgres/migrator";

import { SetupError } from "../settings.ts";
import { HealingPool } from "./healingPool.ts";
import { DRIZZLE_OPTIONS, MIGRATIONS } from "./options.ts";
import type { Database } from "./types.ts";

const MIGRATION_LOCK = 1;

export async function openPostgres(url: string): Promise<Database> {
  const pool = new HealingPool({
    connectionString: url,
    max: 20,
    connectionTimeoutMillis: 5000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 10_000
  });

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
