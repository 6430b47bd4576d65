import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startTestServer } from "../support/testServer.ts";

const server = await startTestServer();
after(server.close);

async function read(path, accepted) {
  const response = await fetch(server.url + path, { headers: { "accept-encoding": accepted } });
  return { encoding: response.headers.get("content-encoding"), body: await response.json() };
}

test("a long answer is compressed for a client that takes gzip, and for no other", async () => {
  const plain = await read("/openapi.json", "identity");
  assert.equal(plain.encoding, null);
  for (const accepted of ["gzip", "br, gzip;q=0.5"]) {
    assert.deepEqual(await read("/openapi.json", accepted), { ...plain, encoding: "gzip" });
  }
  assert.deepEqual(await read("/openapi.json", "gzip;q=0, identity"), plain);
});

test("a short answer is sent as it is", async () => {
  assert.equal((await read("/me", "gzip")).encoding, null);
});
