import type { StandingRow } from "../contract/routes.ts";
import { FORMATS } from "../formats/index.ts";
import type { Session } from "../model/session.ts";
import type { SessionFormat } from "../model/settings.ts";
import { RANKING_EXPLANATIONS, rankResults, type GameResult } from "./rank.ts";

/** The finals that count: for the teams in a team format, and otherwise for the players. */
export function listSessionResults({ status, rounds }: Pick<Session, "status" | "rounds">): GameResult[] {
  if (status === "cancelled") return [];
  return rounds
    .flatMap((round) => round.games.filter((game) => game.status === "final"))
    .map((game) => (game.teamA && game.teamB ? { ...game, sideA: [game.teamA], sideB: [game.teamB] } : game));
}

export function rankSession(session: Session): StandingRow[] {
  const { ranking } = FORMATS[session.format];
  const results = listSessionResults(session);
  if (ranking === "teams") return rankResults(session.teams, results, ranking);
  const hasPlayed = (id: string) =>
    results.some((game) => game.sideA.includes(id) || game.sideB.includes(id));
  const entrants = session.players.filter((player) => player.presence !== "left" || hasPlayed(player.id));
  return rankResults(entrants, results, ranking);
}

export const explainRanking = (format: SessionFormat) => RANKING_EXPLANATIONS[FORMATS[format].ranking];
