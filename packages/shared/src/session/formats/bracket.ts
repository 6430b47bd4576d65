import type { Game, Round } from "../model/round.ts";
import type { SessionTeam } from "../model/session.ts";

export interface BracketMatch {
  /** Matches between it and the title: 0 for the final, 1 for a semi-final. */
  depth: number;
  /** The teams that can reach it on each side. */
  pools: [string[], string[]];
  /** The matches whose winners meet in it. Null where a team enters directly. */
  feeders: [BracketMatch | null, BracketMatch | null];
  /** Null while undecided. */
  teamA: string | null;
  teamB: string | null;
  game: Game | null;
  winner: string | null;
}

const STAGE_NAMES = ["Final", "Semi-finals", "Quarter-finals"];
export const nameBracketStage = (depth: number) => STAGE_NAMES[depth] ?? `Round of ${2 ** (depth + 1)}`;

/**
 * The matches of a seeded single elimination, earliest stage first. Two teams can meet in one match only,
 * so a game's teams say which match it is, whatever round or court it was played on.
 */
export function readBracket(teams: Pick<SessionTeam, "id">[], rounds: Round[] = []): BracketMatch[] {
  const games = rounds.flatMap((round) => round.games);
  const matches: BracketMatch[] = [];

  /** The part of the bracket that `seed` tops. At each depth the seeds that meet add up to the same sum. */
  function grow(seed: number, depth: number): { pool: string[]; match: BracketMatch | null } {
    const rival = 2 ** (depth + 1) + 1 - seed;
    if (rival > teams.length) return { pool: teams.slice(seed - 1, seed).map((it) => it.id), match: null };
    const [a, b] = [grow(seed, depth + 1), grow(rival, depth + 1)];
    const game = games.find((it) => a.pool.includes(it.teamA ?? "") && b.pool.includes(it.teamB ?? ""));
    const entrant = ({ pool, match }: typeof a) => (match ? match.winner : (pool[0] ?? null));
    const match: BracketMatch = {
      depth,
      pools: [a.pool, b.pool],
      feeders: [a.match, b.match],
      teamA: game?.teamA ?? entrant(a),
      teamB: game?.teamB ?? entrant(b),
      game: game ?? null,
      winner: game?.status === "final" ? (game.scoreA > game.scoreB ? game.teamA : game.teamB) : null
    };
    matches.push(match);
    return { pool: [...a.pool, ...b.pool], match };
  }

  grow(1, 0);
  return matches.sort((a, b) => b.depth - a.depth);
}

/** The slots still to be drawn, if every game ends in its own. Deepest first gives the fewest slots. */
export function scheduleBracket(matches: BracketMatch[], courts: number): BracketMatch[][] {
  const slots: BracketMatch[][] = [];
  for (let left = matches.filter((match) => !match.game); left.length > 0;) {
    const isReady = (match: BracketMatch) => !match.feeders.some((it) => it && left.includes(it));
    const slot = left.filter(isReady).slice(0, courts);
    slots.push(slot);
    left = left.filter((match) => !slot.includes(match));
  }
  return slots;
}

/** 1, 2, 3, 3, 5, 5, 5, 5. The teams that are still in share first place. */
export function findBracketPlace(matches: BracketMatch[], teamId: string) {
  const last = matches.filter((match) => match.teamA === teamId || match.teamB === teamId).at(-1);
  if (!last?.winner) return { rank: 1, reason: "Still in." };
  if (last.depth === 0 && last.winner === teamId) return { rank: 1, reason: "Won the final." };
  const stage = nameBracketStage(last.depth).toLowerCase();
  return { rank: 2 ** last.depth + 1, reason: `Went out in the ${stage}.` };
}
