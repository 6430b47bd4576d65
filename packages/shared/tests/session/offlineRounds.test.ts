import assert from "node:assert/strict";
import { test } from "node:test";

import { attachDraw, listRoundConflicts, noticesFor, rankSession } from "../../src/index.ts";
import { by, HOST, id, minute, newPlayer, refusedAs, started } from "./support.ts";

const QUEUED = { queued: true };
const shapeOf = ({ rounds }) => rounds.map((round) => round.games.map((it) => [it.id, it.status, it.scoreB]));

/** A host's phone that keeps what it does, to be replayed on the server. */
function goOffline(server) {
  const phone = server.fork();
  const outbox = [];
  return {
    phone,
    run: (intent) => outbox.push(phone.run(intent)),
    score: (game) => outbox.push(phone.score(game, 11, 7, { lineup: game })),
    async advance() {
      const command = phone.command({ type: "advance", afterRound: phone.round.number });
      outbox.push(
        phone.run(
          await attachDraw(phone.session, command, { actorId: HOST, now: minute(phone.clock) }, () => {})
        )
      );
    },
    reconnect() {
      server.clock = Math.max(server.clock, phone.clock);
      for (const command of outbox.splice(0)) server.run(command, QUEUED);
    }
  };
}

/** Round 2 drawn on the server, and differently on a phone that knows of a late arrival. */
async function drawTwice() {
  const server = started("smart_open", 5);
  server.finishRound();
  const host = goOffline(server);
  server.advance();
  host.run({ type: "addPlayers", players: [newPlayer(6)] });
  await host.advance();
  assert.notEqual(host.phone.round.id, server.round.id);
  return { server, host, serverGame: server.game };
}

test("the same draw made in two places is one round", async () => {
  const server = started("king_court", 8, { courts: 2 });
  server.finishRound();
  const host = goOffline(server);
  server.advance();
  server.score(server.round.games[1], 11, 2);
  await host.advance();
  host.score(host.phone.game);
  host.reconnect();
  assert.deepEqual([server.round.games.map((game) => game.scoreB), server.session.asideRounds], [[7, 2], []]);
});

test("several rounds played offline replace a round that the server drew and nobody played", async () => {
  const { server, host } = await drawTwice();
  for (let round = 0; round < 3; round++) {
    host.score(host.phone.game);
    await host.advance();
  }
  host.reconnect();
  assert.deepEqual(shapeOf(server.session), shapeOf(host.phone.session));
  assert.deepEqual(listRoundConflicts(server.session), []);
});

test("a queued score for the replaced draw brings it back, if the other was never played", async () => {
  const { server, host, serverGame } = await drawTwice();
  host.reconnect();
  server.score(serverGame, 11, 3, { lineup: serverGame }, by(serverGame.sideA[0]));
  assert.deepEqual([server.game.id, server.game.scoreB], [serverGame.id, 3]);
  assert.deepEqual(listRoundConflicts(server.session), []);
});

test("where both draws have scores, the host is told, sees both and chooses", async () => {
  const { server, host, serverGame } = await drawTwice();
  server.score(serverGame, 11, 3, {}, by(serverGame.sideA[0]));
  host.score(host.phone.game);
  const before = server.session;
  host.reconnect();
  assert.ok(
    noticesFor(before, server.session).some((it) => it.kind === "round_conflict" && it.profileId === HOST)
  );
  const [{ counted, other }] = listRoundConflicts(server.session);
  assert.deepEqual([counted.games[0].scoreB, other.games[0].scoreB], [3, 7]);
  server.run({ type: "chooseRound", roundId: other.id });
  assert.deepEqual(rankSession(server.session), rankSession(host.phone.session));
  assert.deepEqual(listRoundConflicts(server.session), []);
});

test("a score for a round that the host redrew is put to the host, and overturns nothing", () => {
  const night = started("single_court", 4);
  const { game, round } = night;
  night.run({ type: "redraw", roundId: round.id });
  night.score(game, 11, 3, {}, by(id(1)));
  assert.notEqual(night.round.id, round.id);
  assert.equal(listRoundConflicts(night.session)[0].other.id, round.id);
});

for (const [ending, status] of [
  [{ type: "finish", byLimit: true }, "live"],
  [{ type: "finish" }, "finished"]
]) {
  test(`a round played offline counts after ${ending.byLimit ? "the time limit" : "another host"} ended the session`, async () => {
    const server = started("single_court", 4, { timeLimitMin: 30 });
    server.finishRound();
    const host = goOffline(server);
    server.clock = 45;
    server.run(ending);
    await host.advance();
    host.score(host.phone.game);
    host.reconnect();
    assert.deepEqual([server.session.status, shapeOf(server.session)], [status, shapeOf(host.phone.session)]);
  });
}

test("a carried draw is checked", () => {
  const night = started("smart_open", 5);
  const carry = (sideA, sideB, bench = []) =>
    night.run(
      {
        type: "advance",
        afterRound: 1,
        draw: { games: [{ sideA: sideA.map(id), sideB: sideB.map(id) }], bench }
      },
      QUEUED
    );
  assert.throws(() => carry([1, 2], [3, 1]), /twice/);
  assert.throws(() => carry([1, 2], [3, 4], [id(4)]), /twice/);
  assert.throws(() => carry([1, 2], [3, 77]), /not in this session/);
  assert.throws(() => carry([1], [3]), refusedAs("bad_draw"));
});

test("a substitution that comes too late for its game still lets the rounds after it in", async () => {
  const server = started("single_court", 4);
  const host = goOffline(server);
  const { game } = server;
  server.score(game, 11, 3, {}, by(id(1)));
  host.run({ type: "substitute", gameId: game.id, outId: id(2), incoming: newPlayer(5) });
  host.run({ type: "advance", afterRound: 1, voidUnfinished: true });
  host.score(host.phone.game);
  host.reconnect();
  assert.deepEqual(server.session.rounds[0].games[0].sideA, game.sideA);
  assert.deepEqual([server.game.id, server.game.scoreB], [host.phone.game.id, 7]);
});
