import assert from "node:assert/strict";
import { test } from "node:test";

import { findAssignment, rankSession, scheduleTournament } from "../../src/index.ts";
import { minute, refusedAs, started, teamId } from "../session/support.ts";

const knockout = (teamCount, courts) =>
  started("team_rally", teamCount * 2, { teamCount, courts, teamSchedule: "single_elim", autoAdvance: true });
const teamsOf = (game) => [game.teamA, game.teamB];

function playOut(night) {
  while (night.session.status === "live") {
    night.finishRound();
    night.runDue();
  }
}

test("a bracket is played in the slots and on the courts that its preview gave", () => {
  for (const [teamCount, courts] of [
    [4, 1],
    [6, 3],
    [13, 4],
    [32, 5]
  ]) {
    const night = knockout(teamCount, courts);
    const { teams } = night.session;
    const plan = { kind: "single_elim", teams, courts, startsAt: minute(0), slotMin: 20 };
    const places = ({ items }) => items.map((it) => [it.slot, it.court, it.feederA, it.feederB]);
    playOut(night);
    assert.deepEqual(
      places(scheduleTournament(plan, night.session.rounds)),
      places(scheduleTournament(plan))
    );
  }
});

test("places run 1, 2, 3, 3, 5, 5, and a bye is no win", () => {
  const night = knockout(6, 2);
  playOut(night);
  const rows = rankSession(night.session);
  assert.deepEqual(
    rows.map((row) => row.rank),
    [1, 2, 3, 3, 5, 5]
  );
  assert.deepEqual([rows[0].id, rows[0].wins], [teamId(0), 2]);
});

test("a corrected semi-final changes the final's team, and other results stay", () => {
  const night = knockout(4, 2);
  night.playRounds(1);
  const [first, second] = night.session.rounds[0].games;
  const { sideA, sideB } = night.game;
  night.score(night.game, 3, 1, { status: "playing" });
  night.score(first, 5, 11);
  assert.deepEqual(teamsOf(night.game), [teamId(3), teamId(1)]);
  assert.deepEqual([night.game.sideA, night.game.scoreA], [first.sideB, 0]);
  assert.deepEqual(night.session.rounds[0].games[1], second);
  const stale = () => night.score(night.game, 11, 2, { lineup: { sideA, sideB } });
  assert.throws(stale, refusedAs("lineup_changed"));
});

test("a team that has lost is out, not sitting out", () => {
  const night = knockout(4, 1);
  const [loser] = night.game.sideB;
  night.playRounds(1);
  assert.deepEqual(night.round.bench, night.session.rounds[0].games[0].sideA);
  assert.equal(findAssignment(night.session, loser).kind, "knocked_out");
});

test("a match that has a result keeps its teams", () => {
  const night = knockout(4, 2);
  playOut(night);
  night.score(night.session.rounds[0].games[0], 5, 11);
  assert.deepEqual(teamsOf(night.game), [teamId(0), teamId(1)]);
  assert.deepEqual(
    rankSession(night.session).map((row) => row.rank),
    [1, 2, 3, 3]
  );
});

test("the next match waits for a void game's winner, which a forfeit gives", () => {
  const night = knockout(4, 2);
  const voided = night.game;
  night.run({ type: "voidGame", gameId: voided.id });
  night.finishRound();
  assert.throws(() => night.advance(), refusedAs("cannot_draw"));
  night.run({ type: "forfeit", gameId: voided.id, winner: "B" });
  night.runDue();
  assert.deepEqual(teamsOf(night.game), [teamId(3), teamId(1)]);
});
