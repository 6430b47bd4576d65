import assert from "node:assert/strict";
import fs from "node:fs";
import { syncBuiltinESMExports } from "node:module";
import { after, test } from "node:test";
import { sql } from "drizzle-orm";

import { openEmbedded } from "../../src/database/embedded.ts";
import { createClient, eventually, ok } from "../support/client.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { makeScratchFolder } from "../support/testServer.ts";

const DATA_DIR = makeScratchFolder();
after(() => fs.rmSync(DATA_DIR, { recursive: true }));

test("every commit is synced to disk", async (t) => {
  const { db, close } = await openEmbedded(DATA_DIR);
  t.after(close);
  await db.execute(sql`create table probe (n int)`);
  const fsync = t.mock.method(fs, "fsyncSync");
  syncBuiltinESMExports();
  for (let n = 1; n <= 5; n++) {
    await db.execute(sql`insert into probe values (1)`);
    assert.ok(fsync.mock.callCount() >= n);
  }
});

test("a queue of queries lets other work in between them", async (t) => {
  const { db, close } = await openEmbedded(DATA_DIR);
  t.after(close);
  let done = 0;
  const queries = Array.from({ length: 20 }, () => db.execute(sql`select 1`).then(() => done++));
  await new Promise(setImmediate);
  assert.ok(done < 5);
  await Promise.all(queries);
});

test("a second process is refused, and a killed one loses nothing and leaves no lock", async (t) => {
  const first = await spawnServer({ DATA_DIR });
  t.after(() => first.close());
  const ann = await first.signUp("Ann");
  await assert.rejects(spawnServer({ DATA_DIR }), /Another process is using/);
  await first.close("SIGKILL");

  const second = await spawnServer({ DATA_DIR });
  t.after(() => second.close());
  assert.equal((await ok(createClient(second.url, ann.token).get("/me"))).displayName, "Ann");
});

test("the database is tidied every quarter of an hour", async (t) => {
  t.mock.timers.enable({ apis: ["setInterval"] });
  const { db, close } = await openEmbedded(DATA_DIR);
  t.after(close);
  await db.execute(sql`create table tidied as select generate_series(1, 7)`);
  t.mock.timers.tick(15 * 60_000);
  const countedRows = async () =>
    (await db.execute(sql`select reltuples from pg_class where relname = 'tidied'`)).rows[0];
  await eventually(async () => (await countedRows()).reltuples === 7);
});
