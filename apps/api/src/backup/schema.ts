import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { sql, type SQL } from "drizzle-orm";
import { readMigrationFiles } from "drizzle-orm/migrator";

import { MIGRATIONS } from "../database/options.ts";
import type { Db } from "../database/types.ts";
import { SetupError } from "../settings.ts";

export const queryRows = async <Row>(db: Db, query: SQL) =>
  ((await db.execute(query)) as { rows: Row[] }).rows;

export const listMigrations = () => readMigrationFiles(MIGRATIONS);

/** Our tables as they stood after that many migrations. Any others in the database are left alone. */
export function listTables(migrationCount: number) {
  const folder = join(MIGRATIONS.migrationsFolder, "meta");
  const snapshots = readdirSync(folder).filter((file) => file.endsWith("_snapshot.json"));
  const { tables } = JSON.parse(
    readFileSync(join(folder, `${snapshots.sort()[migrationCount - 1]}`), "utf8")
  );
  return Object.values<{ name: string }>(tables).map(({ name }) => name);
}

export async function refuseNewerDatabase(db: Db) {
  const applied = await queryRows(db, sql`select id from drizzle.__drizzle_migrations`);
  if (applied.length > listMigrations().length)
    throw new SetupError(
      "A newer version has upgraded this database. Use that version, or an empty database."
    );
}

/** For the rest of the transaction: values are written the same way on any server, and nothing is timed out. */
export const prepareForCopying = (tx: Db) =>
  tx.execute(sql`
    select set_config(name, value, true) from (values
      ('datestyle', 'ISO'), ('timezone', 'UTC'), ('bytea_output', 'hex'), ('extra_float_digits', '1'),
      ('statement_timeout', '0'), ('idle_in_transaction_session_timeout', '0')
    ) as wanted (name, value)`);
