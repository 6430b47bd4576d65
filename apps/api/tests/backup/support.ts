import { Readable } from "node:stream";
import { gzipSync } from "node:zlib";
import { sql } from "drizzle-orm";
import sharp from "sharp";

import { readBackup } from "../../src/backup/readBackup.ts";
import { restoreBackup } from "../../src/backup/restoreBackup.ts";
import { writeBackup } from "../../src/backup/writeBackup.ts";
import { ok } from "../support/client.ts";
import { POSTGRES_URL } from "../support/testDatabase.ts";

export const pack = (lines) => gzipSync(lines.map((line) => `${line}\n`).join(""));

export async function backUpLines(db, isEmbedded = !POSTGRES_URL) {
  const lines = [];
  await writeBackup(db, isEmbedded, (line) => lines.push(line));
  return lines;
}

export const restore = async (db, bytes, mayReplace = false) =>
  restoreBackup(db, await readBackup(Readable.from([bytes])), mayReplace);

/** Each row in PostgreSQL's binary form, which the backup does not use, and every constraint and index. */
export async function readEverything(db) {
  const select = async (text) => (await db.execute(sql.raw(text))).rows.map(({ it }) => it).sort();
  const tables = {};
  for (const name of await select("select tablename as it from pg_tables where schemaname = 'public'"))
    tables[name] = await select(`select encode(record_send(each_row), 'hex') as it from "${name}" each_row`);
  return {
    tables,
    indexes: await select("select indexdef as it from pg_indexes where schemaname = 'public'"),
    constraints: await select(`
      select conname || pg_get_constraintdef(oid) as it from pg_constraint
      where connamespace = 'public'::regnamespace and contype <> 'n'`)
  };
}

export async function addPhoto(person) {
  const noise = { type: "gaussian", mean: 128, sigma: 40 };
  const image = sharp({ create: { width: 400, height: 400, channels: 3, background: "lime", noise } });
  const base64 = (await image.png().toBuffer()).toString("base64");
  return (await ok(person.put("/me/photo", { base64 }))).photoUrl;
}
