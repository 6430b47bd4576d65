import { Refusal } from "../../common/index.ts";
import { sortRounds } from "../contract/change.ts";
import type { Game, Lineup, Round } from "../model/round.ts";
import type { Session, SessionPlayer } from "../model/session.ts";

export const currentRound = (session: Session): Round | undefined => session.rounds.at(-1);
export const everyRound = (session: Session) => [...session.rounds, ...session.asideRounds];
export const activePlayers = (session: Session) => session.players.filter((it) => it.presence === "active");

export const lineupIds = ({ sideA, sideB }: Lineup) => [...sideA, ...sideB];
export const roundPlayerIds = (round: { games: Lineup[]; bench: string[] }) => [
  ...round.games.flatMap(lineupIds),
  ...round.bench
];

export const isGameOver = (game: Game) => game.status === "final" || game.status === "void";
export const isRoundComplete = (round: Round) => round.games.every(isGameOver);
export const roundHasScores = (round: Round) =>
  round.games.some((game) => game.status === "final" || (!isGameOver(game) && game.scoreA + game.scoreB > 0));

export const isSameSide = (a: string[], b: string[]) =>
  a.length === b.length && a.every((id) => b.includes(id));

export function findGame(session: Session, gameId: string): { round: Round; game: Game } | undefined {
  // Newest first, which is where nearly every look-up ends.
  for (const round of [...session.asideRounds, ...session.rounds].reverse()) {
    const game = round.games.find((it) => it.id === gameId);
    if (game) return { round, game };
  }
}

function required<Found>(found: Found | undefined, what: string): Found {
  if (found) return found;
  throw new Refusal("not_found", `That ${what} is not in this session`, `unknown_${what}`);
}

export const requireGame = (session: Session, id: string) => required(findGame(session, id), "game");
export const requireRound = (session: Session, id: string) =>
  required(
    everyRound(session).find((round) => round.id === id),
    "round"
  );
export const requirePlayer = (session: Session, id: string) =>
  required(
    session.players.find((player) => player.id === id),
    "player"
  );

/** Adds or replaces rounds by id. */
export function withRounds(session: Session, ...changed: Round[]): Session {
  const byId = new Map([...everyRound(session), ...changed].map((round) => [round.id, round]));
  return { ...session, ...sortRounds([...byId.values()]) };
}

export function withGames(round: Round, ...changed: Game[]): Round {
  return { ...round, games: round.games.map((game) => changed.find((it) => it.id === game.id) ?? game) };
}

export function withPlayer(session: Session, changed: SessionPlayer): Session {
  return { ...session, players: session.players.map((it) => (it.id === changed.id ? changed : it)) };
}

/** Keeps the object itself when no field would change. A field that is undefined is left alone. */
export function withFields<Item extends object>(item: Item, fields: Partial<Item>): Item {
  const changed = Object.entries(fields).filter(
    ([key, value]) => value !== undefined && value !== item[key as keyof Item]
  );
  return changed.length > 0 ? { ...item, ...Object.fromEntries(changed) } : item;
}
