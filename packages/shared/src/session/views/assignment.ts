import { isSessionHost } from "../engine/context.ts";
import { currentRound, isGameOver, lineupIds, roundHasScores, roundPlayerIds } from "../engine/lookup.ts";
import { isPlayerInGame } from "../engine/scoring.ts";
import { moveOnLadder } from "../formats/kingOfTheCourt.ts";
import { indexKnockedOut } from "../formats/teams.ts";
import type { Game, Round, Side } from "../model/round.ts";
import type { Session } from "../model/session.ts";

export type Assignment =
  | { kind: "playing"; round: Round; game: Game; side: Side; partnerIds: string[]; opponentIds: string[] }
  | { kind: "sitting"; round: Round }
  /** "waiting": active but in no round yet, or the session is not live. */
  | { kind: "waiting" | "resting" | "left" | "knocked_out" };

export function findOwnPlayer(session: Session, profileId: string) {
  const own = session.players.filter((player) => player.profileId === profileId);
  return own.find((player) => player.presence === "active") ?? own[0];
}

/** Where a player should be now. */
export function findAssignment(session: Session, playerId: string): Assignment {
  const { presence = "left", teamId = null } = session.players.find((player) => player.id === playerId) ?? {};
  const round = session.status === "live" ? currentRound(session) : undefined;
  const game = round?.games.find((it) => lineupIds(it).includes(playerId));
  if (round && game && (presence === "active" || !isGameOver(game))) {
    const side = game.sideA.includes(playerId) ? "A" : "B";
    const [own, opponentIds] = side === "A" ? [game.sideA, game.sideB] : [game.sideB, game.sideA];
    return {
      kind: "playing",
      round,
      game,
      side,
      partnerIds: own.filter((id) => id !== playerId),
      opponentIds
    };
  }
  if (presence !== "active") return { kind: presence };
  if (indexKnockedOut(session, session.rounds)(teamId)) return { kind: "knocked_out" };
  return round && roundPlayerIds(round).includes(playerId) ? { kind: "sitting", round } : { kind: "waiting" };
}

/** Whether to offer this person score entry for the game. */
export function canScoreGame(session: Session, game: Game, profileId: string) {
  if (session.status === "cancelled") return false;
  if (isSessionHost(session, profileId)) return true;
  const isCurrent = session.status === "live" && currentRound(session)?.id === game.roundId;
  return isCurrent && game.ending !== "called_off" && isPlayerInGame(session, game, profileId);
}

/** True when a result that was changed after the draw moves someone on the ladder, and a redraw is still possible. */
export function isLadderOutdated(session: Session) {
  const [previous, round] = session.rounds.slice(-2);
  if (session.format !== "king_court" || session.status !== "live" || !previous || !round) return false;
  const corrected = previous.games.filter(
    (game) => game.enteredAt !== null && game.enteredAt > round.drawnAt
  );
  if (corrected.length === 0 || roundHasScores(round)) return false;
  const { courts, winners } = moveOnLadder(previous);
  const positionOf = (id: string) => round.games.findIndex((game) => lineupIds(game).includes(id));
  const isMisplaced = (id: string) =>
    round.bench.includes(id) ? winners.has(id) : positionOf(id) >= 0 && !courts[positionOf(id)]?.includes(id);
  return corrected.flatMap(lineupIds).some(isMisplaced);
}
