import type { StandingRow } from "../contract/routes.ts";
import { findBracketPlace, readBracket } from "../formats/bracket.ts";
import { FORMATS } from "../formats/index.ts";
import { isKnockout } from "../formats/teams.ts";
import type { Session } from "../model/session.ts";
import type { SessionFormat, TeamSchedule } from "../model/settings.ts";
import { RANKING_EXPLANATIONS, rankResults, type GameResult } from "./rank.ts";

/** The finals that count: for the teams in a team format, and otherwise for the players. */
export function listSessionResults({ status, rounds }: Pick<Session, "status" | "rounds">): GameResult[] {
  if (status === "cancelled") return [];
  const results: GameResult[] = [];
  for (const round of rounds) {
    for (const game of round.games) {
      const { teamA, teamB, scoreA, scoreB } = game;
      if (game.status !== "final") continue;
      results.push(teamA && teamB ? { sideA: [teamA], sideB: [teamB], scoreA, scoreB } : game);
    }
  }
  return results;
}

function placeTeams({ teams, rounds, status }: Session, results: GameResult[]): StandingRow[] {
  const matches = readBracket(teams, status === "cancelled" ? [] : rounds);
  return rankResults(teams, results, "teams")
    .map((row) => ({ ...row, ...findBracketPlace(matches, row.id) }))
    .sort((a, b) => a.rank - b.rank);
}

export function rankSession(session: Session): StandingRow[] {
  const { ranking } = FORMATS[session.format];
  const results = listSessionResults(session);
  if (isKnockout(session)) return placeTeams(session, results);
  if (ranking === "teams") return rankResults(session.teams, results, ranking);
  const hasPlayed = (id: string) =>
    results.some((game) => game.sideA.includes(id) || game.sideB.includes(id));
  const entrants = session.players.filter((player) => player.presence !== "left" || hasPlayed(player.id));
  return rankResults(entrants, results, ranking);
}

export const explainRanking = (format: SessionFormat, teamSchedule: TeamSchedule = "four_teams") =>
  isKnockout({ format, teamSchedule })
    ? "Ranked by how far each team got. Teams that went out at the same stage share a place."
    : RANKING_EXPLANATIONS[FORMATS[format].ranking];
