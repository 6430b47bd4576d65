// Node 20's runner does not find TypeScript files by itself.
import { spawnSync } from "node:child_process";
import { readdirSync } from "node:fs";
import { join } from "node:path";

const [folder, ...flags] = process.argv.slice(2);
const files = readdirSync(folder, { recursive: true })
  .filter((file) => file.endsWith(".test.ts"))
  .map((file) => join(folder, file))
  .sort();
const args = ["--import", "tsx", "--test", "--test-reporter=spec", ...flags, ...files];
process.exit(spawnSync(process.execPath, args, { stdio: "inherit" }).status ?? 1);
