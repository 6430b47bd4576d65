import { Refusal } from "../../common/index.ts";
import type { OutboxCommand, SessionCommand } from "../contract/commands.ts";
import type { NewPlayer } from "../contract/newSession.ts";
import type { Session } from "../model/session.ts";
import { isSessionMember, requireOpen, requireSessionHost, type CommandContext } from "./context.ts";
import { isDrawCommand, isDrawNeeded, placeDraw, searchDraw, type DrawCommand } from "./drawing.ts";
import { followWinners } from "./followWinners.ts";
import { cancel, configure, finish } from "./lifecycle.ts";
import { reassignCourt, substitute, swapPlayers } from "./lineups.ts";
import { addPlayers, editPlayer, removePlayer, setPresence, setTeams } from "./roster.ts";
import { enterResult } from "./scoring.ts";
import { chooseRound } from "./versions.ts";

function requireRight(session: Session, { type }: SessionCommand, context: CommandContext) {
  if (!isSessionMember(session, context.actorId)) throw new Refusal("not_found", "No such session");
  if (type !== "score" && type !== "setPresence") requireSessionHost(session, context);
  if (session.status === "cancelled" && type !== "cancel") {
    throw new Refusal("conflict", "This session was cancelled", "session_cancelled");
  }
}

function applyDraw(session: Session, command: DrawCommand, context: CommandContext) {
  if (command.draw && context.queued) return placeDraw(session, command, command.draw, context);
  if (!isDrawNeeded(session, command, context.now)) return session;
  if (command.draw) return placeDraw(session, command, command.draw, context);
  const search = searchDraw(session, command);
  let step = search.next();
  while (!step.done) step = search.next();
  return placeDraw(session, command, step.value, context);
}

function carryOut(session: Session, sent: SessionCommand, context: CommandContext): Session {
  requireRight(session, sent, context);
  const command = sent.at > context.now ? { ...sent, at: context.now } : sent;
  if (isDrawCommand(command)) return applyDraw(session, command, context);
  switch (command.type) {
    case "score":
    case "forfeit":
    case "voidGame":
      return enterResult(session, command, context);
    case "chooseRound":
      return chooseRound(session, command);
    case "editPlayer":
      return editPlayer(session, command);
    case "configure":
      return configure(session, command, context);
    case "finish":
      return finish(session, command, context);
    case "cancel":
      return session.status === "cancelled" ? session : cancel(session, command, context);
  }
  requireOpen(session, context);
  switch (command.type) {
    case "setTeams":
      return setTeams(session, command.teams);
    case "addPlayers":
      return addPlayers(session, command.players, command.at, context);
    case "removePlayer":
      return removePlayer(session, command);
    case "setPresence":
      return setPresence(session, command, context);
    case "substitute":
      return substitute(session, command, context);
    case "swap":
      return swapPlayers(session, command, context);
    case "reassignCourt":
      return reassignCourt(session, command);
  }
}

/** Gives the next session, which shares all that didn't change with this one, or throws a Refusal. */
export const applyCommand = (session: Session, command: SessionCommand, context: CommandContext) =>
  followWinners(carryOut(session, command, context));

/**
 * Draws the round that a command needs, awaiting `pause` between slices, and gives the command with that
 * draw in it. Any other command comes back as it is.
 */
export async function attachDraw(
  session: Session,
  command: SessionCommand,
  context: CommandContext,
  pause: () => Promise<unknown> | void
): Promise<SessionCommand> {
  if (!isDrawCommand(command) || command.draw) return command;
  requireRight(session, command, context);
  if (!isDrawNeeded(session, command, context.now)) return command;
  const search = searchDraw(session, command);
  for (let step = search.next(); ; step = search.next()) {
    if (step.done) return { ...command, draw: step.value };
    await pause();
  }
}

export function newPlayersIn(command: OutboxCommand): NewPlayer[] {
  if (command.type === "create") return command.session.players ?? [];
  if (command.type === "addPlayers") return command.players;
  return command.type === "substitute" && typeof command.incoming !== "string" ? [command.incoming] : [];
}

/** The accounts that the context's findPerson must know for this command. */
export const profileIdsIn = (command: OutboxCommand) =>
  newPlayersIn(command).flatMap((player) => player.profileId ?? []);
