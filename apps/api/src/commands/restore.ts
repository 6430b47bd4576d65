import { open } from "node:fs/promises";
import { setTimeout } from "node:timers/promises";
import { sql } from "drizzle-orm";

import { readBackup } from "../backup/readBackup.ts";
import { describeContents, restoreBackup } from "../backup/restoreBackup.ts";
import { queryRows } from "../backup/schema.ts";
import type { Db } from "../database/types.ts";
import { openCheckedDatabase } from "../openCheckedDatabase.ts";
import { SetupError } from "../settings.ts";
import type { Invocation } from "./catalog.ts";
import { resolveTypedPath } from "./commandLine.ts";

async function openInput(typed: string) {
  if (typed === "-") return process.stdin;
  const file = await open(resolveTypedPath(typed)).catch((error: Error) => {
    throw new SetupError(`The backup could not be read. ${error.message}`);
  });
  return file.createReadStream();
}

/** A running server would go on showing what it had cached. A connection just closed takes a moment to go. */
async function refuseWhileServed(db: Db) {
  const others = sql`
    select pid from pg_stat_activity where datname = current_database() and usename = current_user
      and backend_type = 'client backend' and pid <> pg_backend_pid()`;
  for (let tries = 0; (await queryRows(db, others)).length > 0; tries++) {
    if (tries === 20) throw new SetupError("Another process is using the database. Stop every server first.");
    await setTimeout(100);
  }
}

async function restore({ settings, args: [typed = ""], flags }: Invocation) {
  const backup = await readBackup(await openInput(typed));
  const { db, close } = await openCheckedDatabase(settings);
  try {
    if (settings.DATABASE_URL) await refuseWhileServed(db);
    await restoreBackup(db, backup, flags.includes("--replace"));
    console.log(`Restored the backup of ${backup.header.createdAt}: ${await describeContents(db)}.`);
  } finally {
    await close();
  }
}

export const run = (invocation: Invocation) =>
  restore(invocation).catch((error: unknown) => {
    throw error instanceof SetupError ? new SetupError(`${error.message}\nNothing was changed.`) : error;
  });
