import assert from "node:assert/strict";
import { test } from "node:test";

import {
  lineupIds,
  measureFairness,
  rankSession,
  scheduleRoundRobin,
  sessionSchema
} from "../../src/index.ts";
import { draft, id, refusedAs, sorted, started, teamId } from "./support.ts";

const pairsOf = (rounds) =>
  rounds.flatMap((round) =>
    round.games.flatMap((game) => [sorted(game.sideA).join(), sorted(game.sideB).join()])
  );

for (const [format, count, settings, rounds, games] of [
  ["single_court", 4, { roundLimit: 3 }, 3, 3],
  ["smart_open", 14, { courts: 3, roundLimit: 5 }, 5, 15],
  ["americano", 8, { courts: 2, roundLimit: 7 }, 7, 14],
  ["king_court", 13, { courts: 3, roundLimit: 4 }, 4, 12],
  ["singles", 5, { courts: 4, roundLimit: 5 }, 5, 10],
  ["team_rally", 8, { courts: 2 }, 3, 6],
  ["team_rally", 8, { courts: 1 }, 6, 6]
]) {
  test(`${format} on ${settings.courts ?? 1} courts plays to its end by itself`, () => {
    const night = started(format, count, { autoAdvance: true, ...settings });
    while (night.session.status === "live") {
      night.finishRound();
      night.runDue();
    }
    assert.equal(night.session.rounds.length, rounds);
    assert.equal(night.session.rounds.flatMap((round) => round.games).length, games);
    assert.equal(rankSession(night.session)[0].rank, 1);
    assert.deepEqual(sessionSchema.parse(night.session), night.session);
  });
}

test("a draft may be empty, and the start says what is missing", () => {
  assert.throws(() => draft("single_court", 0).run({ type: "start" }), /needs 2 players, and none is/);
  assert.throws(() => draft("smart_open", 3).run({ type: "start" }), /needs 4 players, and only 3 are/);
  assert.throws(() => draft("team_rally", 6, { teamCount: 3 }).run({ type: "start" }), /exactly 4 teams/);
  assert.throws(() => draft("team_rally", 7).run({ type: "start" }), /Team 4 has fewer/);
});

test("only as many courts are used as whole games can fill", () => {
  const night = started("smart_open", 11, { courts: 5 });
  assert.deepEqual([night.round.games.length, night.round.bench.length], [2, 3]);
});

test("nine on two courts all sit once before anyone sits twice", () => {
  const night = started("smart_open", 9, { courts: 2 });
  night.playRounds(8);
  assert.equal(new Set(night.session.rounds.flatMap((round) => round.bench)).size, 9);
});

test("a single court refuses a fifth player and a second court", () => {
  assert.throws(() => draft("single_court", 5), refusedAs("player_limit"));
  assert.throws(() => draft("single_court", 2, { courts: 2 }), refusedAs("court_limit"));
  const night = started("single_court", 4);
  const addFifth = () => night.run({ type: "addPlayers", players: [{ guestName: "Eve" }] });
  assert.throws(addFifth, /limited to 4 players/);
  night.run({ type: "setPresence", playerId: id(1), presence: "left" });
  addFifth();
  assert.throws(
    () => night.run({ type: "setPresence", playerId: id(1), presence: "active" }),
    /limited to 4/
  );
});

test("two on a single court play singles, and three rest in turn", () => {
  assert.deepEqual(sorted(lineupIds(started("single_court", 2).game)), [id(1), id(2)]);
  const night = started("single_court", 3);
  night.playRounds(5);
  const benches = night.session.rounds.flatMap((round) => round.bench);
  assert.deepEqual(sorted(benches.slice(0, 3)), [id(1), id(2), id(3)]);
  assert.deepEqual(benches.slice(3), benches.slice(0, 3));
});

test("in two against one, each plays alone in turn", () => {
  const night = started("single_court", 3, { courtStyle: "two_on_one" });
  night.playRounds(5);
  const loners = night.session.rounds.map((round) => round.games[0].sideA);
  assert.deepEqual(loners, [[id(1)], [id(2)], [id(3)], [id(1)], [id(2)], [id(3)]]);
  assert.equal(night.game.sideB.length, 2);
});

test("four on a single court go through all three partnerships in every three games, whatever their skill", () => {
  for (const roundLimit of [null, 9, 10]) {
    const night = started("single_court", 4, { skills: [5.5, 5, 2.5, 2], roundLimit });
    night.playRounds(8);
    for (let first = 0; first <= 6; first++) {
      assert.equal(new Set(pairsOf(night.session.rounds.slice(first, first + 3))).size, 6);
    }
  }
});

test("partners who stay together carry on after a swap", () => {
  const night = started("single_court", 4, { courtStyle: "fixed_partners" });
  night.playRounds(1);
  assert.deepEqual(night.game.sideA, [id(1), id(2)]);
  night.run({ type: "swap", roundId: night.round.id, playerIds: [id(2), id(3)] });
  night.playRounds(2);
  assert.deepEqual(night.game.sideA, [id(1), id(3)]);
});

test("four who choose singles each meet the other three", () => {
  const night = started("single_court", 4, { courtStyle: "singles" });
  night.playRounds(5);
  for (const row of measureFairness(night.session)) {
    assert.deepEqual([row.gamesPlayed, row.differentOpponents], [3, 3]);
  }
});

test("a team rally uses rally scoring, and fields those of a roster with the fewest games", () => {
  const night = started("team_rally", 12, { courts: 2, rally: false });
  night.playRounds(2);
  assert.equal(night.round.rally, true);
  assert.ok(measureFairness(night.session).every((row) => row.gamesPlayed === 2));
  const teamOf = (playerId) => night.session.players.find((player) => player.id === playerId).teamId;
  assert.ok(night.round.games.every((game) => game.sideA.every((it) => teamOf(it) === game.teamA)));
});

test("a round robin has every pair once, nobody twice in a slot, and the fewest slots", () => {
  for (let count = 2; count <= 32; count++) {
    const teams = Array.from({ length: count }, (_, index) => teamId(index));
    const games = (count * (count - 1)) / 2;
    for (let courts = 1; courts <= 20; courts++) {
      const slots = scheduleRoundRobin(teams, courts).map((slot) => slot.map((it) => [it.teamA, it.teamB]));
      assert.equal(slots.length, Math.ceil(games / Math.min(courts, Math.floor(count / 2))));
      assert.equal(slots.flat().length, games);
      assert.equal(new Set(slots.flat().map((pair) => sorted(pair).join())).size, games);
      for (const slot of slots) assert.equal(new Set(slot.flat()).size, slot.length * 2);
    }
  }
});

test("a session of 13 teams on 4 courts plays its published schedule: 78 games in 20 rounds", () => {
  const night = started("team_rally", 26, { teamCount: 13, courts: 4, teamSchedule: "round_robin" });
  night.playRounds(19);
  const played = night.session.rounds.map((round) =>
    round.games.map(({ teamA, teamB }) => ({ teamA, teamB }))
  );
  assert.equal(played.flat().length, 78);
  const teams = night.session.teams.map((team) => team.id);
  assert.deepEqual(played, scheduleRoundRobin(teams, 4));
  night.finishRound();
  assert.throws(() => night.advance(), /Every game on the schedule/);
});
