import assert from "node:assert/strict";
import { spawn, spawnSync } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { test } from "node:test";
import { personTopic } from "@pickleball/shared";

import { createClient, eventually } from "../support/client.ts";
import { startTestServer } from "../support/testServer.ts";

const skip = spawnSync("redis-server", ["--version"]).status !== 0 && "needs redis-server";

async function findFreePort() {
  const probe = createServer().listen(0, "127.0.0.1");
  await once(probe, "listening");
  const { port } = probe.address();
  await once(probe.close(), "close");
  return port;
}

async function startRedis(port) {
  const child = spawn("redis-server", ["--port", port, "--bind", "127.0.0.1", "--save", ""]);
  let output = "";
  child.stdout.on("data", (data) => (output += data));
  await eventually(() => output.includes("Ready to accept"));
  return () => child.kill() && once(child, "close");
}

test("two servers share messages and rate limits, and carry on after Redis restarts", { skip }, async (t) => {
  const port = await findFreePort();
  let stopRedis = await startRedis(port);
  t.after(() => stopRedis());
  const environment = { REDIS_URL: `redis://127.0.0.1:${port}` };
  const first = await startTestServer({ environment });
  const second = await startTestServer({ environment, database: { db: first.db, close: async () => {} } });
  t.after(() => second.close().then(first.close));

  const askForCode = async (server) =>
    (await server.nobody.post("/auth/email", { email: "bo@example.com" })).status;
  for (let n = 0; n < 20 && (await askForCode(first)) === 200; n++);
  assert.equal(await askForCode(second), 429);

  const ann = await first.signUp("Ann");
  const socket = await createClient(second.url, ann.token).connect();
  first.deps.publish(personTopic(ann.id), { type: "before" });
  await socket.next("before");

  await stopRedis();
  assert.equal((await ann.get("/me")).status, 200);
  stopRedis = await startRedis(port);
  await eventually(() => {
    first.deps.publish(personTopic(ann.id), { type: "after" });
    return socket.unread.some(({ type }) => type === "after");
  });
});
