import { readBracket } from "../formats/bracket.ts";
import { isKnockout, pickSide } from "../formats/teams.ts";
import type { Game } from "../model/round.ts";
import type { Session } from "../model/session.ts";
import { listContenders } from "./drawing.ts";
import { isGameOver, lineupIds, requireGame, withGames, withRounds } from "./lookup.ts";

function replaceTeams(session: Session, game: Game, teamA: string, teamB: string): Session {
  const { round } = requireGame(session, game.id);
  const earlier = session.rounds.slice(0, round.number - 1);
  const input = { session, earlier, players: listContenders(session, earlier) };
  const changed: Game = {
    ...game,
    teamA,
    teamB,
    sideA: teamA === game.teamA ? game.sideA : pickSide(input, teamA),
    sideB: teamB === game.teamB ? game.sideB : pickSide(input, teamB),
    // Points won against the wrong team don't carry over.
    ...{ scoreA: 0, scoreB: 0, rallies: null, entryId: null, enteredBy: null, enteredAt: null },
    otherFinals: [],
    status: isGameOver(game) ? game.status : "scheduled"
  };
  const bench = round.bench.filter((id) => !lineupIds(changed).includes(id));
  return withRounds(session, { ...withGames(round, changed), bench });
}

/** In a bracket, a corrected winner replaces the old one in the next match, unless that has a result. */
export function followWinners(session: Session): Session {
  if (!isKnockout(session)) return session;
  return readBracket(session.teams, session.rounds).reduce((next, { game, winner, feeders }) => {
    if (!game?.teamA || !game.teamB || winner) return next;
    const [teamA, teamB] = [feeders[0]?.winner ?? game.teamA, feeders[1]?.winner ?? game.teamB];
    return teamA === game.teamA && teamB === game.teamB ? next : replaceTeams(next, game, teamA, teamB);
  }, session);
}
