import { Refusal } from "../../common/index.ts";
import type { CommandOf } from "../contract/commands.ts";
import type { Game, Round } from "../model/round.ts";
import type { Session, SessionPlayer } from "../model/session.ts";
import type { CommandContext } from "./context.ts";
import {
  isGameOver,
  lineupIds,
  requireGame,
  requirePlayer,
  requireRound,
  roundPlayerIds,
  withGames,
  withPlayer,
  withRounds
} from "./lookup.ts";
import { addPlayers, requireRoom } from "./roster.ts";
import { creditArrivals } from "./tally.ts";

const refuse = (message: string, code: string) => new Refusal("conflict", message, code);
const gameOf = (round: Round, id: string) => round.games.find((game) => lineupIds(game).includes(id));

/** The server may have moved on from a game that was still being played where the change was queued. */
const isSettled = (game: Game, { queued }: CommandContext) =>
  isGameOver(game) && !(queued && game.ending === "unfinished");

/** Puts someone who was not in the draw on its bench, with the credit that a late arrival gets. */
function enrol(session: Session, round: Round, playerId: string): Round {
  const ids = roundPlayerIds(round);
  if (ids.includes(playerId)) return round;
  const earlier = session.rounds.slice(0, round.number - 1);
  const credit = creditArrivals(earlier, [...ids, playerId])[playerId];
  const credits = credit ? { ...round.credits, [playerId]: credit } : round.credits;
  return { ...round, bench: [...round.bench, playerId], credits };
}

function exchange(
  session: Session,
  round: Round,
  a: SessionPlayer,
  b: SessionPlayer,
  context: CommandContext
) {
  if (session.format === "team_rally" && a.teamId !== b.teamId) {
    throw refuse(`${a.name} and ${b.name} are not in the same team`, "other_team");
  }
  const games = [a, b].flatMap((player) => gameOf(round, player.id) ?? []);
  if (games.length === 0) throw refuse(`Neither ${a.name} nor ${b.name} is on a court`, "not_in_game");
  const over = games.find((game) => isSettled(game, context));
  if (over) throw refuse(`The game on court ${over.court} is over, so its players can't change`, "game_over");
  const enrolled = enrol(session, enrol(session, round, a.id), b.id);
  const trade = (ids: string[]) => ids.map((id) => (id === a.id ? b.id : id === b.id ? a.id : id));
  const traded = games.map((game) => ({ ...game, sideA: trade(game.sideA), sideB: trade(game.sideB) }));
  return { ...withGames(enrolled, ...traded), bench: trade(enrolled.bench) };
}

export function swapPlayers(session: Session, command: CommandOf<"swap">, context: CommandContext): Session {
  const round = requireRound(session, command.roundId);
  const [a, b] = [requirePlayer(session, command.playerIds[0]), requirePlayer(session, command.playerIds[1])];
  if (a === b) return session;
  const absent = [a, b].find((player) => player.presence !== "active");
  if (absent && !context.queued) throw refuse(`${absent.name} is not playing at the moment`, "not_active");
  return withRounds(session, exchange(session, round, a, b, context));
}

export function substitute(session: Session, command: CommandOf<"substitute">, context: CommandContext) {
  const { gameId, outId, incoming, outPresence = "left", at } = command;
  const { round, game } = requireGame(session, gameId);
  const outgoing = requirePlayer(session, outId);
  let next = withPlayer(session, { ...outgoing, presence: outPresence });
  if (typeof incoming !== "string") next = addPlayers(next, [incoming], at, context);
  const found = requirePlayer(next, typeof incoming === "string" ? incoming : incoming.id);
  const presence = found.former ? found.presence : "active";
  const player = { ...found, presence, teamId: found.teamId ?? outgoing.teamId };
  next = requireRoom(withPlayer(next, player));

  const isInGame = gameOf(round, outId) === game;
  // Too late for this game, but one has still gone and the other come, and later queued rounds rely on it.
  if (context.queued && (!isInGame || isSettled(game, context))) return next;
  if (!isInGame) throw refuse(`${outgoing.name} is not in that game`, "not_in_game");
  if (gameOf(round, player.id)) {
    throw refuse(`${player.name} is already in a game this round`, "already_playing");
  }
  const changed = exchange(next, round, outgoing, player, context);
  return withRounds(next, { ...changed, bench: changed.bench.filter((id) => id !== outId) });
}

/** The game that was on that court takes this one's. Their positions stay, and with them the ladder. */
export function reassignCourt(session: Session, { gameId, court }: CommandOf<"reassignCourt">): Session {
  const { round, game } = requireGame(session, gameId);
  if (game.court === court) return session;
  if (court > Math.max(session.courts, round.games.length)) {
    throw new Refusal("invalid", `This session has no court ${court}`, "unknown_court");
  }
  if (isGameOver(game)) throw refuse("That game is over, so it can't move", "game_over");
  const displaced = round.games
    .filter((it) => it.court === court)
    .map((it) => ({ ...it, court: game.court }));
  return withRounds(session, withGames(round, { ...game, court }, ...displaced));
}
