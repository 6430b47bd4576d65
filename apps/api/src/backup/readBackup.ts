import { pipeline, type Readable } from "node:stream";
import { createGunzip } from "node:zlib";

import manifest from "../../../../package.json" with { type: "json" };
import { SetupError } from "../settings.ts";
import { entrySchema, headerSchema } from "./format.ts";
import { readLines } from "./lines.ts";
import { listMigrations, listTables } from "./schema.ts";

export type Backup = Awaited<ReturnType<typeof readBackup>>;

/** The last batch is followed by the end of the file, where gzip checks its sum: a fault is thrown by then. */
async function* readBatches(lines: AsyncIterable<string>, tables: string[]) {
  let [rowCount, isWhole] = [0, false];
  try {
    for await (const line of lines) {
      const entry = entrySchema.parse(JSON.parse(line));
      isWhole = "rowCount" in entry && entry.rowCount === rowCount;
      if ("rowCount" in entry) continue;
      if (!tables.includes(entry.table)) break;
      rowCount += entry.rows.length;
      yield entry;
    }
  } catch {
    isWhole = false;
  }
  if (!isWhole) throw new SetupError("The backup is cut short or damaged.");
}

export async function readBackup(input: Readable) {
  const lines = readLines(pipeline(input, createGunzip(), () => {}));
  const header = await lines
    .next()
    .then(({ value }) => headerSchema.parse(JSON.parse(value ?? "")))
    .catch(() => {
      throw new SetupError(
        "This is not a file from the backup command, or it is damaged. Give it still gzipped."
      );
    });
  const known = listMigrations();
  if (header.migrations.some((writtenAt, at) => writtenAt !== known[at]?.folderMillis))
    throw new SetupError(
      `The backup is from a newer version (${header.version}) than this one (${manifest.version}). Upgrade first.`
    );
  return { header, batches: readBatches(lines, listTables(header.migrations.length)) };
}
