import { execFile } from "node:child_process";
import { rmSync } from "node:fs";

import { shippedPath } from "../../src/paths.ts";
import { createPostgresDatabase, POSTGRES_URL } from "../support/testDatabase.ts";
import { makeScratchFolder } from "../support/testServer.ts";

/** The command line in a process of its own. Resolves to `{ code, stdout, stderr, bytes }`. */
export function runCommand(words, environment = {}, input = undefined) {
  return new Promise((resolve) => {
    const env = { PORT: "0", VENUE_CATALOG: "none", ...environment };
    const child = execFile(
      process.execPath,
      ["--import", "tsx", "apps/api/src/main.ts", ...words],
      { cwd: shippedPath(""), env, encoding: "buffer", maxBuffer: Infinity, timeout: 120_000 },
      (_error, bytes, stderr) =>
        resolve({ code: child.exitCode, stdout: `${bytes}`, stderr: `${stderr}`, bytes })
    );
    child.stdin.on("error", () => {}).end(input);
  });
}

const scratchFolders = [];
process.once("exit", () => {
  for (const folder of scratchFolders) rmSync(folder, { recursive: true, force: true });
});

/** Deleted when the process ends, by which time the servers that used it have been closed. */
export function useScratchFolder() {
  scratchFolders.push(makeScratchFolder());
  return scratchFolders.at(-1);
}

/** The settings for an empty database: on PostgreSQL when the tests have one, else embedded. */
export async function useStorage(isPostgres = Boolean(POSTGRES_URL)) {
  const DATA_DIR = useScratchFolder();
  if (!isPostgres) return { environment: { DATA_DIR }, drop: async () => {} };
  const { url, drop } = await createPostgresDatabase();
  return { environment: { DATA_DIR, DATABASE_URL: url }, drop };
}
