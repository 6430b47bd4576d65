import { randomUUID } from "node:crypto";
import { createWriteStream, existsSync, statSync } from "node:fs";
import { rename, rm } from "node:fs/promises";
import { join } from "node:path";
import type { Writable } from "node:stream";
import { pipeline } from "node:stream/promises";
import { constants, createGzip } from "node:zlib";

import { writeLine } from "../backup/lines.ts";
import { runJob } from "../operator/runJob.ts";
import { SetupError, type Settings } from "../settings.ts";
import type { Invocation } from "./catalog.ts";
import { resolveTypedPath } from "./commandLine.ts";

async function backUpTo(settings: Settings, output: Writable) {
  // Ids and photos hardly shrink, so a harder try would cost several times the work for little.
  const gzip = createGzip({ level: constants.Z_BEST_SPEED });
  const outcomes = await Promise.allSettled([
    pipeline(gzip, output),
    runJob(settings, "backUp", null, (line) => writeLine(gzip, line)).then(
      () => gzip.end(),
      (error: Error) => gzip.destroy(error)
    )
  ]);
  for (const outcome of outcomes) if (outcome.status === "rejected") throw outcome.reason;
}

function choosePath(typed: string) {
  const given = resolveTypedPath(typed);
  const name = `pickleball-${new Date().toISOString().slice(0, 19).replaceAll(":", "")}Z.backup.gz`;
  const isFolder = /[\\/]$/.test(typed) || (existsSync(given) && statSync(given).isDirectory());
  const path = isFolder ? join(given, name) : given;
  if (existsSync(path)) throw new SetupError(`${path} exists. Choose another name, or delete it first.`);
  return path;
}

/** The file gets its name only once it is whole and on the disk. */
async function backUpToFile(settings: Settings, path: string) {
  const draft = `${path}.${randomUUID().slice(0, 8)}.partial`;
  try {
    await backUpTo(settings, createWriteStream(draft, { flags: "wx", mode: 0o600, flush: true }));
    await rename(draft, path);
  } finally {
    await rm(draft).catch(() => {});
  }
  console.log(`Saved ${path} (${(statSync(path).size / 1e6).toFixed(1)} MB)`);
}

export async function run({ settings, args: [typed = "."] }: Invocation) {
  if (typed === "-" && process.stdout.isTTY)
    throw new SetupError("Send standard output to a file or a program.");
  try {
    await (typed === "-" ? backUpTo(settings, process.stdout) : backUpToFile(settings, choosePath(typed)));
  } catch (error) {
    const { syscall, message } = error as NodeJS.ErrnoException;
    throw syscall ? new SetupError(`The backup could not be written. ${message}`) : error;
  }
}
