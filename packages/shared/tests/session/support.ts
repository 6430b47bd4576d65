import assert from "node:assert/strict";

import {
  applyCommand,
  createSession,
  currentRound,
  dueIntent,
  isGameOver,
  newSessionSchema,
  sessionCommandSchema
} from "../../src/index.ts";

export const id = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, "0")}`;
export const HOST = id(9000);
export const accountOf = (playerId) => playerId.replace("-8000-", "-9000-");
export const teamId = (number) => id(7000 + number);
export const minute = (count) => new Date(Date.UTC(2027, 0, 1, 18) + count * 60_000).toISOString();
export const refusedAs = (code) => ({ name: "Refusal", code });

export const newPlayer = (number, fields = {}) => ({
  id: id(number),
  profileId: accountOf(id(number)),
  guestName: `Player ${number}`,
  ...fields
});

let commandCount = 0;

/** A session with players 1 to `count`, and a clock that moves a minute with each command. */
export function draft(format, count, settings = {}) {
  const teams = format === "team_rally" ? (settings.teamCount ?? 4) : 0;
  const players = Array.from({ length: count }, (_, index) =>
    newPlayer(index + 1, { skill: settings.skills?.[index], teamId: teams ? teamId(index % teams) : null })
  );
  const input = newSessionSchema.parse({ id: id(8000), format, players, ...settings });
  return resume(createSession(input, { actorId: HOST, now: minute(0) }), 0);
}

export function started(format, count, settings = {}) {
  const night = draft(format, count, settings);
  night.run({ type: "start" });
  return night;
}

function resume(session, clock) {
  const night = {
    session,
    clock,
    get round() {
      return currentRound(night.session);
    },
    get game() {
      return night.round.games[0];
    },
    /** Another device's copy, which goes its own way from here. */
    fork: () => resume(night.session, night.clock),
    command: (intent) =>
      sessionCommandSchema.parse({
        id: id(100_000 + ++commandCount),
        sessionId: session.id,
        at: minute(night.clock),
        ...intent
      }),
    run(intent, context = {}) {
      night.clock++;
      const command = night.command(intent);
      night.session = applyCommand(night.session, command, {
        actorId: HOST,
        now: minute(night.clock),
        ...context
      });
      return command;
    },
    score: (game, scoreA, scoreB, fields = {}, context = {}) =>
      night.run({ type: "score", gameId: game.id, scoreA, scoreB, ...fields }, context),
    /** Side A wins every game that is still on. */
    finishRound() {
      for (const game of night.round.games) if (!isGameOver(game)) night.score(game, night.round.target, 5);
    },
    advance: (fields = {}) => night.run({ type: "advance", afterRound: night.round.number, ...fields }),
    playRounds(count) {
      for (let played = 0; played < count; played++) {
        night.finishRound();
        night.advance();
      }
    },
    runDue() {
      const intent = dueIntent(night.session, minute(night.clock));
      assert.ok(intent, "nothing is due");
      night.run(intent);
    }
  };
  return night;
}

export const by = (playerId) => ({ actorId: accountOf(playerId) });
export const sorted = (ids) => [...ids].sort();
