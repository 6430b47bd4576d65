import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { rmSync } from "node:fs";
import { test } from "node:test";
import { promisify } from "node:util";

import { shippedPath } from "../../../src/paths.ts";
import { ok } from "../../support/client.ts";
import { spawnServer } from "../../support/serverProcess.ts";
import { makeScratchFolder } from "../../support/testServer.ts";

test("the operator's command lists a reported message as inert text", async (t) => {
  const DATA_DIR = makeScratchFolder();
  const server = await spawnServer({ DATA_DIR });
  t.after(() => server.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  const [ann, bo, cy] = await Promise.all(["Ann", "Bo", "Cy"].map((name) => server.signUp(name)));
  const chat = await ok(ann.post("/conversations", { profileId: bo.id }));
  const body = "one\ntwo\u001b[2J\u009b\u202e!";
  const { id: messageId } = await ok(ann.post(`/conversations/${chat.id}/messages`, { body }));
  assert.equal((await cy.post("/reports", { messageId, reason: "Not my chat" })).status, 404);
  await ok(bo.post("/reports", { messageId, reason: "Spam" }));
  await server.close();

  const { stdout } = await promisify(execFile)(
    process.execPath,
    ["--import", "tsx", "apps/api/src/commands/listReports.ts"],
    { cwd: shippedPath(""), env: { DATA_DIR } }
  );
  assert.deepEqual(stdout.trim().split("\n").slice(1), [
    `  About:   "Ann" <${ann.email}>`,
    `  From:    "Bo" <${bo.email}>`,
    `  Reason:  "Spam"`,
    String.raw`  Message: "one\ntwo\u001b[2J\u009b\u202e!"`
  ]);
});
