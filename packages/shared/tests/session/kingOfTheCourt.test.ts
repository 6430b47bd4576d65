import assert from "node:assert/strict";
import { test } from "node:test";

import { isLadderOutdated, lineupIds } from "../../src/index.ts";
import { id, newPlayer, sorted, started } from "./support.ts";

const courtsOf = (night) => night.round.games.map((game) => sorted(lineupIds(game)));
const four = (...sides) => sorted(sides.flat());
const leave = (night, playerId) => night.run({ type: "setPresence", playerId, presence: "left" });

test("round one goes by skill, and the last to be added queue", () => {
  const night = started("king_court", 9, { courts: 2, skills: [2, 5, 2, 5, 3, 4, 3, 4, 5.5] });
  assert.deepEqual(courtsOf(night), [[2, 4, 6, 8].map(id), [1, 3, 5, 7].map(id)]);
  assert.deepEqual(night.round.bench, [id(9)]);
});

test("winners move up, losers move down, and every pair splits", () => {
  const night = started("king_court", 12, { courts: 3 });
  const [one, two, three] = night.round.games;
  night.score(two, 4, 11);
  night.playRounds(1);
  assert.deepEqual(courtsOf(night), [
    four(one.sideA, two.sideB),
    four(one.sideB, three.sideA),
    four(two.sideA, three.sideB)
  ]);
  const oldPairs = [one, two, three].flatMap((game) => [four(game.sideA).join(), four(game.sideB).join()]);
  for (const game of night.round.games) assert.ok(!oldPairs.includes(four(game.sideA).join()));
});

test("the queue comes on in order, for the losers bound for the last court who have sat least", () => {
  const night = started("king_court", 10, { courts: 2 });
  const [one, two] = night.round.games;
  night.run({ type: "addPlayers", players: [newPlayer(11), newPlayer(12), newPlayer(13)] });
  night.playRounds(1);
  assert.deepEqual(courtsOf(night), [four(one.sideA, two.sideA), [9, 10, 11, 12].map(id)]);
  assert.equal(night.round.bench[0], id(13));

  const small = started("king_court", 5);
  for (let round = 0; round < 6; round++) {
    const { game, round: last } = small;
    small.playRounds(1);
    assert.ok(game.sideB.includes(small.round.bench[0]));
    assert.ok(!last.bench.includes(small.round.bench[0]));
  }
});

test("a void game's players stay where they are", () => {
  const night = started("king_court", 12, { courts: 3 });
  const before = courtsOf(night);
  night.run({ type: "voidGame", gameId: night.round.games[1].id });
  night.playRounds(1);
  assert.deepEqual(courtsOf(night), before);
});

test("a departure's place is filled from the queue, else from below, and the bottom court closes", () => {
  const night = started("king_court", 13, { courts: 3 });
  night.finishRound();
  leave(night, night.game.sideA[0]);
  night.advance();
  assert.ok(courtsOf(night)[0].includes(id(13)));
  const [one, two, three] = night.round.games;
  night.finishRound();
  leave(night, one.sideA[0]);
  night.advance();
  assert.deepEqual(courtsOf(night)[0], four(one.sideA[1], two.sideA, one.sideB[0]));
  assert.deepEqual(courtsOf(night)[1], four(one.sideB[1], three.sideA, two.sideB[0]));
  assert.deepEqual(sorted(night.round.bench), four(two.sideB[1], three.sideB));
});

test("moving a game to another court swaps the two, and leaves the ladder alone", () => {
  const night = started("king_court", 12, { courts: 3 });
  const unmoved = night.fork();
  night.run({ type: "reassignCourt", gameId: night.game.id, court: 3 });
  assert.deepEqual(
    night.round.games.map((game) => game.court),
    [3, 2, 1]
  );
  for (const copy of [night, unmoved]) copy.playRounds(1);
  assert.deepEqual(courtsOf(night), courtsOf(unmoved));
});

test("a correction that changes a winner calls for a redraw, which follows it", () => {
  const night = started("king_court", 8, { courts: 2 });
  const [one, two] = night.round.games;
  night.playRounds(1);
  night.score(two, 11, 9);
  assert.equal(isLadderOutdated(night.session), false);
  night.score(two, 9, 11);
  assert.equal(isLadderOutdated(night.session), true);
  night.run({ type: "redraw", roundId: night.round.id });
  assert.deepEqual(courtsOf(night)[0], four(one.sideA, two.sideB));
  assert.equal(isLadderOutdated(night.session), false);
});
