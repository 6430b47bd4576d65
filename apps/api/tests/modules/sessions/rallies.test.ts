import assert from "node:assert/strict";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { accounts, command, currentGames, guests, read, score, startSession, sync } from "./support.ts";

const server = await startTestServer();
after(server.close);
const [host, ann] = [await server.signUp("Host"), await server.signUp("Ann")];

const rally = (session, scoreA, more = {}) =>
  command(session, {
    type: "score",
    gameId: currentGames(session)[0].id,
    scoreA,
    scoreB: 0,
    status: "playing",
    ...more
  });
const listEntries = async (session) =>
  (await ok(host.get(`/games/${currentGames(session)[0].id}/entries`))).items;
const forgetSessions = () => server.db.execute("update sessions set stamp = gen_random_uuid()");

test("a running score is stored, logged and sent on alike, whether or not the session is in memory", async () => {
  const session = await startSession(host, { players: [...accounts(ann), ...guests(1)] });
  const { token } = await ok(host.put(`/sessions/${session.id}/link`));
  const [phone, screen] = [await host.connect(), await server.nobody.connect()];
  await phone.subscribe(`session:${session.id}`);
  await screen.subscribe(`watch:${token}`);
  for (const points of [1, 2]) {
    const version = session.version + points;
    const { deltas } = await sync(ann, [rally(session, points)], [{ id: session.id, version: version - 1 }]);
    assert.deepEqual([await phone.next("standings")], deltas);
    await forgetSessions();
    const { courts } = await screen.next("spectatorCourts");
    const { games } = await ok(server.nobody.get(`/spectate/${token}`));
    assert.deepEqual(courts, { version, roundNumber: 1, games });
    assert.deepEqual(currentGames(await read(host, session)), deltas[0].change.games);
    await forgetSessions();
  }
  const logged = (await listEntries(session)).map((it) => [it.scoreA, it.status, it.enteredByName]);
  assert.deepEqual(logged, [
    [1, "playing", "Ann"],
    [2, "playing", "Ann"]
  ]);
});

test("a running score that is sent again changes nothing, even from a clock that runs fast", async () => {
  const session = await startSession(host);
  const early = rally(session, 1, { at: "2099-01-01T00:00:00.000Z" });
  await sync(host, [early]);
  await sync(host, [rally(session, 2, { at: early.at })]);
  const before = await read(host, session);
  server.skipMinutes(1);
  assert.equal((await sync(host, [early])).outcomes[0].refusal, null);
  assert.deepEqual(await read(host, session), before);
  assert.equal((await listEntries(session)).length, 2);
});

test("a running score never overwrites what another server saved meanwhile", async () => {
  const session = await startSession(host);
  await server.db.execute(`
    with other as (update sessions set stamp = gen_random_uuid() where id = '${session.id}')
    update session_games set game = game || '{"status": "final", "scoreA": 11}' where session_id = '${session.id}'`);
  await sync(host, [rally(session, 3)]);
  const [{ status, scoreA }] = currentGames(await read(host, session));
  assert.deepEqual([status, scoreA], ["final", 11]);
});

test("running scores and finals that arrive together each get a version of their own", async () => {
  const session = await startSession(host, { format: "king_court", courts: 8, players: guests(32) });
  const enter = (game, index) =>
    index % 4 ? sync(host, [rally(session, 5, { gameId: game.id })]) : ok(score(host, game, 11, 0));
  await Promise.all(currentGames(session).map(enter));
  const remembered = await read(host, session);
  await forgetSessions();
  assert.deepEqual(await read(host, session), remembered);
  assert.equal(remembered.version, session.version + 8);
  assert.equal(
    currentGames(remembered)
      .map((game) => game.scoreA)
      .join(),
    "11,5,5,5,11,5,5,5"
  );
});

test("a stranger's running score is refused", async () => {
  const session = await startSession(host);
  assert.equal((await sync(ann, [rally(session, 1)])).outcomes[0].refusal.code, "not_found");
  assert.deepEqual(await listEntries(session), []);
});
