import assert from "node:assert/strict";
import { once } from "node:events";
import { rmSync } from "node:fs";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";

import { ok, signUpAt } from "../../support/client.ts";
import { spawnServer } from "../../support/serverProcess.ts";
import { makeScratchFolder } from "../../support/testServer.ts";

test("codes go out by SMTP, and even the fullest log says nothing about the person", async (t) => {
  const inbox = new Map();
  const smtp = new SMTPServer({
    disabledCommands: ["AUTH", "STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("gone") ? new Error(`No ${address}`) : null),
    async onData(stream, { envelope }, done) {
      inbox.set(envelope.rcptTo[0].address, await text(stream));
      done();
    }
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => smtp.close());
  const DATA_DIR = makeScratchFolder();
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  const server = await spawnServer({ DATA_DIR, SMTP_URL, LOG_LEVEL: "debug" });
  t.after(() => server.close().then(() => rmSync(DATA_DIR, { recursive: true })));

  const readCode = (email) => inbox.get(email).match(/code is (\d{6})/)[1];
  const zed = await signUpAt(server.url, readCode, "Zebedee", { homeLat: 47.61, homeLng: -122.33 });
  await ok(zed.get("/venues?near=47.61,-122.33,10"));
  await ok(zed.get("/people?q=Zebedee"));
  await ok(zed.delete("/me"));
  assert.equal((await server.nobody.post("/auth/email", { email: "gone@example.com" })).status, 503);
  await server.close();

  assert.match(server.readOutput(), /auth\/verify/);
  for (const secret of [zed.id, zed.token, "example.com", "Zebedee", "-122.33"])
    assert.ok(!server.readOutput().includes(secret), secret);
});
