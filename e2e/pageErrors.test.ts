import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { test } from "node:test";

test("a test file in which a page throws ends, and fails with the page's error", () => {
  const { status, signal, error, stderr } = spawnSync(
    process.execPath,
    ["--import", "tsx", "e2e/support/throwingPage.ts"],
    { encoding: "utf8", timeout: 120_000, env: { ...process.env, NODE_TEST_CONTEXT: undefined } }
  );
  assert.deepEqual([status, signal, error], [1, null, undefined]);
  assert.match(stderr, /A page threw an error: Error: On purpose/);
});
