import assert from "node:assert/strict";
import { test } from "node:test";

import {
  dueIntent,
  findAssignment,
  forgetPerson,
  lineupIds,
  measureFairness,
  noticesFor,
  rankSession,
  toSpectatorView
} from "../../src/index.ts";
import { accountOf, by, draft, HOST, id, minute, newPlayer, refusedAs, started } from "./support.ts";

const figuresOf = (night, playerId) =>
  measureFairness(night.session).find((row) => row.player.id === playerId);

test("a late arrival is level with the highest bench count, and plays next", () => {
  const night = started("smart_open", 6);
  night.playRounds(3);
  night.run({ type: "addPlayers", players: [newPlayer(7)] });
  assert.equal(findAssignment(night.session, id(7)).kind, "waiting");
  night.playRounds(1);
  assert.equal(findAssignment(night.session, id(7)).kind, "playing");
  assert.deepEqual([figuresOf(night, id(7)).benchCount, figuresOf(night, id(7)).sitOuts], [2, 0]);
});

test("a player may rest themselves, earns no sit-outs for it, and can't rest anyone else", () => {
  const night = started("smart_open", 5);
  const [playerId, otherId] = night.game.sideA;
  night.run({ type: "setPresence", playerId, presence: "resting" }, by(playerId));
  assert.throws(
    () => night.run({ type: "setPresence", playerId: otherId, presence: "left" }, by(playerId)),
    refusedAs("forbidden")
  );
  night.playRounds(2);
  assert.deepEqual([figuresOf(night, playerId).gamesPlayed, figuresOf(night, playerId).benchCount], [1, 0]);
});

test("a substitute from the bench takes the slot and its running score, and loses that sit-out", () => {
  const night = started("smart_open", 9, { courts: 2 });
  const { game, round } = night;
  const substitute = (incoming) =>
    night.run({ type: "substitute", gameId: game.id, outId: night.game.sideB[1], incoming });
  night.score(game, 6, 3, { status: "playing" });
  assert.throws(() => substitute(round.games[1].sideA[0]), refusedAs("already_playing"));
  substitute(round.bench[0]);
  assert.deepEqual([night.game.sideB[1], night.game.scoreA, night.round.bench], [round.bench[0], 6, []]);
  assert.equal(findAssignment(night.session, game.sideB[1]).kind, "left");
  night.score(game, 11, 3);
  assert.throws(() => substitute({ guestName: "Late" }), refusedAs("game_over"));
});

test("advancing names its round, so it never draws twice, and asks before voiding", () => {
  const night = started("smart_open", 8, { courts: 2 });
  night.score(night.game, 11, 0);
  assert.throws(() => night.advance(), /1 game has no final score/);
  night.advance({ voidUnfinished: true });
  const before = night.session;
  night.run({ type: "advance", afterRound: 1, voidUnfinished: true });
  night.run({ type: "start" });
  assert.equal(night.session, before);
  assert.throws(() => night.run({ type: "advance", afterRound: 3 }), refusedAs("unknown_round"));
});

test("a redraw gives other games, counts sit-outs once, and is refused after a score", () => {
  const night = started("smart_open", 9, { courts: 2 });
  const old = night.round;
  night.run({ type: "redraw", roundId: old.id });
  assert.notDeepEqual(night.round.games.map(lineupIds), old.games.map(lineupIds));
  assert.equal(measureFairness(night.session).filter((row) => row.sitOuts > 0).length, 1);
  night.score(night.game, 1, 0, { status: "playing" });
  assert.throws(() => night.run({ type: "redraw", roundId: night.round.id }), refusedAs("round_scored"));
});

test("the time limit stops new rounds, and the session ends when the games on court do", () => {
  const night = started("single_court", 4, { timeLimitMin: 30, autoAdvance: true });
  night.clock = 40;
  assert.equal(dueIntent(night.session, minute(40)), null);
  assert.throws(() => night.advance({ voidUnfinished: true }), /Time is up/);
  night.finishRound();
  night.runDue();
  assert.deepEqual([night.session.status, night.session.rounds.length], ["finished", 1]);
});

test("raising the limit that ended a session lets it go on, but nothing reopens one that the host finished", () => {
  const night = started("single_court", 4, { roundLimit: 1 });
  night.finishRound();
  night.runDue();
  night.run({ type: "configure", settings: { roundLimit: 2 } });
  night.advance();
  night.run({ type: "finish" });
  assert.throws(
    () => night.run({ type: "configure", settings: { roundLimit: 3 } }),
    refusedAs("session_finished")
  );
  assert.throws(() => night.run({ type: "cancel" }), refusedAs("session_finished"));
});

test("with too few players auto-advance waits, and goes on when one returns", () => {
  const night = started("smart_open", 4, { autoAdvance: true });
  night.finishRound();
  night.run({ type: "setPresence", playerId: id(1), presence: "resting" });
  assert.equal(dueIntent(night.session, minute(9)), null);
  night.run({ type: "setPresence", playerId: id(1), presence: "active" });
  assert.deepEqual(dueIntent(night.session, minute(9)), { type: "advance", afterRound: 1 });
});

test("two guests called Sam stay two people, and one account can't be added twice", () => {
  const night = draft("singles", 1);
  night.run({ type: "addPlayers", players: [{ guestName: "Sam" }, { guestName: "Sam" }] });
  assert.equal(rankSession(night.session).length, 3);
  assert.throws(
    () => night.run({ type: "addPlayers", players: [newPlayer(1, { id: id(5) })] }),
    refusedAs("already_added")
  );
});

test("each player is told their place in a new round, and nobody is told of a score", () => {
  const night = draft("smart_open", 5);
  const before = night.session;
  night.run({ type: "start" });
  const titles = noticesFor(before, night.session).map((notice) => notice.title);
  assert.deepEqual(titles.sort(), [...Array(4).fill("Round 1: court 1"), "Round 1: you sit this one out"]);
  const drawn = night.session;
  night.finishRound();
  assert.deepEqual(noticesFor(drawn, night.session), []);
});

test("a deleted account leaves its results under a placeholder that no queued command undoes", () => {
  const night = started("single_court", 4);
  night.score(night.game, 11, 3, {}, by(id(1)));
  night.score(night.game, 11, 4, {}, by(id(2)));
  const figures = () => rankSession(night.session).map((row) => [row.id, row.rank, row.pointsFor]);
  const before = figures();
  for (const number of [1, 2]) night.session = forgetPerson(night.session, accountOf(id(number)));
  const queued = { queued: true, findPerson: () => null };
  night.run({ type: "editPlayer", playerId: id(1), name: "Player 1" }, queued);
  night.run({ type: "addPlayers", players: [newPlayer(1), newPlayer(2, { id: id(5) })] }, queued);
  const names = night.session.players.map((player) => player.name);
  assert.deepEqual(names, ["Former player 1", "Former player 2", "Player 3", "Player 4", "Former player 3"]);
  assert.deepEqual(figures(), before);
  assert.doesNotMatch(
    JSON.stringify(forgetPerson(night.session, HOST)),
    new RegExp([HOST, accountOf(id(1)), accountOf(id(2))].join("|"))
  );
});

test("a spectator sees names and no ids", () => {
  const view = JSON.stringify(toSpectatorView(started("team_rally", 9).session));
  assert.match(view, /Player 1/);
  assert.doesNotMatch(view, /-4000-/);
});
