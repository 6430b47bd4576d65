import assert from "node:assert/strict";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";

const server = await startTestServer();
after(server.close);

async function askForCode(email) {
  const answer = await ok(server.nobody.post("/auth/email", { email }));
  const code = server.readCode(email.trim().toLowerCase());
  assert.ok(!JSON.stringify(answer).includes(code));
  return code;
}
const verify = (email, code) => server.nobody.post("/auth/verify", { email, code });

test("a code works once, however the address and the code are typed", async () => {
  const code = await askForCode(" Ann@Example.com ");
  assert.ok((await ok(verify("ann@example.com", `${code.slice(0, 3)} ${code.slice(3)}`))).token);
  assert.equal((await verify("ann@example.com", code)).status, 401);
});

test("a code expires after ten minutes", async () => {
  const code = await askForCode("bo@example.com");
  server.skipMinutes(10);
  assert.equal((await verify("bo@example.com", code)).body.code, "code_expired");
});

test("five wrong tries use a code up", async () => {
  const code = await askForCode("cy@example.com");
  const wrong = code === "000000" ? "000001" : "000000";
  for (let n = 0; n < 5; n++) assert.equal((await verify("cy@example.com", wrong)).body.code, "code_wrong");
  assert.equal((await verify("cy@example.com", code)).body.code, "code_expired");
});

test("an address gets five codes in a quarter of an hour", async () => {
  for (let n = 0; n < 5; n++) await askForCode("di@example.com");
  const { status, headers } = await server.nobody.post("/auth/email", { email: "di@example.com" });
  assert.equal(status, 429);
  assert.ok(Number(headers.get("retry-after")) > 0);
});

test("signing in again finds the same profile, until the token expires", async () => {
  const first = await server.signUp("Ed", { email: "ed@example.com" });
  assert.equal((await server.signUp("Ed", { email: "ed@example.com" })).id, first.id);
  server.skipMinutes(90 * 24 * 60);
  assert.equal((await first.get("/me")).status, 401);
});
