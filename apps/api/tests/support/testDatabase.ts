import { createHash, randomUUID } from "node:crypto";
import { existsSync, readdirSync, readFileSync, renameSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { PGlite } from "@electric-sql/pglite";
import pg from "pg";

import { migrateEmbedded } from "../../src/database/embedded.ts";
import { MIGRATIONS } from "../../src/database/options.ts";
import { openPostgres } from "../../src/database/postgres.ts";

export const POSTGRES_URL = process.env.TEST_DATABASE_URL || undefined;

// Starting from a dump takes a fifth of the time that a new cluster does.
async function readMigratedDump() {
  const folder = MIGRATIONS.migrationsFolder;
  const hash = createHash("sha256").update(readFileSync(join(folder, "meta/_journal.json")));
  hash.update(readFileSync(new URL("../../package.json", import.meta.url)));
  for (const file of readdirSync(folder))
    if (file.endsWith(".sql")) hash.update(readFileSync(join(folder, file)));
  const path = join(tmpdir(), `pickleball-test-${hash.digest("hex").slice(0, 16)}.tar`);
  if (!existsSync(path)) {
    const client = await PGlite.create();
    await migrateEmbedded(client);
    writeFileSync(
      `${path}.${process.pid}`,
      await (await client.dumpDataDir("none")).arrayBuffer().then(Buffer.from)
    );
    renameSync(`${path}.${process.pid}`, path);
    await client.close();
  }
  return new Blob([readFileSync(path)]);
}

async function administer(statement) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** An empty database on the PostgreSQL server at TEST_DATABASE_URL. */
export async function createPostgresDatabase() {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(POSTGRES_URL), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`)
  };
}

export async function openTestDatabase() {
  if (!POSTGRES_URL) return migrateEmbedded(await PGlite.create({ loadDataDir: await readMigratedDump() }));
  const { url, drop } = await createPostgresDatabase();
  const { db, close } = await openPostgres(url);
  return { db, close: () => close().finally(drop) };
}
