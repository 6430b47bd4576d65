import assert from "node:assert/strict";
import { after, test } from "node:test";
import { idSchema } from "@pickleball/shared";

import { foundClub } from "../support/club.ts";
import { CALLS, listFields, startUnlimitedServer, withField } from "./calls.ts";
import { assertNoLeak, readClub } from "./secrets.ts";

const server = await startUnlimitedServer();
after(server.close);

const victim = await foundClub(server);
const { session, draft, round, game, running, league, tournament, group, direct, message } = victim;
const FOREIGN_IDS = [
  ...[session, draft, round, game, running, session.players[1], league, league.teams[1], tournament],
  ...[group, direct, message, victim.passkey, victim.notice]
].map(({ id }) => id);

test("another club's id, put anywhere in a valid call, reads and changes nothing of theirs", async () => {
  const before = await readClub(victim);
  let sent = 0;
  let club = await foundClub(server);
  for (const call of CALLS) {
    const ids = listFields(await call.build(club, club.host)).filter(
      ([, value]) => idSchema.safeParse(value).success
    );
    for (const [path] of ids)
      for (const foreignId of FOREIGN_IDS) {
        const input = withField(await call.build(club, club.host), path, foreignId);
        const { status, body } = await call.send(club.host, input);
        assert.ok(status < 500, `${call.name} ${JSON.stringify(input)} gave ${status}`);
        // The caller's own objects may by now hold ids that it sent earlier.
        assertNoLeak(victim, "stranger", body, [input, FOREIGN_IDS]);
        sent++;
        if (call.method === "DELETE" && status < 300 && (await club.host.get("/me")).status === 401)
          club = await foundClub(server);
      }
  }
  assert.ok(sent > 1000);
  assert.deepEqual(await readClub(victim), before);
});
