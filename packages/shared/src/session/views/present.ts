import { SUMMARY_NAME_COUNT, type SessionSummary, type SessionView } from "../contract/routes.ts";
import type { SpectatorCourts, SpectatorView } from "../contract/spectator.ts";
import { currentRound, isRoundComplete } from "../engine/lookup.ts";
import { tallyPlayers } from "../engine/tally.ts";
import type { Session } from "../model/session.ts";
import { explainRanking, rankSession } from "../standings/sessionStandings.ts";

/** Looks up the name of a player or a team by id. */
export function indexSessionNames({ players, teams }: Pick<Session, "players" | "teams">) {
  const names = new Map([...teams, ...players].map(({ id, name }) => [id, name]));
  return (id: string) => names.get(id) ?? "Unknown";
}

export function toSessionView(session: Session): SessionView {
  const sessionId = session.id;
  const tallyOf = tallyPlayers(session.rounds);
  return {
    ...session,
    players: session.players.map((player) => ({
      ...player,
      sessionId,
      guestName: player.profileId ? null : player.name,
      active: player.presence === "active",
      gamesPlayed: tallyOf(player.id).gamesPlayed,
      benchCount: tallyOf(player.id).benchCount
    })),
    rounds: session.rounds.map((it) => ({
      ...it,
      sessionId,
      status: isRoundComplete(it) ? "done" : "playing"
    }))
  };
}

export function toSessionSummary(session: Session): SessionSummary {
  const { id, version, hostId, format, theme, courts, roundLimit, status, players } = session;
  const { createdAt, startedAt, endedAt } = session;
  return {
    ...{ id, version, hostId, format, theme, courts, roundLimit, status, createdAt, startedAt, endedAt },
    playerCount: players.length,
    playerNames: players.slice(0, SUMMARY_NAME_COUNT).map((player) => player.name),
    roundCount: session.rounds.length
  };
}

export function toSpectatorCourts(session: Session): SpectatorCourts {
  const nameOf = indexSessionNames(session);
  const round = currentRound(session);
  const games = (round?.games ?? []).map(({ court, scoreA, scoreB, status, sideA, sideB, teamA, teamB }) => ({
    court,
    scoreA,
    scoreB,
    status,
    sideA: sideA.map(nameOf),
    sideB: sideB.map(nameOf),
    teamA: teamA && nameOf(teamA),
    teamB: teamB && nameOf(teamB)
  }));
  games.sort((a, b) => a.court - b.court);
  return { version: session.version, roundNumber: round?.number ?? 0, games };
}

export function toSpectatorView(session: Session): SpectatorView {
  const { format, theme, status, roundLimit } = session;
  return {
    ...{ format, theme, status, roundLimit },
    ...toSpectatorCourts(session),
    bench: currentRound(session)?.bench.map(indexSessionNames(session)) ?? [],
    standings: rankSession(session).map((row, index) => ({ ...row, id: String(index) })),
    standingsRule: explainRanking(format, session.teamSchedule)
  };
}
