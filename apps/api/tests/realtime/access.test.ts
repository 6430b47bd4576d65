import assert from "node:assert/strict";
import { after, test } from "node:test";
import { REFUSAL_STATUS, socketControlSchema } from "@pickleball/shared";

import { features } from "../../src/features.ts";
import { withoutLabel } from "../http/calls.ts";
import { OK, ROLES } from "../http/rights.ts";
import { assertNoLeak } from "../http/secrets.ts";
import { ok } from "../support/client.ts";
import { foundClub } from "../support/club.ts";
import { startTestServer } from "../support/testServer.ts";
import { ask, WHO_MAY_SAY } from "./whoMaySay.ts";

const server = await startTestServer();
after(server.close);

test("every socket message and kind of topic has a row in whoMaySay.ts", () => {
  const types = [
    ...socketControlSchema.options.map((message) => message.shape.type.value),
    ...features.flatMap((feature) => feature.socketActions ?? []).map(({ type }) => type)
  ];
  assert.deepEqual(new Set(Object.keys(WHO_MAY_SAY).map(withoutLabel)), new Set(types));
  for (const kind of features.flatMap((feature) => Object.keys(feature.topics ?? {})))
    assert.ok(WHO_MAY_SAY[`subscribe (${kind})`], kind);
});

for (const role of ROLES)
  test(`the socket answers ${role} as the table says, and then tells them only what is theirs`, async () => {
    const club = await foundClub(server);
    const socket = await club[role].connect();
    for (const [name, [rights, fields]] of Object.entries(WHO_MAY_SAY)) {
      const { type, code } = await ask(socket, { type: withoutLabel(name), ...fields(club) });
      assert.equal(type === "error" ? REFUSAL_STATUS[code] : OK, rights[role], name);
    }

    const { host, player, whisper } = club;
    await ok(host.post(`/games/${club.game.id}/score`, { scoreA: 11, scoreB: 3 }));
    await ok(host.post(`/sessions/${club.session.id}/advance`));
    await ok(player.put(`/events/${club.event.id}/entries/${player.id}`, { state: "checked_in" }));
    await ok(host.patch(`/leagues/${club.league.id}`, { season: club.mark }));
    await ok(host.post(`/conversations/${club.group.id}/messages`, { body: club.message.body }));
    await ok(host.post(`/conversations/${club.direct.id}/messages`, { body: whisper.body }));
    await socket.settle();

    const heard = new Set(socket.unread.map(({ type }) => type));
    const isMember = role === "player" || role === "host";
    assert.deepEqual(
      ["spectator", "round", "message"].map((type) => heard.has(type)),
      [true, isMember, isMember]
    );
    assertNoLeak(club, role, socket.unread, club.link);
  });
