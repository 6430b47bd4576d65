import { randomUUID } from "node:crypto";

import { HOST, MEMBERS, SIGNED_IN } from "./rights.ts";
import { newSession } from "./whoMay.ts";

const seat = ({ players }, index) => players[index].id;
const lineupOf = ({ sideA, sideB }) => ({ sideA, sideB });
const onGame = ({ game }) => ({ gameId: game.id, lineup: lineupOf(game), seen: [randomUUID()] });
const drawOf = (session) => ({
  games: [{ sideA: [seat(session, 0), seat(session, 1)], sideB: [seat(session, 2), seat(session, 3)] }],
  bench: [],
  plan: { played: 0, seats: [0, 2, 1, 3] }
});
const inDraft = (fields) => (club) => ({ sessionId: club.draft.id, ...fields(club.draft) });

/** Who may queue each command of POST /sync, and its fields on a club's live session. Seat 0 is the player's. */
export const WHO_MAY_COMMAND = {
  create: [SIGNED_IN, (club) => ({ sessionId: randomUUID(), session: newSession(club) })],
  configure: [HOST, () => ({ settings: { theme: "Retro", courts: 2, roundLimit: 9, timeLimitMin: 60 } })],
  setTeams: [
    HOST,
    ({ tournament, league }) => ({
      sessionId: tournament.sessionId,
      teams: ["A", "B", "C", "D"].map((name) => ({
        id: randomUUID(),
        name: name + league.season,
        memberIds: []
      }))
    })
  ],
  addPlayers: [HOST, ({ friend }) => ({ players: [{ id: randomUUID(), profileId: friend.id, skill: 3 }] })],
  removePlayer: [HOST, inDraft((draft) => ({ playerId: seat(draft, 0) }))],
  editPlayer: [HOST, ({ session }) => ({ playerId: seat(session, 1), name: "Dee", skill: 4 })],
  "setPresence (the player's own)": [
    MEMBERS,
    ({ session }) => ({ playerId: seat(session, 0), presence: "resting" })
  ],
  "setPresence (another's)": [HOST, ({ session }) => ({ playerId: seat(session, 1), presence: "left" })],
  start: [HOST, inDraft((draft) => ({ draw: drawOf(draft) }))],
  advance: [HOST, ({ session }) => ({ afterRound: 1, voidUnfinished: true, draw: drawOf(session) })],
  redraw: [HOST, ({ round, session }) => ({ roundId: round.id, draw: drawOf(session) })],
  chooseRound: [HOST, ({ round }) => ({ roundId: round.id })],
  score: [MEMBERS, (club) => ({ ...onGame(club), scoreA: 11, scoreB: 6, status: "final", rallies: "ab" })],
  forfeit: [HOST, (club) => ({ ...onGame(club), winner: "A" })],
  voidGame: [HOST, onGame],
  substitute: [
    HOST,
    ({ game, session }) => ({
      gameId: game.id,
      outId: seat(session, 1),
      incoming: { id: randomUUID(), guestName: "Gus" },
      outPresence: "resting"
    })
  ],
  swap: [HOST, ({ round, game }) => ({ roundId: round.id, playerIds: [game.sideA[0], game.sideB[0]] })],
  reassignCourt: [HOST, ({ game }) => ({ gameId: game.id, court: 1 })],
  finish: [HOST, () => ({ byLimit: false })],
  cancel: [HOST, () => ({})]
};
