import { readFile, stat } from "node:fs/promises";
import { Refusal } from "@pickleball/shared";

import { readSiteFile } from "../modules/venues/domain/catalog/readSiteFile.ts";
import { describeSkipped } from "../operator/importSites.ts";
import { runJob } from "../operator/runJob.ts";
import { SetupError } from "../settings.ts";
import type { Invocation } from "./catalog.ts";
import { resolveTypedPath } from "./commandLine.ts";

const MOST_MEGABYTES = 200;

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

export async function run({ settings, args: [name = ""] }: Invocation) {
  const file = await readSites(resolveTypedPath(name));
  console.log(`Read ${file.sites.length.toLocaleString("en-US")} sites`);
  if (file.sites.length === 0) {
    for (const line of describeSkipped(file.skipped)) console.log(line);
    throw new SetupError("The file has no venue that can be imported.");
  }
  await runJob(settings, "importSites", file, console.log);
}
