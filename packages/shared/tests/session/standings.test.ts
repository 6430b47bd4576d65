import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  DEFAULT_SESSION_SETTINGS,
  estimateSession,
  measureFairness,
  rankResults,
  rankSession
} from "../../src/index.ts";
import { started } from "./support.ts";

const entrants = (names) => [...names].map((name) => ({ id: name, name }));
const results = (text) =>
  text.split(", ").map((game) => {
    const [a, scoreA, scoreB, b] = game.split(/[ -]/);
    return { sideA: [a], sideB: [b], scoreA: Number(scoreA), scoreB: Number(scoreB) };
  });
const ranks = (rows) => Object.fromEntries(rows.map((row) => [row.id, row.rank]));
const anyOrder = (items) => fc.shuffledSubarray(items, { minLength: items.length });

test("three teams that beat each other in a circle share first place, in any input order", () => {
  const games = results("A 11-9 B, B 11-9 C, C 11-9 A, A 11-5 D, B 11-5 D, C 11-5 D");
  const property = fc.property(anyOrder(entrants("ABCD")), anyOrder(games), (teams, played) => {
    assert.deepEqual(ranks(rankResults(teams, played, "teams")), { A: 1, B: 1, C: 1, D: 4 });
  });
  fc.assert(property, { seed: 7 });
});

test("two teams level on wins and difference are parted by their own game", () => {
  const rows = rankResults(entrants("ABCD"), results("B 11-9 A, A 11-9 C, D 11-9 B"), "teams");
  assert.deepEqual(ranks(rows), { D: 1, B: 2, A: 3, C: 4 });
  assert.equal(
    rows[2].reason,
    "Behind B on head-to-head wins, 0 to 1. They are level on wins and point difference."
  );
});

test("players rank by wins, point difference and points scored, and share a rank when still level", () => {
  const rows = rankResults(entrants("ABCDWXYZ"), results("A 12-10 W, B 11-9 X, C 11-9 Y, D 11-0 Z"), "wins");
  assert.deepEqual(ranks(rows), { D: 1, A: 2, B: 3, C: 3, W: 5, X: 6, Y: 6, Z: 8 });
  assert.equal(rows[3].reason, "Level with B on everything that counts.");
});

test("Americano ranks by total points and then wins, and shows the average", () => {
  const rows = rankResults(entrants("ABC"), results("A 11-9 B, C 11-2 B, C 11-0 B"), "points");
  assert.deepEqual(ranks(rows), { C: 1, A: 2, B: 3 });
  assert.equal(rows[2].average, 3.7);
});

test("running scores, void games and cancelled sessions count nowhere, and a correction counts once", () => {
  const night = started("americano", 12, { courts: 3 });
  const [first, second, third] = night.round.games;
  const points = () => rankSession(night.session).reduce((sum, row) => sum + row.pointsFor, 0);
  night.score(first, 11, 2);
  night.score(first, 11, 4);
  night.score(second, 7, 7, { status: "playing" });
  night.score(third, 11, 9);
  night.run({ type: "voidGame", gameId: third.id });
  assert.equal(points(), 30);
  night.run({ type: "cancel" });
  assert.equal(points(), 0);
});

test("at the suggested round count everyone has played equally often", () => {
  for (const [count, courts] of [
    [5, 1],
    [6, 1],
    [9, 2],
    [10, 2],
    [14, 3]
  ]) {
    const settings = { ...DEFAULT_SESSION_SETTINGS, format: "americano", courts };
    const night = started("americano", count, { courts });
    night.playRounds(estimateSession(settings, count).equalGamesRounds - 1);
    assert.equal(new Set(measureFairness(night.session).map((row) => row.gamesPlayed)).size, 1);
  }
});

test("the estimate follows whichever limit comes first", () => {
  const estimate = (settings, count) => estimateSession({ ...DEFAULT_SESSION_SETTINGS, ...settings }, count);
  const night = estimate({ format: "smart_open", courts: 3, roundLimit: 10, timeLimitMin: 60 }, 14);
  assert.deepEqual([night.rounds, night.minutes, night.sittingEachRound], [4, 64, 2]);
  assert.deepEqual(night.gamesEach, { fewest: 3, most: 4 });
  assert.equal(estimate({ format: "team_rally", courts: 4 }, 8).rounds, 3);
  assert.equal(estimate({}, 0).minutes, null);
});
