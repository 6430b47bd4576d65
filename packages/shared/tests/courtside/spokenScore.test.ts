import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { parseSpokenScore } from "../../src/index.ts";

// Model-labelled from public reports of how recognizers write numbers; none was recorded on a device.
const cases = JSON.parse(readFileSync(new URL("spokenScores.json", import.meta.url), "utf8"));
const toEleven = { target: 11, winBy: 2 };

test("what recognizers write gives the score, or asks again", () => {
  for (const { heard, score, ...rules } of cases)
    assert.deepEqual(parseSpokenScore(heard, rules), score, heard);
});

test("a word that sounds like a number counts only outside a sentence", () => {
  assert.deepEqual(parseSpokenScore("11 to for", toEleven), [11, 4]);
  assert.deepEqual(parseSpokenScore("eleven oh six", toEleven), [11, 6]);
  for (const heard of ["we won 11", "game to 11", "11 for Ann", "one hundred sixteen"])
    assert.equal(parseSpokenScore(heard, toEleven), null, heard);
});

test("two plain numbers come back as they were said, however they are joined", () => {
  for (let a = 0; a <= 25; a++)
    for (let b = 0; b <= 25; b++)
      for (const joint of [" ", "-", " to ", ", ", "/"])
        assert.deepEqual(parseSpokenScore(`${a}${joint}${b}`, toEleven), [a, b]);
});
