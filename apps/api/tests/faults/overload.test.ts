import assert from "node:assert/strict";
import { after, test } from "node:test";
import { setTimeout as sleep } from "node:timers/promises";

import { features } from "../../src/features.ts";
import { createBacklog, MAX_BACKLOG, MAX_WAIT_MS } from "../../src/http/backlog.ts";
import { defineRoute } from "../../src/http/route.ts";
import { read, startSession } from "../modules/sessions/support.ts";
import { eventually, ok } from "../support/client.ts";
import { startTestServer } from "../support/testServer.ts";
import { connectPhone } from "./connectedPhone.ts";

const stuck = [];
const hang = () => new Promise((resolve) => stuck.push(resolve));
const slow = (path, waitsOutside) =>
  defineRoute({ method: "GET", path, summary: "Hang", access: "anyone", waitsOutside, handle: hang });
const server = await startTestServer({
  features: [...features, { routes: [slow("/slow"), slow("/mail", true)] }]
});
after(server.close);

/** Leaves that many requests unanswered for longer than the limit. Gives the function that lets them go. */
async function pileUp(path, count) {
  const answers = Array.from({ length: count }, () => ok(server.nobody.get(path)));
  await eventually(() => stuck.length === count);
  await sleep(MAX_WAIT_MS + 50);
  return () => (stuck.splice(0).forEach((resolve) => resolve()), Promise.all(answers));
}

test("a backlog refuses more only when it is both long and old", (t) => {
  let now = 0;
  t.mock.method(performance, "now", () => now);
  const [burst, trickle] = [createBacklog(), createBacklog()];
  const fill = (backlog, count) =>
    Array.from({ length: count }, () => backlog.track(() => new Promise(() => {})));
  fill(burst, 10 * MAX_BACKLOG);
  fill(trickle, MAX_BACKLOG - 1);
  burst.admit();
  now += MAX_WAIT_MS + 1;
  trickle.admit();
  assert.throws(burst.admit, { code: "busy" });
});

test("an overloaded server refuses at once, and a phone keeps its score until there is room", async (t) => {
  const host = await server.signUp("Host");
  const session = await startSession(host);
  const phone = await connectPhone(t, host, server.url, session.id);
  const socket = await host.connect();

  const letGo = await pileUp("/slow", MAX_BACKLOG);
  t.after(letGo);
  const { status, headers, body } = await host.get("/me");
  assert.deepEqual([status, headers.get("retry-after"), body.code], [503, "1", "busy"]);
  await assert.rejects(host.connect(), /503/);
  socket.send({ type: "send", conversationId: session.id, body: "Hello" });
  assert.equal((await socket.next("error")).code, "busy");
  await socket.settle();
  await ok(server.nobody.get("/health"));
  await phone.score(11, 4);
  await eventually(() => phone.statuses.includes(503));

  await letGo();
  await eventually(() => phone.ledger.read().outbox.length === 0);
  assert.equal((await read(host, session)).rounds[0].games[0].scoreB, 4);
});

test("a silent mail server closes no other route", async (t) => {
  t.after(await pileUp("/mail", MAX_BACKLOG));
  await ok(server.nobody.get("/openapi.json"));
});
