import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { test } from "node:test";
import { SERVER_ACTOR } from "@pickleball/shared";

import { runSessionCommand } from "../../../src/modules/sessions/application/runCommands.ts";
import { createClient, eventually, ok } from "../../support/client.ts";
import { spawnServer } from "../../support/serverProcess.ts";
import { makeScratchFolder, startTestServer } from "../../support/testServer.ts";
import { currentGames, read, score, startSession } from "./support.ts";

test("a score that was acknowledged survives kill -9", async (t) => {
  const DATA_DIR = makeScratchFolder();
  let server = await spawnServer({ DATA_DIR });
  t.after(() => server.close().then(() => rmSync(DATA_DIR, { recursive: true })));
  const host = await server.signUp("Host");
  const session = await startSession(host, { autoAdvance: true });
  await ok(score(host, currentGames(session)[0], 12, 10));
  const saved = await read(host, session);
  await server.close("SIGKILL");

  server = await spawnServer({ DATA_DIR });
  const found = await read(createClient(server.url, host.token), session);
  assert.deepEqual(found, saved);
  assert.deepEqual([found.rounds[0].games[0].scoreA, found.rounds.length], [12, 2]);
});

test("a round that was saved complete is followed by the next with no request", async (t) => {
  const server = await startTestServer();
  t.after(server.close);
  const host = await server.signUp("Host");
  const session = await startSession(host, { autoAdvance: true });
  const final = { type: "score", gameId: currentGames(session)[0].id, scoreA: 11, scoreB: 2 };
  const saved = await runSessionCommand(server.deps, session.id, SERVER_ACTOR, final);
  assert.equal(saved.session.rounds.length, 1);
  await eventually(async () => (await read(host, session)).rounds.length === 2);
});
