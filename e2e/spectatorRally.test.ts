import { after, test } from "node:test";

import {
  command,
  currentGames,
  score,
  startSession,
  sync
} from "../apps/api/tests/modules/sessions/support.ts";
import { ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

test("a spectator sees each running score, and then the final in its place", async () => {
  const host = await server.signUp("Host");
  const session = await startSession(host, { target: 21 });
  const [game] = currentGames(session);
  const { token } = await ok(host.put(`/sessions/${session.id}/link`));
  const spectator = await open(server, { path: `/watch/${token}` });
  await spectator.see("Court 1");
  for (const scoreA of [17, 18, 19]) {
    await sync(host, [
      command(session, { type: "score", gameId: game.id, scoreA, scoreB: 0, status: "playing" })
    ]);
    await spectator.see(new RegExp(`^${scoreA}$`));
  }
  await ok(score(host, game, 21, 0));
  await spectator.see(/^Final$/);
});
