import type { Game, Round } from "../model/round.ts";
import type { Session, SessionPlayer } from "../model/session.ts";
import { everyRound, withFields, withGames, withPlayer, withRounds } from "./lookup.ts";

export function asFormerPlayer(player: SessionPlayer, others: SessionPlayer[]): SessionPlayer {
  const taken = new Set(others.map((it) => it.name));
  let number = 1;
  while (taken.has(`Former player ${number}`)) number++;
  const name = `Former player ${number}`;
  return { ...player, name, profileId: null, skill: null, presence: "left", former: true };
}

function forgetEntries(round: Round, profileId: string): Round[] {
  const isTheirs = (entry: Pick<Game, "enteredBy">) => entry.enteredBy === profileId;
  const unsign = <Entry extends Pick<Game, "enteredBy">>(entry: Entry) =>
    isTheirs(entry) ? { ...entry, enteredBy: null } : entry;
  const games = round.games
    .filter((game) => isTheirs(game) || game.otherFinals.some(isTheirs))
    .map((game) => ({ ...unsign(game), otherFinals: game.otherFinals.map(unsign) }));
  return games.length > 0 ? [withGames(round, ...games)] : [];
}

/** Leaves no trace of an account, and every result as it was. Hand the hosting over first, if to anyone. */
export function forgetPerson(session: Session, profileId: string): Session {
  let next = withFields(session, {
    hostId: session.hostId === profileId ? null : undefined,
    coHostIds: session.coHostIds.includes(profileId)
      ? session.coHostIds.filter((id) => id !== profileId)
      : undefined
  });
  for (const player of session.players) {
    if (player.profileId === profileId) next = withPlayer(next, asFormerPlayer(player, next.players));
  }
  const rounds = everyRound(session).flatMap((round) => forgetEntries(round, profileId));
  return rounds.length > 0 ? withRounds(next, ...rounds) : next;
}
