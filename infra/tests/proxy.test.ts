import assert from "node:assert/strict";
import { once } from "node:events";
import { test } from "node:test";
import { sessionTopic, SOCKET_PATH } from "@pickleball/shared";
import WebSocket from "ws";

import { FAILED_SIGN_INS } from "../../apps/api/src/modules/accounts/http/signInRoutes.ts";
import { useStorage } from "../../apps/api/tests/commands/support.ts";
import { currentGames, startSession } from "../../apps/api/tests/modules/sessions/support.ts";
import { eventually } from "../../apps/api/tests/support/client.ts";
import { spawnServer } from "../../apps/api/tests/support/serverProcess.ts";
import { POSTGRES_URL } from "../../apps/api/tests/support/testDatabase.ts";
import { lacksRedis, startOwnRedis } from "../../apps/api/tests/support/testRedis.ts";
import { lacksCaddy, startCaddy } from "./caddy.ts";

const skip = (!POSTGRES_URL && "needs TEST_DATABASE_URL") || lacksRedis() || lacksCaddy();

async function follow(caddy, token, session) {
  const socket = new WebSocket(`wss://localhost:${caddy.port}${SOCKET_PATH}`, caddy.tls);
  const heard = [];
  socket.on("message", (data) => heard.push(`${data}`)).on("error", () => {});
  await once(socket, "open");
  socket.send(JSON.stringify({ type: "hello", token }));
  socket.send(JSON.stringify({ type: "subscribe", topic: sessionTopic(session.id) }));
  await eventually(() => heard.some((message) => message.includes("subscribed")));
  return { socket, hearsOf: (id) => eventually(() => heard.some((message) => message.includes(id))) };
}

test("two servers behind the shipped proxy", { skip }, async (t) => {
  const [{ environment, drop }, redis] = await Promise.all([useStorage(), startOwnRedis()]);
  const settings = { ...environment, REDIS_URL: redis.url, TRUST_PROXY: "loopback" };
  const servers = await Promise.all([spawnServer(settings), spawnServer(settings)]);
  t.after(() => Promise.all([redis.stop(), ...servers.map((server) => server.close("SIGKILL"))]).then(drop));
  const caddy = await startCaddy(servers);
  t.after(caddy.stop);
  const host = await servers[0].signUp("Host");
  const { token } = host;
  const session = await startSession(host, { autoAdvance: false });
  const [game] = currentGames(session);
  const score = (scoreB) =>
    caddy.call("POST", `/games/${game.id}/score`, { token, body: { scoreA: 11, scoreB } });

  await t.test("a score sent over TLS reaches the sockets on both", async () => {
    const phones = [await follow(caddy, token, session), await follow(caddy, token, session)];
    const { status, headers } = await score(3);
    assert.deepEqual([status, "strict-transport-security" in headers], [200, true]);
    for (const phone of phones) await phone.hearsOf(game.id);
  });

  await t.test("a client can't dodge a rate limit by naming another address", async () => {
    const guess = (at) =>
      caddy.call("POST", "/auth/verify", {
        body: { email: `nobody${at}@example.com`, code: "000000" },
        headers: { "x-forwarded-for": `192.0.2.${at % 250}` }
      });
    let guesses = 0;
    while ((await guess(guesses)).status !== 429) assert.ok(++guesses <= FAILED_SIGN_INS.max);
  });

  await t.test("no request fails while one server stops, and phones get back in", async () => {
    const stopping = servers[0].close();
    while (servers[0].isRunning()) assert.equal((await score(4)).status, 200);
    assert.deepEqual(await stopping, [0, null]);
    const phone = await follow(caddy, token, session);
    assert.equal((await score(5)).status, 200);
    await phone.hearsOf(game.id);
  });

  await t.test("without Redis a server stays ready, and says what is wrong", async () => {
    await redis.stop();
    const { status, body } = await caddy.call("GET", "/ready");
    assert.equal(status, 200);
    assert.deepEqual(JSON.parse(body), { status: "degraded", checks: { database: "up", redis: "down" } });
  });

  await t.test("the proxy's log holds no address that was asked for", async () => {
    await servers[1].close("SIGKILL");
    assert.ok((await caddy.call("GET", "/venues?near=47.6062,-122.3321")).status >= 502);
    await eventually(() => caddy.readLog().includes("http.log.error"));
    assert.ok(!caddy.readLog().includes("47.6062"));
  });
});
