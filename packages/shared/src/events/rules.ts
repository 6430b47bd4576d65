import type { Session, SessionPlayer } from "../session/index.ts";
import type { EntryState, EventEntry } from "./event.ts";

export const CHECK_IN_MINUTES = 60;
/** An event whose session has not started closes this long after its start time. */
export const EVENT_GRACE_HOURS = 24;

export const checkInOpensAt = (startsAt: string) => Date.parse(startsAt) - CHECK_IN_MINUTES * 60_000;

export const holdsPlace = (state: EntryState | null | undefined) =>
  state === "joined" || state === "checked_in";

export interface DeskRow {
  id: string;
  name: string;
  state: EntryState;
  /** Missing for a walk-in, and for anyone else whom the host put in the session. */
  entry?: EventEntry;
  /** Missing until they first check in. */
  player?: SessionPlayer;
}

/** Everyone who joined or is in the session, once each, by name. */
export function listDeskRows({ players }: Pick<Session, "players">, entries: EventEntry[]): DeskRow[] {
  const entered = entries.map((entry) => ({
    id: entry.profileId,
    name: entry.displayName,
    state: entry.state,
    entry,
    player: players.find((player) => player.profileId === entry.profileId)
  }));
  const added = players
    .filter((player) => !player.former && !entered.some((row) => row.player === player))
    .map((player): DeskRow => {
      const state = player.presence === "left" ? "left" : "checked_in";
      return { id: player.id, name: player.name, state, player };
    });
  return [...entered, ...added].sort((a, b) => a.name.localeCompare(b.name));
}
