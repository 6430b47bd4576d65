import { execFile } from "node:child_process";
import { existsSync, readdirSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";

import { findFreePort } from "./freePort.ts";
import { POSTGRES_URL } from "./testDatabase.ts";

const DEBIAN_HOME = "/usr/lib/postgresql";
const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME) : [];
export const postgresPrograms = [
  ...process.env.PATH.split(":"),
  ...versions.map((it) => join(DEBIAN_HOME, it, "bin"))
].find((folder) => existsSync(join(folder, "initdb")));

export const lacksOwnPostgres = !(POSTGRES_URL && postgresPrograms) && "needs TEST_DATABASE_URL and initdb";

function run(program, ...args) {
  // PostgreSQL refuses to run as root.
  const [file, ...rest] = [
    ...(process.getuid() === 0 ? ["runuser", "-u", "postgres", "--"] : []),
    join(postgresPrograms, program),
    ...args
  ];
  return promisify(execFile)(file, rest, { cwd: tmpdir() });
}

/** A PostgreSQL that a test may stop and start. `stop` takes pg_ctl's mode: "immediate" is a crash. */
export async function startOwnPostgres() {
  const port = await findFreePort();
  const folder = join(tmpdir(), `pickleball-postgres-${process.pid}-${port}`);
  await run("initdb", "-A", "trust", "-E", "UTF8", "-U", "postgres", "--no-sync", folder);
  const options = `-p ${port} -k ${folder} -c listen_addresses=127.0.0.1`;
  const postgres = {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start: () => run("pg_ctl", "start", "-D", folder, "-l", join(folder, "log"), "-o", options),
    stop: (mode) => run("pg_ctl", "stop", "-D", folder, "-m", mode),
    remove: () => postgres.stop("immediate").finally(() => rmSync(folder, { recursive: true }))
  };
  await postgres.start();
  return postgres;
}
