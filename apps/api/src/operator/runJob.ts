import { existsSync } from "node:fs";
import { join } from "node:path";

import { createDeps } from "../createDeps.ts";
import { createMailer } from "../mailer.ts";
import { openCheckedDatabase } from "../openCheckedDatabase.ts";
import { createLocalBus } from "../realtime/bus.ts";
import { SetupError, type Settings } from "../settings.ts";
import { handOverJob } from "./hatch.ts";
import type { Say } from "./job.ts";
import { jobs, type JobInput, type JobName } from "./jobs.ts";

/** Runs a job here or, when a server holds the embedded database, in that server. */
export async function runJob<Name extends JobName>(
  settings: Settings,
  name: Name,
  input: JobInput<Name>,
  say: Say
) {
  const { DATABASE_URL, DATA_DIR } = settings;
  // Run from the wrong folder, a backup would otherwise succeed and hold nothing.
  if (!DATABASE_URL && name !== "importSites" && !existsSync(join(DATA_DIR, "database")))
    throw new SetupError(
      `There is no database in ${DATA_DIR}. Set DATA_DIR or DATABASE_URL as for the server.`
    );

  const database = await openCheckedDatabase(settings).catch(async (error: unknown) => {
    if (DATABASE_URL || !(await handOverJob(DATA_DIR, name, input, say))) throw error;
  });
  if (!database) return;
  const deps = createDeps(database.db, createLocalBus(), {
    settings,
    features: [],
    now: () => new Date(),
    sendMail: createMailer(settings),
    reportFault: console.error
  });
  await jobs[name]({ deps, db: database.db }, input, say).finally(database.close);
}
