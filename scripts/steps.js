import { spawnSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

export const fromRoot = (path) => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const listFiles = (path) =>
  statSync(path).isDirectory()
    ? readdirSync(path)
        .sort()
        .flatMap((name) => listFiles(join(path, name)))
    : [path];

export function run(command, options) {
  const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" };
  const { status } = spawnSync(command, {
    shell: true,
    // Standard output is kept for what was asked for, such as a backup or the name of a tarball.
    stdio: ["ignore", process.stderr, "inherit"],
    cwd: fromRoot(""),
    env,
    ...options
  });
  if (status !== 0) process.exit(status ?? 1);
}

/** Runs `step` unless its stamp says that it has already run on these very inputs. */
export async function unlessFresh(stampPath, inputs, step) {
  const hash = createHash("sha256");
  for (const file of inputs.map(fromRoot).flatMap(listFiles)) hash.update(file).update(readFileSync(file));
  const [stamp, digest] = [fromRoot(stampPath), hash.digest("hex")];
  if (existsSync(stamp) && readFileSync(stamp, "utf8") === digest) return;
  await step();
  writeFileSync(stamp, digest);
}
