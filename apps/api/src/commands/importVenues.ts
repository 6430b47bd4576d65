import { readFile, stat } from "node:fs/promises";
import { resolve } from "node:path";

import { Refusal } from "@pickleball/shared";

import { createDeps } from "../createDeps.ts";
import { openDatabase } from "../database/open.ts";
import { createMailer } from "../mailer.ts";
import { importVenues, loadShippedVenues } from "../modules/venues/application/importVenues.ts";
import { readSiteFile } from "../modules/venues/domain/catalog/readSiteFile.ts";
import type { Skipped } from "../modules/venues/domain/catalog/site.ts";
import { groupBy } from "../modules/venues/domain/groupBy.ts";
import { createLocalBus } from "../realtime/bus.ts";
import { SetupError } from "../settings.ts";
import { runCommand } from "./runCommand.ts";

const MOST_MEGABYTES = 200;
const MOST_EXAMPLES = 5;

const counted = (count: number) => count.toLocaleString("en-US");

async function readSites(path: string) {
  const stats = await stat(path).catch(() => undefined);
  if (!stats?.isFile()) throw new SetupError(`There is no file at ${path}.`);
  if (stats.size > MOST_MEGABYTES * 1e6) {
    throw new SetupError(
      `The file is over ${MOST_MEGABYTES} MB. Export only what is tagged sport=pickleball.`
    );
  }
  try {
    return readSiteFile(new TextDecoder().decode(await readFile(path)));
  } catch (error) {
    throw error instanceof Refusal ? new SetupError(`${error.message} Nothing was imported.`) : error;
  }
}

function printSkipped(skipped: Skipped[]) {
  for (const [cause, rows] of groupBy(skipped, (row) => row.cause)) {
    const examples = rows.slice(0, MOST_EXAMPLES).map((row) => row.where);
    console.log(
      `Skipped ${counted(rows.length)}, ${cause}: ${examples.join(", ")}${rows.length > MOST_EXAMPLES ? ", …" : ""}`
    );
  }
}

await runCommand(async (settings) => {
  const [name, ...extra] = process.argv.slice(2);
  if (!name || name === "--help" || extra.length > 0) {
    throw new SetupError("Usage: npm run venues:import -- FILE\nFILE is a CSV, Overpass JSON or GeoJSON.");
  }
  // npm runs scripts from the project's root, wherever the command was typed.
  const file = await readSites(resolve(process.env.INIT_CWD ?? "", name));
  console.log(`Read ${counted(file.sites.length)} sites`);
  if (file.sites.length === 0) {
    printSkipped(file.skipped);
    throw new SetupError("The file has no venue that can be imported.");
  }

  const database = await openDatabase(settings).catch((error: unknown) => {
    if (!(error instanceof SetupError) || settings.DATABASE_URL) throw error;
    throw new SetupError(
      `The server is running on ${settings.DATA_DIR}, and the embedded database takes one process at a time.\n` +
        "Stop the server, import, and start it again. On PostgreSQL it can keep running."
    );
  });
  try {
    const deps = createDeps(database.db, createLocalBus(), {
      settings,
      features: [],
      now: () => new Date(),
      sendMail: createMailer(settings),
      reportFault: console.error
    });
    await loadShippedVenues(deps);
    const { added, updated, unchanged, skipped } = await importVenues(deps, file, (saved, total) =>
      console.log(`Saved ${counted(saved)} of ${counted(total)} venues`)
    );
    printSkipped(skipped);
    console.log(
      `${counted(added.length)} added, ${counted(updated.length)} updated, ${counted(unchanged)} unchanged, ${counted(skipped.length)} skipped`
    );
  } finally {
    await database.close();
  }
});
