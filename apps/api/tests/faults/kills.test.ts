import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { spawnServer } from "../support/serverProcess.ts";
import { createPostgresDatabase, POSTGRES_URL } from "../support/testDatabase.ts";
import { makeScratchFolder } from "../support/testServer.ts";
import { audit, awaitAdvances } from "./audit.ts";
import { startTraffic } from "./traffic.ts";

const KILLS = Number(process.env.KILLS ?? 3);

test(`${KILLS} kills of a server under load lose no acknowledged write, and apply none twice`, async (t) => {
  const database = POSTGRES_URL && (await createPostgresDatabase());
  const environment = { DATA_DIR: makeScratchFolder(), DATABASE_URL: database?.url };
  let server = await spawnServer(environment);
  const traffic = await startTraffic(server);
  t.after(async () => {
    traffic.abandon();
    await server.close("SIGKILL");
    await database?.drop();
    rmSync(environment.DATA_DIR, { recursive: true });
  });

  let pendingAdvances = 0;
  for (let kill = 0; kill < KILLS; kill++) {
    await traffic.flow();
    await sleep(Math.random() * 2000);
    await server.close("SIGKILL");
    // Its port may be given to another test's server.
    traffic.url = null;
    server = await spawnServer(environment);
    // Before anyone's retry arrives, so that it is the server that catches up.
    pendingAdvances += await awaitAdvances(server.url, traffic);
    traffic.url = server.url;
  }
  t.diagnostic(JSON.stringify({ ...(await audit(traffic)), pendingAdvances }));
  assert.deepEqual(new Set(traffic.failures), new Set(["no answer"]));
});
