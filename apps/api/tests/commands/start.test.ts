import assert from "node:assert/strict";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { createServer } from "node:net";
import { join } from "node:path";
import { test } from "node:test";

import { readSettings } from "../../src/settings.ts";
import { ok } from "../support/client.ts";
import { findFreePort } from "../support/freePort.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { POSTGRES_URL } from "../support/testDatabase.ts";
import { runCommand, useScratchFolder, useStorage } from "./support.ts";

async function assertRefused(environment, message) {
  const { code, stderr } = await runCommand([], environment);
  assert.match(stderr, message);
  assert.doesNotMatch(stderr, /^\s+at |hunter2/m, "neither a stack nor a password");
  assert.equal(code, 1);
}

test("a setting that can't work stops the start with a message that names it", async (t) => {
  const { environment, drop } = await useStorage();
  const taken = createServer().listen(0, "127.0.0.1");
  await once(taken, "listening");
  t.after(() => taken.close() && drop());
  const file = join(useScratchFolder(), "file");
  writeFileSync(file, "");
  const nowhere = `user:hunter2@127.0.0.1:${await findFreePort()}`;
  await Promise.all([
    assertRefused({ PORT: "80 80", DATABASE_URL: `mysql://${nowhere}` }, /PORT: .*\n.*DATABASE_URL: /),
    assertRefused({ DATA_DIR: join(file, "data") }, /^DATA_DIR must be a folder/),
    assertRefused({ DATABASE_URL: `postgres://${nowhere}/club` }, /DATABASE_URL.*ECONNREFUSED/),
    assertRefused({ ...environment, PORT: taken.address().port }, /^PORT \d+ is in use/).then(() =>
      assertRefused({ ...environment, REDIS_URL: `redis://${nowhere}` }, /REDIS_URL/)
    )
  ]);
});

test("data is never kept where npm would delete it", () => {
  for (const DATA_DIR of ["/srv/node_modules/pickleball-organizer/data", "/home/ann/.npm/_npx/1a2b/data"])
    assert.throws(() => readSettings({ DATA_DIR }), /npm deletes.*DATA_DIR/);
});

test("spaces around a setting are dropped, and a blank one is unset", () => {
  const settings = readSettings({ HOST: " localhost\r", PORT: " ", DATABASE_URL: "" });
  assert.deepEqual([settings.HOST, settings.PORT, settings.DATABASE_URL], ["localhost", 3000, undefined]);
});

test("servers that start together migrate and load the catalog once", { skip: !POSTGRES_URL }, async (t) => {
  const { environment, drop } = await useStorage();
  const servers = await Promise.all(
    [1, 2, 3].map(() => spawnServer({ ...environment, VENUE_CATALOG: "shipped" }))
  );
  t.after(() => Promise.all(servers.map((server) => server.close())).then(drop));
  const found = await Promise.all(servers.map(({ nobody }) => ok(nobody.get("/venues?q=Seattle"))));
  for (const each of found) assert.deepEqual(each, found[0]);
  const places = found[0].items.map(({ lat, lng }) => `${lat},${lng}`);
  assert.ok(places.length > 1);
  assert.equal(new Set(places).size, places.length);
});
