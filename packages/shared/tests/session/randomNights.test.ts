import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";

import {
  diffSessions,
  lineupIds,
  patchSession,
  rankSession,
  Refusal,
  SESSION_FORMATS
} from "../../src/index.ts";
import { newPlayer, started, teamId } from "./support.ts";

const pick = (items, number) => items[number % items.length];
const finalsOf = (session) =>
  session.rounds.flatMap((round) => round.games).filter((it) => it.status === "final");
const scoreFrom = (a, b) => (a % 2 ? { scoreA: 11, scoreB: b % 10 } : { scoreA: b % 10, scoreB: 11 });

function chooseIntent({ session, round }, [kind, a, b]) {
  const game = pick(round.games, a);
  const [one, other] = [pick(session.players, a).id, pick(session.players, b).id];
  const team = session.format === "team_rally" ? teamId(a % 4) : null;
  return (
    [
      { type: "addPlayers", players: [newPlayer(session.players.length + 1, { teamId: team })] },
      { type: "setPresence", playerId: one, presence: pick(["active", "active", "resting", "left"], b) },
      { type: "substitute", gameId: game.id, outId: pick(lineupIds(game), b) ?? one, incoming: other },
      { type: "swap", roundId: round.id, playerIds: [one, other] },
      { type: "score", gameId: pick(pick(session.rounds, b).games, a).id, ...scoreFrom(a, b) },
      { type: "redraw", roundId: round.id },
      { type: "voidGame", gameId: game.id },
      { type: "configure", settings: { courts: 1 + (a % 4) } },
      { type: "reassignCourt", gameId: game.id, court: 1 + (b % 4) }
    ][kind] ?? { type: "advance", afterRound: round.number, voidUnfinished: true }
  );
}

/** Who sat and who played, recounted from the rounds without the engine's help. */
function recount(rounds, playerId) {
  const count = (test) => rounds.filter(test).length;
  return {
    sat:
      count((round) => round.bench.includes(playerId)) +
      rounds.reduce((sum, it) => sum + (it.credits[playerId] ?? 0), 0),
    played: count((round) =>
      round.games.some((it) => it.status !== "void" && lineupIds(it).includes(playerId))
    )
  };
}

function checkDraw({ format, rounds, players, courts }) {
  const [round, earlier] = [rounds.at(-1), rounds.slice(0, -1)];
  const playing = round.games.flatMap(lineupIds);
  const active = players.filter((player) => player.presence === "active");
  assert.deepEqual([...playing, ...round.bench].sort(), active.map((player) => player.id).sort());
  if (format === "team_rally") {
    for (const sitter of active.filter((it) => round.bench.includes(it.id))) {
      const mates = active.filter((it) => it.teamId === sitter.teamId && playing.includes(it.id));
      for (const mate of mates)
        assert.ok(recount(earlier, mate.id).played <= recount(earlier, sitter.id).played);
    }
    return;
  }
  assert.equal(
    round.games.length,
    Math.min(courts, Math.floor(active.length / lineupIds(round.games[0]).length))
  );
  if (format === "king_court") {
    const last = earlier.at(-1);
    const won = finalsOf({ rounds: earlier.slice(-1) }).flatMap((it) =>
      it.scoreA > it.scoreB ? it.sideA : it.sideB
    );
    if (last?.games.length <= round.games.length) assert.ok(round.bench.every((it) => !won.includes(it)));
    const sides = (games = []) =>
      games.flatMap((it) => [it.sideA.toSorted().join(), it.sideB.toSorted().join()]);
    assert.ok(sides(round.games).every((side) => !sides(last?.games).includes(side)));
    return;
  }
  const due = (it) =>
    (recount(earlier, it).sat + (round.credits[it] ?? 0)) * 1000 - recount(earlier, it).played;
  assert.ok(Math.max(...round.bench.map(due)) <= Math.min(...playing.map(due)), "a sit-out out of turn");
}

function checkStandings(session) {
  const rows = rankSession(session);
  for (const row of rows) {
    const own = finalsOf(session).flatMap((it) => [
      ...([...it.sideA, it.teamA].includes(row.id) ? [[it.scoreA, it.scoreB]] : []),
      ...([...it.sideB, it.teamB].includes(row.id) ? [[it.scoreB, it.scoreA]] : [])
    ]);
    const sum = (of) => own.reduce((total, game) => total + of(game), 0);
    const expected = [sum(([a, b]) => a > b), sum(([a, b]) => a < b), sum(([a]) => a), sum(([, b]) => b)];
    assert.deepEqual([row.wins, row.losses, row.pointsFor, row.pointsAgainst], expected);
  }
  if (session.format === "team_rally") return;
  const merit = (it) =>
    session.format === "americano"
      ? it.pointsFor * 1e3 + it.wins
      : it.wins * 1e8 + it.pointDifference * 1e4 + it.pointsFor;
  for (const row of rows) assert.equal(row.rank, 1 + rows.filter((it) => merit(it) > merit(row)).length);
}

function step(night, intent) {
  const before = night.session;
  try {
    night.run(intent);
  } catch (error) {
    if (error instanceof Refusal) return;
    throw error;
  }
  const { session, round } = night;
  const drawn = [...round.games.flatMap(lineupIds), ...round.bench];
  assert.equal(new Set(drawn).size, drawn.length, "someone is in the round twice");
  if (round.id !== before.rounds.at(-1).id) checkDraw(session);
  const results = (it) =>
    finalsOf(it).flatMap(({ court: _, ...game }) => (game.id === intent.gameId ? [] : game));
  assert.deepEqual(results(session), results(before));
  assert.deepEqual(patchSession(before, JSON.parse(JSON.stringify(diffSessions(before, session)))), session);
}

const steps = fc.array(fc.tuple(fc.nat(12), fc.nat(999), fc.nat(999)), { minLength: 20, maxLength: 40 });

for (const format of SESSION_FORMATS) {
  test(`any night of ${format} keeps its rules`, () => {
    const property = fc.property(
      fc.nat(11),
      fc.integer({ min: 1, max: 4 }),
      steps,
      (extra, courts, choices) => {
        const courtStyle = pick(["rotate", "fixed_partners", "singles", "two_on_one"], courts);
        const night =
          format === "single_court"
            ? started(format, 2 + (extra % 3), { courtStyle })
            : started(format, (format === "team_rally" ? 8 : 4) + extra, { courts });
        checkDraw(night.session);
        for (const choice of choices) {
          const intent = chooseIntent(night, choice);
          const open =
            intent.type === "advance" ? night.round.games.filter((it) => it.status === "scheduled") : [];
          open.slice(choice[1] % 5 ? 0 : 1).forEach((game, index) => {
            step(night, { type: "score", gameId: game.id, ...scoreFrom(choice[2] >> index, choice[1]) });
          });
          step(night, intent);
        }
        checkStandings(night.session);
      }
    );
    fc.assert(property, { seed: 3, endOnFailure: true, numRuns: Number(process.env.NIGHTS ?? 12) });
  });
}
