import {
  describeEntry,
  findGame,
  type CommandContext,
  type ScoreEntry,
  type Session,
  type SessionCommand
} from "@pickleball/shared";

export type NewEntry = Omit<ScoreEntry, "enteredByName">;

/** All that is kept of accepted commands. */
export interface CommandLog {
  commandIds: string[];
  entries: NewEntry[];
}

export const emptyLog = (): CommandLog => ({ commandIds: [], entries: [] });

/** What an accepted command adds to its game's history, whether or not it stands. */
export function listEntries(session: Session, command: SessionCommand, context: CommandContext): NewEntry[] {
  if (command.type !== "score" && command.type !== "forfeit" && command.type !== "voidGame") return [];
  const found = findGame(session, command.gameId);
  if (!found) return [];
  const at = command.at > context.now ? context.now : command.at;
  const entry = describeEntry({ ...command, at }, found.round.target, context.actorId);
  const status =
    command.type === "voidGame" ? "void" : (command.type === "score" && command.status) || "final";
  return [{ ...entry, gameId: command.gameId, status, receivedAt: context.now }];
}
