import assert from "node:assert/strict";
import { execFile, spawn } from "node:child_process";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import { pathToFileURL } from "node:url";
import { promisify } from "node:util";
import sharp from "sharp";

import { shippedPath } from "../../apps/api/src/paths.ts";
import { useScratchFolder } from "../../apps/api/tests/commands/support.ts";
import { currentGames, guests, score, startSession } from "../../apps/api/tests/modules/sessions/support.ts";
import { eventually, ok, signUpAt } from "../../apps/api/tests/support/client.ts";

const readManifest = (folder) => JSON.parse(readFileSync(shippedPath(`${folder}package.json`), "utf8"));
const { name, version, dependencies } = readManifest("");

// As in an operator's shell: nothing of this checkout's npm run, and none of a developer's settings.
const env = Object.fromEntries(
  Object.entries(process.env).filter(
    ([key]) => !/^(npm_|INIT_CWD|NODE_TEST|(DATABASE|REDIS|SMTP)_URL|DATA_DIR|HOST$)/.test(key)
  )
);
env.npm_config_yes = "false";
const runIn = async (cwd, program, ...args) =>
  (await promisify(execFile)(program, args, { cwd, env, maxBuffer: Infinity })).stdout;

async function install(source) {
  const folder = useScratchFolder();
  writeFileSync(join(folder, "package.json"), "{}");
  await runIn(folder, "npm", "install", source);
  return folder;
}

async function serve(t, cwd) {
  const child = spawn("npx", [name], { cwd, env: { ...env, PORT: "0" }, detached: true });
  let [output, isRunning] = ["", true];
  // Its output closes only when the server has ended too.
  child.on("close", () => (isRunning = false));
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (data) => (output += data));
  t.after(() => isRunning && process.kill(-child.pid, "SIGKILL"));
  await eventually(() => /ready at/.test(output) || !isRunning, "the server to start", 120_000);
  assert.match(output, /ready at/);
  const url = output.match(/ready at (\S+)/)[1];
  const readCode = () => eventually(() => output.match(/^Mail for .*(\d{6})$/m)?.[1]);
  const stop = () => child.kill() && eventually(() => !isRunning, "the server to stop with npx", 30_000);
  return { url, stop, host: await signUpAt(url, readCode, "Host") };
}

async function playSession(host) {
  let session = await startSession(host, {
    format: "americano",
    players: guests(8),
    courts: 2,
    autoAdvance: false
  });
  for (const afterRound of [1, 2, 3]) {
    for (const game of currentGames(session)) await ok(score(host, game, 11, 7));
    if (afterRound < 3) session = await ok(host.post(`/sessions/${session.id}/advance`, { afterRound }));
  }
  assert.equal((await ok(host.post(`/sessions/${session.id}/finish`))).status, "finished");
  const { items } = await ok(host.get(`/sessions/${session.id}/standings`));
  assert.deepEqual(
    items.map((row) => row.wins + row.losses),
    Array(8).fill(3)
  );
}

async function checkInstalled(t, folder) {
  const installed = readdirSync(join(folder, "node_modules"));
  assert.deepEqual(
    installed.filter((it) => /expo|react|tsx|esbuild|typescript/.test(it)),
    []
  );
  for (const credits of ["catalog/README.md", "dist/LICENCES.txt"])
    assert.ok(existsSync(join(folder, "node_modules", name, "apps/api", credits)), credits);
  assert.equal(await runIn(folder, "npx", name, "--version"), `${version}\n`);

  const { url, host, stop } = await serve(t, folder);
  const page = await ok(host.get("/"));
  const scripts = [...page.matchAll(/<script src="([^"]+)"/g)].map(([, path]) => path);
  assert.ok(scripts.length > 0);
  // Expo puts fonts under a folder named node_modules, which npm is inclined to leave out.
  const built = readdirSync(shippedPath("apps/mobile/dist"), { recursive: true });
  const shipped = readdirSync(join(folder, "node_modules", name, "apps/mobile/dist"), { recursive: true });
  assert.equal(shipped.length, built.filter((file) => file !== ".built").length);
  for (const path of scripts)
    assert.match((await fetch(url + path)).headers.get("content-type"), /javascript/);

  await playSession(host);
  assert.ok((await ok(host.get("/venues?q=Seattle"))).items.length > 0);
  await ok(host.post("/me/passkeys/options"));
  const photo = await sharp({ create: { width: 64, height: 64, channels: 3, background: "lime" } })
    .png()
    .toBuffer();
  await ok(host.put("/me/photo", { base64: photo.toString("base64") }));
  assert.match(await runIn(folder, "npx", name, "backup", "club.gz"), /^Saved/);
  await stop();
  assert.deepEqual(readdirSync(join(folder, "data")), ["database", "lock"]);

  const elsewhere = useScratchFolder();
  const bin = join(folder, "node_modules/.bin", name);
  assert.match(await runIn(elsewhere, bin, "restore", join(folder, "club.gz")), /1 account, 1 session,/);
}

test("the package depends on the versions that the server is tested with", () => {
  const tested = readManifest("apps/api/").dependencies;
  for (const [dependency, pin] of Object.entries(dependencies)) assert.equal(pin, tested[dependency]);
});

test("the tarball installs elsewhere, serves the app, runs a session and backs it up", async (t) => {
  const folder = useScratchFolder();
  const [{ filename }] = JSON.parse(
    await runIn(shippedPath(""), "npm", "pack", "--json", "--pack-destination", folder)
  );
  await checkInstalled(t, await install(join(folder, filename)));
});

const skip =
  !process.env.TEST_GIT_INSTALL && "installs and builds the last commit afresh: set TEST_GIT_INSTALL=1";
test("a git URL installs with no earlier build, and does the same", { skip }, async (t) => {
  await checkInstalled(t, await install(`git+${pathToFileURL(shippedPath(""))}#HEAD`));
});
