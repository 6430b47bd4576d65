import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { test } from "node:test";

import { runCommand } from "../../commands/support.ts";
import { ok } from "../../support/client.ts";
import { spawnServer } from "../../support/serverProcess.ts";
import { makeScratchFolder } from "../../support/testServer.ts";

test("the operator's commands list a reported message as inert text, and close it", async (t) => {
  const DATA_DIR = makeScratchFolder();
  const server = await spawnServer({ DATA_DIR });
  t.after(() => server.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  const [ann, bo, cy] = await Promise.all(["Ann", "Bo", "Cy"].map((name) => server.signUp(name)));
  const chat = await ok(ann.post("/conversations", { profileId: bo.id }));
  const body = "one\ntwo\u001b[2J\u009b\u202e!";
  const { id: messageId } = await ok(ann.post(`/conversations/${chat.id}/messages`, { body }));
  assert.equal((await cy.post("/reports", { messageId, reason: "Not my chat" })).status, 404);
  await ok(bo.post("/reports", { messageId, reason: "Spam" }));

  const { stdout } = await runCommand(["reports"], { DATA_DIR });
  assert.deepEqual(stdout.trim().split("\n").slice(1), [
    `  About:   "Ann" <${ann.email}>`,
    `  From:    "Bo" <${bo.email}>`,
    `  Reason:  "Spam"`,
    String.raw`  Message: "one\ntwo\u001b[2J\u009b\u202e!"`
  ]);

  const id = stdout.split(/\s+/)[1];
  assert.equal((await runCommand(["close-report", id], { DATA_DIR })).code, 0);
  const again = await runCommand(["close-report", id], { DATA_DIR });
  assert.deepEqual([again.code, again.stderr.split(".")[0]], [1, `No report has the id ${id}`]);
  await server.close();
  assert.equal((await runCommand(["reports"], { DATA_DIR })).stdout, "There are no reports.\n");
});
