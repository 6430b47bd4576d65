import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { followServe, judgeFinal, readRallies, writeRallies } from "../../src/index.ts";

const doubles = { target: 11, winBy: 2, rally: false, sideSizes: [2, 2] };
const after = (rules, winners) => followServe(rules, { firstServe: 0, opening: [0, 0], winners });

test("side-out doubles opens at 0-0-2, and the player on the right serves first after a side-out", () => {
  const winners = [0, 1, 0, 0];
  const trace = [0, 1, 2, 3, 4].map((count) => {
    const { serving, server, from, call } = after(doubles, winners.slice(0, count));
    return `${"AB"[serving]}${server + 1} ${from} ${call}`;
  });
  assert.deepEqual(trace, [
    "A1 right 0-0-2",
    "A1 left 1-0-2",
    "B1 right 0-1-1",
    "B2 left 0-1-2",
    "A2 right 1-0-1"
  ]);
});

test("ends change at 6, 8 or 11, once", () => {
  for (const [target, at] of [
    [11, 6],
    [15, 8],
    [21, 11]
  ]) {
    const hints = Array.from(
      { length: target },
      (_, n) => after({ ...doubles, target }, Array(n).fill(0)).changeEnds
    );
    assert.deepEqual(
      hints.flatMap((hint, n) => (hint ? n : [])),
      [at]
    );
  }
});

test("in any game the serve, the score and game point follow the rules", () => {
  const anyRules = fc.record({
    target: fc.constantFrom(11, 15, 21),
    winBy: fc.constantFrom(1, 2),
    rally: fc.boolean(),
    sideSizes: fc.constantFrom([1, 1], [2, 2], [2, 1])
  });
  const anyWinners = fc.array(fc.constantFrom(0, 1), { minLength: 90, maxLength: 90 });
  const property = fc.property(anyRules, anyWinners, (rules, winners) => {
    for (let n = 0; n < winners.length; n++) {
      const [now, next, winner] = [
        after(rules, winners.slice(0, n)),
        after(rules, winners.slice(0, n + 1)),
        winners[n]
      ];
      if (now.over)
        return assert.deepEqual([next.score, judgeFinal(rules, ...now.score).kind], [now.score, "valid"]);
      const held = winner === now.serving;
      assert.equal(next.score[winner] - now.score[winner], held || rules.rally ? 1 : 0);
      assert.equal(next.score[1 - winner], now.score[1 - winner]);
      assert.equal(now.call.split("-").length, rules.rally || rules.sideSizes[0] === 1 ? 2 : 3);
      if (held)
        assert.deepEqual([next.serving, next.server, next.from === now.from], [winner, now.server, false]);
      else if (rules.rally) assert.equal(next.serving, winner);
      if (next.over) assert.ok(now.gamePoint);
      if (rules.sideSizes[now.serving] === 1)
        assert.equal(now.from, now.score[now.serving] % 2 ? "left" : "right");
    }
    const record = { firstServe: 1, opening: [3, 10], winners };
    assert.deepEqual(readRallies(writeRallies(record)), record);
  });
  fc.assert(property, { seed: 5, numRuns: 100 });
});
