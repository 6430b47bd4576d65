import assert from "node:assert/strict";
import { after, test } from "node:test";

import { scrubFault } from "../../src/http/problems.ts";
import { startTestServer } from "../support/testServer.ts";

const server = await startTestServer();
after(server.close);

const postRaw = (body) =>
  fetch(`${server.url}/auth/email`, {
    method: "POST",
    headers: { "content-type": "application/json" },
    body
  });

test("broken, empty, wrong and oversized bodies get a 4xx with a reason", async () => {
  const cases = [
    ["{", 400, /JSON/],
    ["", 400, /Enter your email/],
    ['{"email":"ann"}', 400, /such as ann@example.com \(email\)/],
    [JSON.stringify({ email: "a".repeat(300_000) }), 413, /too large/]
  ];
  for (const [body, status, reason] of cases) {
    const response = await postRaw(body);
    assert.equal(response.status, status);
    assert.match((await response.json()).message, reason);
  }
});

test("an unknown address is a 404 in the same shape as any error", async () => {
  const { status, body } = await server.nobody.get("/nothing-here");
  assert.deepEqual([status, Object.keys(body)], [404, ["code", "message"]]);
});

test("a logged fault keeps its frames and drops its message", () => {
  const cause = Object.assign(new Error("ann@example.com"), { code: "23502" });
  const logged = JSON.stringify(scrubFault(new Error("params:\n    at ann@example.com", { cause })));
  assert.doesNotMatch(logged, /ann@/);
  assert.match(logged, /problems\.test\.ts.*23502/);
});
