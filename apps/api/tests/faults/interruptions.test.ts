import assert from "node:assert/strict";
import { test } from "node:test";
import { SERVER_ACTOR } from "@pickleball/shared";
import { drizzle } from "drizzle-orm/node-postgres";

import { HealingPool } from "../../src/database/healingPool.ts";
import { DatabaseUnreachable, isOutage } from "../../src/database/outage.ts";
import { runSessionCommand } from "../../src/modules/sessions/application/runCommands.ts";
import { currentGames, read, score, startSession } from "../modules/sessions/support.ts";
import { eventually } from "../support/client.ts";
import { openTestDatabase, POSTGRES_URL } from "../support/testDatabase.ts";
import { startTestServer } from "../support/testServer.ts";
import { connectPhone } from "./connectedPhone.ts";

/** A server whose next transaction is run by `faults.shift()`, if there is one. */
async function startFaultyServer(t) {
  const database = await openTestDatabase();
  const transact = database.db.transaction.bind(database.db);
  const faults = [];
  database.db.transaction = (work) => (faults.shift() ?? ((run) => run()))(() => transact(work));
  const server = await startTestServer({ database, environment: { LOG_LEVEL: "silent" } });
  t.after(server.close);
  const host = await server.signUp("Host");
  return { server, faults, host };
}

const fail = () => Promise.reject(new DatabaseUnreachable());

test("an auto-advance that fails is tried again", async (t) => {
  const { server, faults, host } = await startFaultyServer(t);
  const session = await startSession(host, { autoAdvance: true });
  faults.push((run) => run(), fail, fail);
  const final = { type: "score", gameId: currentGames(session)[0].id, scoreA: 11, scoreB: 2 };
  await runSessionCommand(server.deps, session.id, SERVER_ACTOR, final);
  await eventually(async () => (await read(host, session)).rounds.length === 2);
  assert.deepEqual(faults, []);
});

test("a score whose commit was never confirmed still reaches other phones", async (t) => {
  const { server, faults, host } = await startFaultyServer(t);
  const session = await startSession(host);
  const phone = await connectPhone(t, host, server.url, session.id);
  faults.push((run) => run().then(fail));
  assert.equal((await score(host, currentGames(session)[0], 11, 2)).status, 503);
  await eventually(() => phone.firstGame().scoreB === 2);
  await phone.hangUp();
});

test(
  "a connection that breaks as its transaction begins is replaced",
  { skip: !POSTGRES_URL && "needs TEST_DATABASE_URL" },
  async (t) => {
    const pool = new HealingPool({ connectionString: POSTGRES_URL, max: 1, connectionTimeoutMillis: 10_000 });
    t.after(() => pool.end());
    const transact = (query) => drizzle(pool).transaction((tx) => tx.execute(query));
    pool.once("acquire", (client) => client.connection.stream.destroy());
    await assert.rejects(transact("select 1"), isOutage);
    await assert.rejects(transact("select pg_terminate_backend(pg_backend_pid())"), isOutage);
    await assert.rejects(transact("select 1 / 0"), (error) => !isOutage(error));
    assert.equal((await transact("select 1")).rowCount, 1);
  }
);
