import { applyCommand, createSession, currentRound, type Session, type SessionIntent } from "../src/index.ts";
import type { Matchup } from "../src/pairing/index.ts";

export interface NightRequest {
  format: Session["format"];
  courts: number;
  rounds: number;
  openEnded?: boolean;
  seed: number;
  /** `from` and `until` are the first and last round for which a player is there. */
  players: { id: string; skill?: number; from?: number; until?: number }[];
}

/** Plays a night through the session engine, which hears of each arrival and departure as it happens. */
export function playNight({ format, courts, rounds, openEnded, seed, players }: NightRequest) {
  const context = { actorId: "host", now: "2027-01-01T18:00:00.000Z" };
  let made = 0;
  const newId = () => `00000000-0000-4000-8000-${String(++made).padStart(12, "0")}`;
  const roster = players.map((player) => ({ ...player, id: newId(), guestName: player.id }));
  const names = new Map(roster.map(({ id, guestName }) => [id, guestName]));
  const toNames = (ids: string[]) => ids.map((id) => names.get(id)!);
  const arrivals = (round: number) =>
    roster
      .filter(({ from = 1 }) => from === round)
      .map(({ id, guestName, skill }) => ({ id, guestName, skill }));

  const roundLimit = openEnded ? null : rounds;
  let session = createSession(
    { id: newId(), format, courts, roundLimit, seed, players: arrivals(1) },
    context
  );
  const send = (intent: SessionIntent) => {
    session = applyCommand(
      session,
      { ...intent, id: newId(), sessionId: session.id, at: context.now },
      context
    );
  };

  const played: { games: Matchup[]; ms: number }[] = [];
  for (let round = 1; round <= rounds; round++) {
    if (round > 1 && arrivals(round).length > 0) send({ type: "addPlayers", players: arrivals(round) });
    for (const { id, until } of roster) {
      if (until === round - 1) send({ type: "setPresence", playerId: id, presence: "left" });
    }
    const started = performance.now();
    send(round === 1 ? { type: "start" } : { type: "advance", afterRound: round - 1 });
    const ms = performance.now() - started;
    const { games } = currentRound(session)!;
    played.push({
      games: games.map((game) => ({ sideA: toNames(game.sideA), sideB: toNames(game.sideB) })),
      ms
    });
    for (const game of games) send({ type: "score", gameId: game.id, scoreA: session.target, scoreB: 0 });
  }
  return { rounds: played };
}
