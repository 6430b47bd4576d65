import { execFile } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after } from "node:test";
import { promisify } from "node:util";

const APP = join(__dirname, "../..");
const MODULES = join(APP, "../../node_modules");
const INPUTS = ["app.config.ts", "react-native.config.js", "package.json", "config", "assets"];

/** A copy of the app's configuration in a temporary folder, so that nothing is written to the checkout. */
export function copyProject(settings = {}, files = {}) {
  const folder = mkdtempSync(join(tmpdir(), "pickleball-project-"));
  after(() => rmSync(folder, { recursive: true }));
  for (const input of INPUTS) cpSync(join(APP, input), join(folder, input), { recursive: true });
  for (const [name, text] of Object.entries(files)) writeFileSync(join(folder, name), text);
  symlinkSync(MODULES, join(folder, "node_modules"));

  const { PATH, HOME } = process.env;
  const env = { PATH, HOME, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", ...settings };
  const run = async (command) => {
    const [program, ...args] = command.split(" ");
    return (await promisify(execFile)(join(MODULES, ".bin", program), args, { cwd: folder, env })).stdout;
  };
  const askAutolinking = async (question) =>
    JSON.parse(await run(`expo-modules-autolinking ${question} --json`));

  return {
    run,
    path: (name) => join(folder, name),
    read: (name) => readFileSync(join(folder, name), "utf8"),
    /** The name of each package whose native code goes into the build. */
    async listLinked(platform) {
      const [native, expo] = await Promise.all([
        askAutolinking(`react-native-config --platform ${platform}`),
        askAutolinking(`resolve --platform ${platform === "ios" ? "apple" : platform}`)
      ]);
      return [...Object.keys(native.dependencies), ...expo.modules.map((it) => it.packageName)];
    }
  };
}
