import {
  nameBracketStage,
  readBracket,
  scheduleBracket,
  scheduleRoundRobin,
  type BracketMatch,
  type Round
} from "../session/index.ts";
import type { TournamentPlan, TournamentSchedule } from "./tournament.ts";

type Pairing = Pick<BracketMatch, "teamA" | "teamB"> & Partial<BracketMatch>;

function listSlots({ kind, teams, courts }: TournamentPlan, rounds: Round[]): Pairing[][] {
  if (kind === "round_robin") {
    const drawn = rounds.map((round) => round.games.map((game) => ({ ...game, game })));
    const ids = teams.map((team) => team.id);
    return [...drawn, ...scheduleRoundRobin(ids, courts, drawn.flat())];
  }
  const matches = readBracket(teams, rounds);
  const drawn = rounds.map((round) => matches.filter((match) => match.game?.roundId === round.id));
  return [...drawn, ...scheduleBracket(matches, courts)];
}

/** Every match with its court and time. Given the rounds drawn so far, it has those as they were played. */
export function scheduleTournament(plan: TournamentPlan, rounds: Round[] = []): TournamentSchedule {
  const slots = listSlots(plan, rounds);
  const inOrder = slots.flat();
  const timeOf = (slot: number) =>
    new Date(Date.parse(plan.startsAt) + slot * plan.slotMin * 60_000).toISOString();
  const numberOf = (match?: Pairing | null) => (match ? inOrder.indexOf(match) + 1 : null);
  let number = 0;
  const items = slots.flatMap((matches, slot) =>
    matches.map(({ teamA, teamB, depth, feeders, game }, index) => ({
      number: ++number,
      slot: slot + 1,
      court: game?.court ?? index + 1,
      startsAt: timeOf(slot),
      stage: depth === undefined ? null : nameBracketStage(depth),
      teamA,
      teamB,
      feederA: numberOf(feeders?.[0]),
      feederB: numberOf(feeders?.[1])
    }))
  );
  const byeCount = 2 ** Math.ceil(Math.log2(plan.teams.length)) - plan.teams.length;
  const byes = plan.kind === "single_elim" ? plan.teams.slice(0, byeCount).map((team) => team.id) : [];
  return { items, nextCursor: null, endsAt: timeOf(slots.length), byes };
}
