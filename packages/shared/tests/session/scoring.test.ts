import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import { applyCommand, diffSessions, judgeFinal, listDisputedFinals, noticesFor } from "../../src/index.ts";
import { accountOf, by, HOST, id, minute, refusedAs, started } from "./support.ts";

const scoreOf = (game) => [game.status, game.scoreA, game.scoreB];
const conflictsIn = (before, after) => noticesFor(before, after).filter((it) => it.kind === "score_conflict");

test("a final is valid when the winner has the target and the lead, and usual when a game can end on it", () => {
  for (const target of [11, 15, 21]) {
    for (const winBy of [1, 2]) {
      const isOver = (a, b) => Math.max(a, b) >= target && Math.abs(a - b) >= winBy;
      const reached = new Set(["0,0"]);
      for (let a = 0; a <= 40; a++) {
        for (let b = 0; b <= 40; b++) {
          if (reached.has(`${a},${b}`) && !isOver(a, b)) reached.add(`${a + 1},${b}`).add(`${a},${b + 1}`);
          const expected = !isOver(a, b) ? "invalid" : reached.has(`${a},${b}`) ? "valid" : "unusual";
          assert.equal(
            judgeFinal({ target, winBy }, a, b).kind,
            expected,
            `${a}–${b} to ${target} by ${winBy}`
          );
        }
      }
    }
  }
});

test("an invalid final says why", () => {
  const night = started("single_court", 4);
  assert.throws(() => night.score(night.game, 11, 10), /won by 2/);
  assert.throws(() => night.score(night.game, 11, 11), /tie/);
  assert.throws(() => night.score(night.game, 9, 3), /at least 11/);
  assert.throws(() => night.score(night.game, 11, -1), /negative/);
  assert.throws(() => night.score(night.game, 11.5, 3), /whole/);
  assert.throws(() => night.score(night.game, -1, 3, { status: "playing" }), /negative/);
  night.score(night.game, 12, 10);
  assert.deepEqual(scoreOf(night.game), ["final", 12, 10]);
});

test("a running score never replaces a final, and a final replaces even a later running score", () => {
  const night = started("single_court", 4);
  night.score(night.game, 4, 2, { status: "playing", rallies: "AABABA" });
  assert.equal(night.game.rallies, "AABABA");
  night.score(night.game, 11, 2, { at: minute(0) });
  night.score(night.game, 5, 2, { status: "playing" });
  assert.deepEqual(scoreOf(night.game), ["final", 11, 2]);
});

test("a running score needs only its own round, and changes only its own game", () => {
  const night = started("smart_open", 8, { courts: 2 });
  night.playRounds(2);
  const partial = { ...night.session, rounds: [night.round] };
  const command = night.command({
    type: "score",
    gameId: night.game.id,
    scoreA: 1,
    scoreB: 0,
    status: "playing"
  });
  const [whole, part] = [night.session, partial].map((session) =>
    diffSessions(session, applyCommand(session, command, { actorId: HOST, now: minute(99) }))
  );
  assert.deepEqual(part, whole);
  assert.deepEqual([whole.head, whole.rounds, whole.players, whole.games.length], [{}, [], [], 1]);
});

test("a game's own players may score it while its round is current, and then only the host", () => {
  const night = started("smart_open", 5);
  const { game } = night;
  assert.throws(() => night.score(game, 11, 1, {}, by(night.round.bench[0])), refusedAs("forbidden"));
  assert.throws(() => night.score(game, 11, 1, {}, { actorId: id(666) }), refusedAs("not_found"));
  assert.throws(() => night.run({ type: "finish" }, by(game.sideA[0])), refusedAs("forbidden"));
  night.score(game, 11, 1, {}, by(game.sideA[0]));
  night.advance();
  night.score(game, 11, 1, {}, by(game.sideA[1]));
  assert.throws(() => night.score(game, 11, 2, {}, by(game.sideA[0])), refusedAs("round_over"));
  night.run({ type: "finish" });
  night.score(game, 3, 11);
  assert.deepEqual(scoreOf(night.session.rounds[0].games[0]), ["final", 3, 11]);
});

test("a final made in time counts when it arrives, even for a game voided as its round ended", () => {
  const night = started("single_court", 4);
  const { game } = night;
  night.advance({ voidUnfinished: true });
  night.score(game, 11, 8, { at: minute(1) }, by(id(1)));
  assert.deepEqual(scoreOf(night.session.rounds[0].games[0]), ["final", 11, 8]);
});

test("the latest of any entries stands, and the same ones are disputed, in whatever order they arrive", () => {
  const entry = fc.record({ player: fc.integer({ min: 1, max: 4 }), time: fc.nat(3), scoreB: fc.nat(2) });
  const arrivals = fc.array(entry, { minLength: 1, maxLength: 7 }).chain((entries) => {
    const made = entries.map((it, index) => ({ ...it, id: id(500 + index) }));
    return fc.tuple(
      fc.constant(made),
      fc.shuffledSubarray([...made, ...made], { minLength: made.length * 2 })
    );
  });
  const property = fc.property(arrivals, ([made, arriving]) => {
    const night = started("single_court", 4);
    night.clock = 10;
    for (const it of arriving)
      night.score(night.game, 11, it.scoreB, { id: it.id, at: minute(it.time) }, by(id(it.player)));
    const inOrder = made.toSorted((a, b) => a.time - b.time);
    const latestOfEach = [...new Map(inOrder.map((it) => [it.player, it])).values()];
    assert.equal(night.game.entryId, inOrder.at(-1).id);
    assert.deepEqual(
      new Set(listDisputedFinals(night.game).map((it) => it.id)),
      new Set(latestOfEach.filter((it) => it.scoreB !== night.game.scoreB).map((it) => it.id))
    );
  });
  fc.assert(property, { seed: 4, numRuns: 150 });
});

test("a time in the future is capped at the time of receipt", () => {
  const night = started("single_court", 4);
  night.score(night.game, 11, 1, { at: minute(9999) }, by(id(1)));
  night.score(night.game, 11, 2, {}, by(id(2)));
  assert.equal(night.game.scoreB, 2);
});

test("the host is told of two people's differing finals, and settles them by entering one", () => {
  const night = started("single_court", 4);
  const first = night.score(night.game, 11, 7, {}, by(id(1)));
  const before = night.session;
  const older = night.score(night.game, 11, 9, { at: minute(1) }, by(id(2)));
  assert.deepEqual(
    conflictsIn(before, night.session).map((it) => [it.profileId, it.body]),
    [[HOST, "The later one, 11–7, stands. Someone entered 11–9."]]
  );
  assert.equal(listDisputedFinals(night.game)[0].enteredBy, accountOf(id(2)));
  night.score(night.game, 11, 9, { seen: [first.id, older.id] });
  assert.deepEqual([night.game.scoreB, night.game.otherFinals], [9, []]);
});

test("a player can't settle a dispute, and correcting their own entry raises none", () => {
  const night = started("single_court", 4);
  night.score(night.game, 11, 7, {}, by(id(1)));
  const own = night.score(night.game, 11, 8, {}, by(id(1)));
  assert.deepEqual(night.game.otherFinals, []);
  night.score(night.game, 3, 11, { seen: [own.id] }, by(id(3)));
  assert.equal(listDisputedFinals(night.game).length, 1);
});

test("a score never lands on another line-up", () => {
  const night = started("smart_open", 5);
  const { game, round } = night;
  night.run({ type: "substitute", gameId: game.id, outId: game.sideA[0], incoming: round.bench[0] });
  assert.throws(() => night.score(game, 11, 4, { lineup: game }), refusedAs("lineup_changed"));
});

test("a forfeit is a win by the target to 0, and only the host can revive a game that they voided", () => {
  const night = started("single_court", 4, { target: 15 });
  const forfeit = night.run({ type: "forfeit", gameId: night.game.id, winner: "B" });
  assert.deepEqual([...scoreOf(night.game), night.game.ending], ["final", 0, 15, "forfeit"]);
  night.run({ type: "voidGame", gameId: night.game.id, seen: [forfeit.id] });
  night.score(night.game, 15, 3, {}, by(id(1)));
  assert.deepEqual([night.game.status, listDisputedFinals(night.game).length], ["void", 1]);
  night.score(night.game, 15, 3);
  assert.deepEqual([night.game.status, listDisputedFinals(night.game).length], ["final", 0]);
});

test("a new target applies from the current round, and earlier rounds keep theirs", () => {
  const night = started("single_court", 4);
  const { game } = night;
  night.playRounds(1);
  night.run({ type: "configure", settings: { target: 21 } });
  night.score(game, 11, 9);
  assert.throws(() => night.score(night.game, 11, 9), /at least 21/);
});
