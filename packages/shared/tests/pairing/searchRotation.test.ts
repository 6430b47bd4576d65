import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { countFaults } from "../../scripts/countFaults.ts";
import { playNight } from "../../scripts/playNight.ts";
import { rotationPlanSchema, searchRotation } from "../../src/pairing/index.ts";

const roster = (size, skills = [3]) =>
  Array.from({ length: size }, (_, i) => ({
    id: `p${i}`,
    skill: skills[i % skills.length],
    benchCount: 0,
    gamesPlayed: 0,
    satLastRound: false
  }));
const lineups = (games) =>
  games
    .map((game) =>
      [game.sideA, game.sideB]
        .map((side) => [...side].sort())
        .sort()
        .join("|")
    )
    .sort();

function draw(request) {
  const search = searchRotation({ sideSize: 2, history: [], roundsLeft: 1, seed: 1, plan: null, ...request });
  for (let step = search.next(); ; step = search.next()) if (step.done) return step.value;
}

/** Every round is drawn with no plan, as if on a different device. */
function playWithoutPlans(size, courts, rounds, { openEnded = false, sideSize = 2, skills = [3] } = {}) {
  const players = roster(size, skills);
  const history = [];
  for (let round = 0; round < rounds; round++) {
    const roundsLeft = openEnded ? null : rounds - round;
    const { games, bench } = draw({ players, courts, sideSize, history, roundsLeft, seed: round });
    history.push(games.reverse());
    for (const player of players) {
      player.satLastRound = bench.includes(player.id);
      player[player.satLastRound ? "benchCount" : "gamesPlayed"]++;
    }
  }
  return history;
}

for (let courts = 1; courts <= 8; courts++) {
  for (const size of [4 * courts, 4 * courts + 1]) {
    test(`${size} players partner everyone once and oppose everyone twice in a full cycle`, () => {
      const history = playWithoutPlans(size, courts, size % 2 ? size : size - 1);
      const pairs = (size * (size - 1)) / 2;
      assert.equal(2 * history.flat().length, pairs);
      assert.deepEqual(countFaults(history), {
        partnerRepeats: 0,
        lopsided: 0,
        opponentRepeats: pairs,
        thirdMeetings: 0
      });
    });
  }
}

test("a full cycle of singles is a round robin, whatever the skills", () => {
  for (let size = 2; size <= 41; size += 3) {
    const history = playWithoutPlans(size, 20, size % 2 ? size : size - 1, {
      sideSize: 1,
      skills: [2, 5, 3]
    });
    assert.equal(countFaults(history).opponentRepeats, 0);
  }
});

test("a short night of singles matches players of like skill", () => {
  const history = playWithoutPlans(8, 4, 3, { sideSize: 1, skills: [2.5, 4.5] });
  const faults = countFaults(history, (id) => 2 * (Number(id.slice(1)) % 2));
  assert.deepEqual([faults.lopsided, faults.opponentRepeats], [0, 0]);
});

test("an open-ended night uses every partnership before it repeats one, and never back to back", () => {
  for (const [size, courts, cycle] of [
    [4, 1, 3],
    [5, 1, 5],
    [8, 2, 7],
    [9, 2, 9],
    [6, 1, 7]
  ]) {
    const history = playWithoutPlans(size, courts, 2 * cycle + 1, { openEnded: true });
    if (size !== 6) assert.equal(countFaults(history.slice(0, cycle)).partnerRepeats, 0);
    for (let round = 1; round < history.length; round++) {
      assert.equal(countFaults(history.slice(round - 1, round + 1)).partnerRepeats, 0);
    }
  }
});

test("sixteen players of mixed skill get new partners and close games all night", () => {
  const players = roster(16, [3, 4, 3.5, 2.5, 4.5]);
  const { rounds } = playNight({ format: "smart_open", courts: 4, rounds: 8, seed: 5, players });
  const faults = countFaults(
    rounds.map((round) => round.games),
    (id) => players[id.slice(1)].skill
  );
  assert.deepEqual([faults.partnerRepeats, faults.lopsided], [0, 0]);
});

test("seven players on one court repeat no partner in ten rounds, which use all but one of their pairs", () => {
  for (let seed = 1; seed <= 12; seed++) {
    const { rounds } = playNight({ format: "smart_open", courts: 1, rounds: 10, seed, players: roster(7) });
    assert.equal(countFaults(rounds.map((round) => round.games)).partnerRepeats, 0, `seed ${seed}`);
  }
});

test("a full cycle of twenty mixed players keeps new partners, with under one game in twelve lopsided", () => {
  const players = roster(20, [3, 4, 3.5, 2.5, 4.5, 3.5, 3, 5, 4, 2, 3.5]);
  const { rounds } = playNight({ format: "smart_open", courts: 5, rounds: 19, seed: 1, players });
  const { partnerRepeats, lopsided } = countFaults(
    rounds.map((round) => round.games),
    (id) => players[id.slice(1)].skill
  );
  assert.equal(partnerRepeats, 0);
  assert.ok(lopsided < 95 / 12, `${lopsided} lopsided games`);
});

test("a redraw gives a different round", () => {
  for (const [size, courts, roundsLeft] of [
    [4, 1, 3],
    [6, 1, 1],
    [8, 2, 7],
    [10, 2, 6],
    [40, 8, 5]
  ]) {
    const request = { players: roster(size), courts, roundsLeft };
    const first = draw(request);
    assert.notDeepEqual(
      lineups(draw({ ...request, plan: first.plan, avoid: first.games }).games),
      lineups(first.games)
    );
  }
});

test("any roster, history and plan give the same legal draw twice, with sit-outs in turn", () => {
  const player = fc.record({
    skill: fc.constantFrom(2, 3, 3.37, 5.5),
    benchCount: fc.nat(2),
    gamesPlayed: fc.nat(2),
    satLastRound: fc.boolean()
  });
  const game = fc
    .uniqueArray(
      fc.nat(20).map((i) => `p${i}`),
      { minLength: 4, maxLength: 4 }
    )
    .map((ids) => ({ sideA: ids.slice(0, 2), sideB: ids.slice(2) }));
  const requests = fc.record({
    players: fc
      .array(player, { maxLength: 18, size: "max" })
      .map((all) => all.map((it, i) => ({ ...it, id: `p${i}` }))),
    courts: fc.integer({ min: 1, max: 5 }),
    sideSize: fc.constantFrom(1, 2),
    history: fc.array(fc.array(game, { maxLength: 2 })),
    roundsLeft: fc.option(fc.nat(12)),
    seed: fc.integer(),
    plan: fc.option(
      fc.record({ played: fc.nat(9), seats: fc.array(fc.nat(25), { maxLength: 60, size: "max" }) })
    )
  });
  const moreDue = (a, b) =>
    (a.benchCount - b.benchCount || b.gamesPlayed - a.gamesPlayed || a.satLastRound - b.satLastRound) > 0;
  fc.assert(
    fc.property(requests, (request) => {
      const { players, courts, sideSize } = request;
      const result = draw(request);
      const playing = result.games.flatMap(({ sideA, sideB }) => [...sideA, ...sideB]);
      assert.equal(
        playing.length,
        2 * sideSize * Math.min(courts, Math.floor(players.length / 2 / sideSize))
      );
      assert.deepEqual([...playing, ...result.bench].sort(), players.map(({ id }) => id).sort());
      for (const sitter of result.bench) {
        assert.ok(playing.every((id) => !moreDue(players[sitter.slice(1)], players[id.slice(1)])));
      }
      assert.ok(rotationPlanSchema.nullable().safeParse(result.plan).success);
      assert.deepEqual(draw(request), result);
    }),
    { seed: 3, numRuns: 80 }
  );
});
