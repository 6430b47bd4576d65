import assert from "node:assert/strict";
import { readdirSync } from "node:fs";
import { test } from "node:test";

import { createClient, ok } from "../support/client.ts";
import { spawnServer } from "../support/serverProcess.ts";
import { useScratchFolder } from "./support.ts";

test("the demo serves a club that is labelled as a sample, touches nothing real and keeps nothing", async (t) => {
  const [TMPDIR, DATA_DIR] = [useScratchFolder(), useScratchFolder()];
  const demo = await spawnServer({ TMPDIR, DATA_DIR, HOST: "0.0.0.0" }, ["demo"]);
  t.after(() => demo.close());
  assert.match(demo.url, /^http:\/\/localhost:/);

  const [email] = demo.readOutput().match(/\w+@example\.com/);
  await ok(demo.nobody.post("/auth/email", { email }));
  const { token } = await ok(demo.nobody.post("/auth/verify", { email, code: await demo.readCode(email) }));
  const host = createClient(demo.url, token);
  for (const [path, field] of [
    ["/sessions", "theme"],
    ["/events?list=mine", "title"],
    ["/leagues", "name"],
    ["/tournaments", "name"],
    ["/groups", "name"],
    ["/me/venues", "name"]
  ]) {
    const { items } = await ok(host.get(path));
    assert.ok(items.length > 0, path);
    for (const item of items) assert.match(item[field], /^Sample /);
  }

  const listKept = () => readdirSync(TMPDIR).filter((name) => name.startsWith("pickleball"));
  assert.equal(listKept().length, 1);
  assert.deepEqual(await demo.close("SIGINT"), [0, null]);
  assert.deepEqual([...listKept(), ...readdirSync(DATA_DIR)], []);
});
