import { randomUUID } from "node:crypto";
import { setImmediate } from "node:timers/promises";
import { sql } from "drizzle-orm";

import manifest from "../../../../package.json" with { type: "json" };
import type { Db } from "../database/types.ts";
import type { Say } from "../operator/job.ts";
import { FORMAT, type BackupEntry, type BackupHeader } from "./format.ts";
import { listMigrations, listTables, prepareForCopying, refuseNewerDatabase, queryRows } from "./schema.ts";

const BATCH_CHARACTERS = 500_000;
const MOST_ROWS = 2000;

async function* readBatches(db: Db, cursor: string) {
  // Rows run from a few bytes to a photo, so each batch is sized by the one before.
  for (let count = 8; ;) {
    const batch = await queryRows<{ text: string }>(
      db,
      sql`fetch ${sql.raw(String(count))} from ${sql.identifier(cursor)}`
    );
    const rows = batch.map(({ text }) => text);
    if (rows.length > 0) yield rows;
    if (rows.length < count) return;
    const characters = rows.reduce((sum, row) => sum + row.length, 0);
    count = Math.min(MOST_ROWS, Math.ceil((count * BATCH_CHARACTERS) / characters));
    await setImmediate();
  }
}

/** Says the lines of a backup: every row as it stood at one moment, while the server carries on. */
export async function writeBackup(db: Db, isEmbedded: boolean, say: Say) {
  const migrations = listMigrations().map(({ folderMillis }) => folderMillis);
  const cursors = listTables(migrations.length).map((table) => ({ table, cursor: randomUUID() }));
  const write = (line: BackupHeader | BackupEntry) => say(JSON.stringify(line));

  async function openCursors(tx: Db) {
    await prepareForCopying(tx);
    await refuseNewerDatabase(tx);
    for (const { table, cursor } of cursors)
      await tx.execute(sql`
        declare ${sql.identifier(cursor)} no scroll cursor ${sql.raw(isEmbedded ? "with hold" : "")}
        for select whole_row::text as text from ${sql.identifier(table)} as whole_row`);
  }

  async function writeRows(source: Db) {
    await write({
      format: FORMAT,
      version: manifest.version,
      createdAt: new Date().toISOString(),
      migrations
    });
    let rowCount = 0;
    for (const { table, cursor } of cursors)
      for await (const rows of readBatches(source, cursor)) {
        rowCount += rows.length;
        await write({ table, rows });
      }
    await write({ rowCount });
  }

  if (!isEmbedded)
    return db.transaction((tx) => openCursors(tx).then(() => writeRows(tx)), {
      isolationLevel: "repeatable read",
      accessMode: "read only"
    });

  // An open transaction would stop the embedded database for everyone. Held cursors outlive theirs.
  await db.transaction(openCursors);
  try {
    await writeRows(db);
  } finally {
    for (const { cursor } of cursors) await db.execute(sql`close ${sql.identifier(cursor)}`);
  }
}
