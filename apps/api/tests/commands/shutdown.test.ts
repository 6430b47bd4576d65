import assert from "node:assert/strict";
import { once } from "node:events";
import { Agent, request } from "node:http";
import { after, test } from "node:test";

import { createClient, eventually, ok } from "../support/client.ts";
import { findFreePort } from "../support/freePort.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { useStorage } from "./support.ts";

const { environment, drop } = await useStorage();
after(drop);

/** A request on a kept-alive connection that the server has begun, and whose body is still to come. */
async function beginRename(server, token) {
  const headers = {
    authorization: `Bearer ${token}`,
    "content-type": "application/json",
    expect: "100-continue"
  };
  const call = request(`${server.url}/me`, { method: "PUT", headers, agent: new Agent({ keepAlive: true }) });
  await once(call, "continue");
  return call;
}

let token;

test("on SIGTERM readiness goes first, sockets are sent off, and a request in flight is saved", async (t) => {
  const server = await spawnServer({ ...environment, DRAIN_SECONDS: "3" });
  t.after(() => server.close("SIGKILL"));
  const ann = await server.signUp("Ann");
  token = ann.token;
  const [phone, silentPhone] = [await ann.connect(), await ann.connect()];
  silentPhone.socket.pause();
  t.after(() => silentPhone.socket.terminate());
  const rename = await beginRename(server, token);
  assert.deepEqual(await ok(ann.get("/ready")), { status: "ok", checks: { database: "up" } });

  const exited = server.close("SIGTERM");
  await eventually(async () => (await ann.get("/ready")).status === 503);
  const answers = await Promise.all(["/health", "/live", "/me"].map((path) => ann.get(path)));
  assert.deepEqual(
    answers.map(({ status }) => status),
    [503, 200, 200]
  );
  server.close("SIGTERM");

  assert.equal(await phone.closed, 1001);
  const [answer] = await once(rename.end('{"displayName":"Annie"}'), "response");
  assert.equal(answer.resume().statusCode, 200);
  assert.deepEqual(await exited, [0, null]);
});

test("a request that never ends is cut off, and a mail server that is away is only warned of", async (t) => {
  const server = await spawnServer({ ...environment, SMTP_URL: `smtp://127.0.0.1:${await findFreePort()}` });
  t.after(() => server.close("SIGKILL"));
  await eventually(() => /SMTP_URL.*ECONNREFUSED/.test(server.readOutput()));
  assert.equal((await ok(createClient(server.url, token).get("/me"))).displayName, "Annie");
  const cutOff = once(await beginRename(server, token), "error");
  assert.deepEqual(await server.close("SIGINT"), [0, null]);
  assert.equal((await cutOff)[0].code, "ECONNRESET");
});
