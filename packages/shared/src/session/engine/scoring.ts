import { Refusal } from "../../common/index.ts";
import type { CommandOf } from "../contract/commands.ts";
import type { FinalEntry, Game } from "../model/round.ts";
import { findScoreFault, judgeFinal } from "../model/scoreRule.ts";
import type { Session } from "../model/session.ts";
import { isSessionHost, SERVER_ACTOR, type CommandContext } from "./context.ts";
import { isGameOver, isSameSide, lineupIds, requireGame, withGames, withRounds } from "./lookup.ts";
import { withScoredRound } from "./versions.ts";

type GameCommand = CommandOf<"score" | "forfeit" | "voidGame">;

const isLater = (a: FinalEntry, b: FinalEntry) =>
  a.enteredAt === b.enteredAt ? a.id > b.id : a.enteredAt > b.enteredAt;
const isSameScore = (game: Game, { scoreA, scoreB }: FinalEntry) =>
  game.status === "final" && game.scoreA === scoreA && game.scoreB === scoreB;

function standingEntry({ entryId: id, scoreA, scoreB, enteredBy, enteredAt }: Game): FinalEntry | null {
  return id && enteredAt ? { id, scoreA, scoreB, enteredBy, enteredAt } : null;
}

function withEntry(game: Game, { id, ...entry }: FinalEntry, state: Partial<Game>): Game {
  return { ...game, ...entry, entryId: id, ending: null, rallies: null, ...state };
}

/** The finals that differ from what stands, for the host to see. */
export const listDisputedFinals = (game: Game) => game.otherFinals.filter((it) => !isSameScore(game, it));

/** Keeps, beside what now stands, the latest final of each other person that the host has not seen. */
function keepOtherFinals(before: Game, after: Game, arrived: FinalEntry[], seen: string[] = []): Game {
  const previous = before.status === "final" ? standingEntry(before) : null;
  const finals = [...before.otherFinals, ...(previous ? [previous] : []), ...arrived];
  const rivals = [...finals, standingEntry(after)];
  const isCorrected = (final: FinalEntry) =>
    rivals.some((it) => it?.enteredBy && it.enteredBy === final.enteredBy && isLater(it, final));
  const otherFinals = finals.filter(
    (it) => it.id !== after.entryId && !seen.includes(it.id) && !isCorrected(it)
  );
  const isUnchanged =
    otherFinals.length === after.otherFinals.length &&
    otherFinals.every((it) => after.otherFinals.includes(it));
  return isUnchanged ? after : { ...after, otherFinals };
}

function enterFinal(game: Game, entry: FinalEntry, command: GameCommand, byHost: boolean): Game {
  const standing = standingEntry(game);
  const isNewest = !standing || isLater(entry, standing);
  const stands = game.ending === "called_off" ? byHost && isNewest : game.status !== "final" || isNewest;
  const ending = command.type === "forfeit" ? "forfeit" : null;
  const after = stands ? withEntry(game, entry, { status: "final", ending }) : game;
  return keepOtherFinals(game, after, [entry], byHost ? command.seen : []);
}

function enterRunningScore(game: Game, entry: FinalEntry, rallies: string | null = null): Game {
  const standing = standingEntry(game);
  if (isGameOver(game) || (standing && !isLater(entry, standing))) return game;
  return withEntry(game, entry, { status: "playing", rallies });
}

export function isPlayerInGame(session: Session, game: Game, profileId: string) {
  const ids = lineupIds(game);
  return session.players.some((player) => player.profileId === profileId && ids.includes(player.id));
}

function readScore(command: GameCommand, target: number) {
  if (command.type === "score") return { scoreA: command.scoreA, scoreB: command.scoreB };
  const winner = command.type === "forfeit" && command.winner;
  return { scoreA: winner === "A" ? target : 0, scoreB: winner === "B" ? target : 0 };
}

export function describeEntry(command: GameCommand, target: number, actorId: string): FinalEntry {
  const enteredBy = actorId === SERVER_ACTOR ? null : actorId;
  return { id: command.id, ...readScore(command, target), enteredBy, enteredAt: command.at };
}

/** A score, a forfeit or a void. */
export function enterResult(session: Session, command: GameCommand, { actorId }: CommandContext): Session {
  const { round, game } = requireGame(session, command.gameId);
  const { id, at, lineup = game } = command;
  if (game.entryId === id || game.otherFinals.some((it) => it.id === id)) return session;
  if (!isSameSide(lineup.sideA, game.sideA) || !isSameSide(lineup.sideB, game.sideB)) {
    throw new Refusal("conflict", "The players in that game changed before this arrived", "lineup_changed");
  }
  const byHost = isSessionHost(session, actorId);
  if (!byHost && !isPlayerInGame(session, game, actorId)) {
    throw new Refusal("forbidden", "Only the host and the game's own players can score it");
  }
  const entry = describeEntry(command, round.target, actorId);

  if (command.type === "voidGame") {
    const voided = withEntry(game, entry, { status: "void", ending: "called_off" });
    return withRounds(session, withGames(round, keepOtherFinals(game, voided, [], command.seen)));
  }
  const save = (next: Game) => (next === game ? session : withScoredRound(session, withGames(round, next)));
  if (command.type === "score" && command.status === "playing") {
    const fault = findScoreFault(entry.scoreA, entry.scoreB);
    if (fault) throw new Refusal("invalid", fault, "invalid_score");
    return save(enterRunningScore(game, entry, command.rallies));
  }
  const verdict = judgeFinal(round, entry.scoreA, entry.scoreB);
  if (verdict.kind === "invalid") throw new Refusal("invalid", verdict.reason, "invalid_score");
  if (!byHost && round.closedAt !== null && at >= round.closedAt) {
    // Two partners often enter the same final a moment apart, and the first can end the round.
    if (isSameScore(game, entry)) return session;
    throw new Refusal(
      "forbidden",
      "That round is over, so only the host can change its scores",
      "round_over"
    );
  }
  return save(enterFinal(game, entry, command, byHost));
}
