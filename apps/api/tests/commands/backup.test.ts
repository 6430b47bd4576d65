import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { after, test } from "node:test";

import { addPhoto } from "../backup/support.ts";
import { currentGames, read, score, startSession } from "../modules/sessions/support.ts";
import { createClient, ok } from "../support/client.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { runCommand, useScratchFolder, useStorage } from "./support.ts";

const [source, target] = [await useStorage(), await useStorage()];
const server = await spawnServer(source.environment);
after(() => server.close().then(() => Promise.all([source.drop(), target.drop()])));
const host = await server.signUp("Host");
const photoUrl = await addPhoto(host);
const session = await startSession(host, { autoAdvance: false });
await ok(score(host, currentGames(session)[0], 11, 9));

test("a running server is backed up to a private file, which restores only where none runs", async (t) => {
  const folder = useScratchFolder();
  assert.match((await runCommand(["backup", folder], source.environment)).stdout, /^Saved .*backup\.gz/);
  const [file, ...others] = readdirSync(folder).map((name) => join(folder, name));
  assert.deepEqual([statSync(file).mode & 0o777, others], [0o600, []]);

  const [again, underServer, piped] = await Promise.all([
    runCommand(["backup", file], source.environment),
    runCommand(["restore", file, "--replace"], source.environment),
    runCommand(["restore", "-"], target.environment, readFileSync(file))
  ]);
  assert.deepEqual([again.code, underServer.code, piped.code], [1, 1, 0]);
  assert.match(again.stderr, /exists/);
  assert.match(underServer.stderr, /Another process is using.*Nothing was changed/s);
  assert.match(piped.stdout, /1 account, 1 session, 0 venues/);

  const restored = await spawnServer(target.environment);
  t.after(() => restored.close());
  assert.deepEqual(await read(createClient(restored.url, host.token), session), await read(host, session));
  assert.equal((await fetch(restored.url + photoUrl)).status, 200);
});

test("a backup that fails leaves nothing behind, and the server carries on", async () => {
  const folder = useScratchFolder();
  const [wrongFolder, unwritable] = await Promise.all([
    runCommand(["backup", folder], { DATA_DIR: join(folder, "data") }),
    runCommand(["backup", join(folder, "missing/club.gz")], source.environment)
  ]);
  assert.deepEqual([wrongFolder.code, unwritable.code, readdirSync(folder)], [1, 1, []]);
  assert.match(wrongFolder.stderr, /no database in .*DATA_DIR/);
  assert.match(unwritable.stderr, /^The backup could not be written/);
  const { code, bytes } = await runCommand(["backup", "-"], source.environment);
  assert.deepEqual([code, bytes.toString("hex", 0, 2)], [0, "1f8b"]);
});

test("a server takes jobs only for the embedded database, and only with the key from DATA_DIR", async () => {
  const keyFile = join(source.environment.DATA_DIR, "operator.json");
  if (source.environment.DATABASE_URL) return assert.ok(!existsSync(keyFile));
  assert.equal(statSync(keyFile).mode & 0o777, 0o600);
  const { port } = JSON.parse(readFileSync(keyFile, "utf8"));
  for (const token of [undefined, host.token])
    assert.equal(
      (await createClient(`http://127.0.0.1:${port}`, token).post("/", { name: "backUp" })).status,
      404
    );
});
