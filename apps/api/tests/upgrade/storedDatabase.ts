import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";

import { openDatabase } from "../../src/database/open.ts";
import { readSettings } from "../../src/settings.ts";
import { createPostgresDatabase, POSTGRES_URL } from "../support/testDatabase.ts";
import { makeScratchFolder } from "../support/testServer.ts";

export const readFixture = (release, name) =>
  readFileSync(new URL(`${release}/${name}`, import.meta.url), "utf8");

/** Every row of every table, by the table's name. `query` gives `{ rows }`. */
export async function readTables(query) {
  const tables = {};
  for (const { tablename } of (await query("select tablename from pg_tables where schemaname = 'public'"))
    .rows)
    tables[tablename] = (await query(`select to_jsonb(it) as row from public.${tablename} as it`)).rows.map(
      ({ row }) => row
    );
  return tables;
}

/** Stores a release's database, and opens it as a server does. `stored` is what it held before any migration. */
export async function openStoredDatabase(release) {
  const postgres = POSTGRES_URL && (await createPostgresDatabase());
  const DATA_DIR = makeScratchFolder();
  const client = postgres ? new pg.Client(postgres.url) : await PGlite.create(join(DATA_DIR, "database"));
  const dump = readFixture(release, "database.sql");
  await (postgres ? client.connect().then(() => client.query(dump)) : client.exec(dump));
  const stored = await readTables((text) => client.query(text));
  await (postgres ? client.end() : client.close());

  const database = await openDatabase(readSettings({ DATA_DIR, DATABASE_URL: postgres?.url }));
  async function close() {
    await database.close();
    await postgres?.drop();
    rmSync(DATA_DIR, { recursive: true });
  }
  return { stored, database: { ...database, close } };
}
