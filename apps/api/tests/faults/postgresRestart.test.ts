import assert from "node:assert/strict";
import { after, describe, test, before } from "node:test";
import { sessionTopic } from "@pickleball/shared";

import { read, startSession } from "../modules/sessions/support.ts";
import { eventually } from "../support/client.ts";
import { lacksOwnPostgres, startOwnPostgres } from "../support/ownPostgres.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { audit } from "./audit.ts";
import { connectPhone } from "./connectedPhone.ts";
import { startTraffic } from "./traffic.ts";

const TRY_AGAIN_LATER = 1013;

describe("a server outlives its PostgreSQL", { skip: lacksOwnPostgres }, () => {
  let postgres, server;
  before(async () => {
    postgres = await startOwnPostgres();
    server = await spawnServer({ DATABASE_URL: postgres.url });
  });
  after(() => server.close("SIGKILL").then(postgres.remove));

  test("fast and immediate restarts under load give only 503s, and lose nothing", async (t) => {
    const traffic = await startTraffic(server);
    t.after(traffic.abandon);
    for (let restart = 0; restart < Number(process.env.RESTARTS ?? 4); restart++) {
      await traffic.flow();
      await postgres.stop(restart % 2 ? "immediate" : "fast");
      await postgres.start();
    }
    await traffic.flow();
    t.diagnostic(JSON.stringify(await audit(traffic)));
    assert.deepEqual(new Set(traffic.failures), new Set([503]));
  });

  test("meanwhile nobody is signed out, and a phone keeps its score until it can be saved", async (t) => {
    const host = await server.signUp("Host");
    const session = await startSession(host);
    const phone = await connectPhone(t, host, server.url, session.id);
    const following = await host.connect();

    await postgres.stop("immediate");
    const { status, headers } = await host.get("/me");
    assert.deepEqual([status, headers.get("retry-after")], [503, "1"]);
    assert.equal((await server.nobody.get("/health")).status, 503);
    following.send({ type: "subscribe", topic: sessionTopic(session.id) });
    assert.equal(await following.closed, TRY_AGAIN_LATER);
    assert.equal(await (await host.connect()).closed, TRY_AGAIN_LATER);
    await phone.score(11, 4);
    await eventually(() => phone.statuses.filter((it) => it === 503).length >= 2);

    await postgres.start();
    await eventually(() => phone.ledger.read().outbox.length === 0);
    assert.deepEqual(phone.ledger.read().refused, []);
    assert.equal((await read(host, session)).rounds[0].games[0].scoreB, 4);
  });
});
