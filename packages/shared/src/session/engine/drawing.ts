import { Refusal } from "../../common/index.ts";
import type { CommandOf, RoundDraw, SessionCommand } from "../contract/commands.ts";
import type { Contender } from "../formats/format.ts";
import { FORMATS } from "../formats/index.ts";
import type { Round } from "../model/round.ts";
import type { Session } from "../model/session.ts";
import { buildRound } from "./buildRound.ts";
import { requireOpen, type CommandContext } from "./context.ts";
import { findDrawObstacle } from "./limits.ts";
import {
  activePlayers,
  currentRound,
  everyRound,
  isGameOver,
  requireRound,
  roundHasScores,
  withRounds
} from "./lookup.ts";
import { creditArrivals, tallyPlayers } from "./tally.ts";
import { addVersion, closeOpenRounds } from "./versions.ts";

export type DrawCommand = CommandOf<"start" | "advance" | "redraw">;

export const isDrawCommand = (command: Pick<SessionCommand, "type">): command is DrawCommand =>
  command.type === "start" || command.type === "advance" || command.type === "redraw";

const refuse = (message: string, code: string) => new Refusal("conflict", message, code);

function numberToDraw(session: Session, command: DrawCommand) {
  if (command.type === "redraw") return requireRound(session, command.roundId).number;
  if (command.type === "start") return 1;
  if (session.status === "draft") throw refuse("Start the session first", "not_started");
  if (command.afterRound <= session.rounds.length) return command.afterRound + 1;
  throw refuse(`Round ${command.afterRound} has not been drawn`, "unknown_round");
}

/** False when the round is there already, so that a retry or a second device never draws twice. */
export function isDrawNeeded(session: Session, command: DrawCommand, now: string): boolean {
  const round = currentRound(session);
  const number = numberToDraw(session, command);
  if (command.type === "advance" && number <= session.rounds.length) return false;
  requireOpen(session, {});
  if (command.type === "start" && round) return false;
  if (command.type === "redraw") {
    if (round?.id !== command.roundId) throw refuse("Only the current round can be redrawn", "round_over");
    if (roundHasScores(round)) throw refuse("A round that has a score can't be redrawn", "round_scored");
  }
  const obstacle =
    command.type === "redraw"
      ? FORMATS[session.format].findObstacle(session)
      : findDrawObstacle(session, now);
  if (obstacle) throw new Refusal(round ? "conflict" : "invalid", obstacle, "cannot_draw");
  const unfinished = round?.games.filter((game) => !isGameOver(game)).length ?? 0;
  if (command.type === "advance" && unfinished > 0 && !command.voidUnfinished) {
    const games = unfinished === 1 ? "1 game has" : `${unfinished} games have`;
    throw refuse(`${games} no final score yet`, "unfinished_games");
  }
  return true;
}

export function listContenders(session: Session, earlier: Round[]): Contender[] {
  const players = activePlayers(session);
  const tallyOf = tallyPlayers(earlier);
  const credits = creditArrivals(
    earlier,
    players.map((player) => player.id)
  );
  const skills = players.flatMap((player) => player.skill ?? []);
  const averageSkill = skills.reduce((sum, skill) => sum + skill, 0) / (skills.length || 1);
  const satLast = new Set(earlier.at(-1)?.bench);
  return players.map(({ id, skill, teamId, arrivedAt }) => ({
    id,
    teamId,
    arrivedAt,
    skill: skill ?? averageSkill,
    gamesPlayed: tallyOf(id).gamesPlayed,
    benchCount: tallyOf(id).benchCount + (credits[id] ?? 0),
    satLastRound: satLast.has(id)
  }));
}

export function* searchDraw(session: Session, command: DrawCommand): Generator<void, RoundDraw> {
  const rejected = command.type === "redraw" ? currentRound(session) : undefined;
  // Games that this draw is about to void must not count towards it.
  const earlier = rejected ? session.rounds.slice(0, -1) : closeOpenRounds(session, command.at).rounds;
  const players = listContenders(session, earlier);
  const draw = FORMATS[session.format].draw({ session, earlier, players, rejected });
  return "games" in draw ? draw : yield* draw;
}

export function placeDraw(session: Session, command: DrawCommand, draw: RoundDraw, context: CommandContext) {
  const replacedId = command.type === "redraw" ? command.roundId : undefined;
  const round = buildRound(session, numberToDraw(session, command), draw, context, replacedId);
  if (everyRound(session).some((it) => it.id === round.id)) return session;
  const planned = { ...session, plan: draw.plan ?? null };
  const counted = session.rounds[round.number - 1];
  if (counted) return addVersion(planned, round, counted, replacedId);
  const next = withRounds(closeOpenRounds(planned, context.now), round);
  if (session.status === "finished" && !session.endedByLimit) return closeOpenRounds(next, context.now);
  const startedAt = session.startedAt ?? command.at;
  return { ...next, status: "live" as const, startedAt, endedAt: null, endedByLimit: false };
}
