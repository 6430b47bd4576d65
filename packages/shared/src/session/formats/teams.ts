import { activePlayers, lineupIds } from "../engine/lookup.ts";
import type { Round } from "../model/round.ts";
import type { Session } from "../model/session.ts";
import type { SessionSettings } from "../model/settings.ts";
import { findBracketPlace, readBracket } from "./bracket.ts";
import { listUndrawn, takeSlot, type Fixture } from "./fixtures.ts";
import type { DrawInput, Format } from "./format.ts";
import { countRepeatedSides, pickCheapest } from "./splitFour.ts";

export const isKnockout = ({ format, teamSchedule }: Pick<SessionSettings, "format" | "teamSchedule">) =>
  format === "team_rally" && teamSchedule === "single_elim";

/** Whether a team is out of the bracket after these rounds. */
export function indexKnockedOut(session: Session, rounds: Round[]) {
  const matches = isKnockout(session) ? readBracket(session.teams, rounds) : [];
  return (teamId: string | null) => teamId !== null && findBracketPlace(matches, teamId).rank > 1;
}

/** A void game is not drawn again: the host can still give it a result. */
function listFixturesLeft(session: Session, rounds: Round[]): Fixture[] {
  if (isKnockout(session)) {
    return readBracket(session.teams, rounds).flatMap(({ game, teamA, teamB }) =>
      !game && teamA && teamB ? [{ teamA, teamB }] : []
    );
  }
  const teamIds = session.teams.map((team) => team.id);
  return listUndrawn(
    teamIds,
    rounds.flatMap((round) => round.games)
  );
}

function findShortTeams(session: Session) {
  const players = activePlayers(session);
  return session.teams.filter((team) => players.filter((player) => player.teamId === team.id).length < 2);
}

function findObstacle(session: Session) {
  const { teams, teamSchedule, rounds } = session;
  if (teamSchedule !== "four_teams") return teams.length < 2 ? "Team play needs at least 2 teams" : null;
  if (teams.length !== 4) return `A team rally needs exactly 4 teams, and this has ${teams.length}`;
  const short = findShortTeams(session);
  // Once under way, a short team's games are still drawn, for the host to fill or forfeit.
  if (short.length <= (rounds.length === 0 ? 0 : 2)) return null;
  return `Each team needs 2 players, and ${short.map((team) => team.name).join(", ")} ${short.length === 1 ? "has" : "have"} fewer`;
}

/** The two with the fewest games; among equals, the pair that has played together least. */
export function pickSide({ earlier, players, rejected }: DrawInput, teamId: string) {
  const roster = players.filter((player) => player.teamId === teamId);
  if (roster.length <= 2) return roster.map((player) => player.id);
  const played = earlier
    .flatMap((round) => round.games)
    .filter((it) => [it.teamA, it.teamB].includes(teamId));
  const pairs = roster.flatMap((a, index) => roster.slice(index + 1).map((b) => [a, b] as const));
  const pair = pickCheapest(pairs, ([a, b]) => {
    const side = { sideA: [a.id, b.id], sideB: [a.id, b.id] };
    return [
      a.gamesPlayed + b.gamesPlayed,
      countRepeatedSides(side, rejected?.games ?? []),
      countRepeatedSides(side, played)
    ];
  });
  return pair.map((player) => player.id);
}

function draw(input: DrawInput) {
  const { session, earlier, players } = input;
  const games = takeSlot(listFixturesLeft(session, earlier), session.courts).map((fixture) => ({
    ...fixture,
    sideA: pickSide(input, fixture.teamA),
    sideB: pickSide(input, fixture.teamB)
  }));
  const playing = new Set(games.flatMap(lineupIds));
  const isOut = indexKnockedOut(session, earlier);
  const bench = players.filter(({ id, teamId }) => !playing.has(id) && !isOut(teamId));
  return { games, bench: bench.map((player) => player.id) };
}

function isPlayedOut(session: Session) {
  const { teams, rounds } = session;
  if (rounds.length === 0) return false;
  if (isKnockout(session)) return readBracket(teams, rounds).every((match) => match.game);
  return listFixturesLeft(session, rounds).length === 0;
}

function findWait(session: Session) {
  if (!isKnockout(session) || listFixturesLeft(session, session.rounds).length > 0) return null;
  return "The next match is waiting for a winner: enter a final score or a forfeit";
}

export const teamPlay: Format = {
  label: "Team rally",
  ranking: "teams",
  findObstacle,
  draw,
  findWait,
  isPlayedOut
};
