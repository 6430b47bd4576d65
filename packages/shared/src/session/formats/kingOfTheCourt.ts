import type { Lineup, Round } from "../model/round.ts";
import { countedGames } from "../engine/tally.ts";
import { needsPlayers, type Contender, type DrawInput, type Format } from "./format.ts";
import { countRepeatedSides, listSplits, pickCheapest } from "./splitFour.ts";

interface Ladder {
  /** From the top court down, each with its players in ladder order. */
  courts: Contender[][];
  queue: Contender[];
}

/** Each court's four after a round: its losers change places with the winners below, unless a game is void. */
export function moveOnLadder({ games }: Round) {
  const rungs = games.map(({ status, sideA, sideB, scoreA, scoreB }) => {
    const decided = status === "final";
    const [upper, lower] = decided && scoreB > scoreA ? [sideB, sideA] : [sideA, sideB];
    return { decided, upper, lower };
  });
  const decided = rungs.filter((rung) => rung.decided);
  return {
    courts: rungs.map((rung, index) => {
      const [above, below] = [rungs[index - 1], rungs[index + 1]];
      return [
        ...(rung.decided && above?.decided ? above.lower : rung.upper),
        ...(rung.decided && below?.decided ? below.upper : rung.lower)
      ];
    }),
    winners: new Set(decided.flatMap((rung) => rung.upper)),
    losers: new Set(decided.flatMap((rung) => rung.lower))
  };
}

function seedLadder(players: Contender[], courtCount: number): Ladder {
  const bySkill = players.slice(0, courtCount * 4).sort((a, b) => b.skill - a.skill);
  return {
    courts: Array.from({ length: courtCount }, () => bySkill.splice(0, 4)),
    queue: players.slice(courtCount * 4)
  };
}

function climbLadder(players: Contender[], courtCount: number, last: Round): Ladder {
  const unplaced = new Map(players.map((player) => [player.id, player]));
  const take = (ids: string[]) => {
    const present = ids.flatMap((id) => unplaced.get(id) ?? []);
    for (const id of ids) unplaced.delete(id);
    return present;
  };
  const { winners, losers, ...moved } = moveOnLadder(last);
  const courts = moved.courts.map(take);
  const queue = take(last.bench);
  queue.push(...[...unplaced.values()].sort((a, b) => Date.parse(a.arrivedAt) - Date.parse(b.arrivedAt)));
  const lastCourt = courts[Math.min(courts.length, courtCount) - 1] ?? [];
  while (courts.length < courtCount) courts.push([]);

  courts.slice(0, courtCount).forEach((court, index) => {
    for (const source of [queue, ...courts.slice(index + 1)])
      court.push(...source.splice(0, 4 - court.length));
  });

  const courtless = courts.splice(courtCount).flat();
  queue.unshift(...courtless.filter((player) => winners.has(player.id)));
  const goingOff = lastCourt
    .filter((player) => losers.has(player.id))
    .reverse()
    .sort((a, b) => a.benchCount - b.benchCount)
    .slice(0, queue.length);
  for (const player of goingOff) lastCourt.splice(lastCourt.indexOf(player), 1, ...queue.splice(0, 1));
  return { courts, queue: [...queue, ...courtless.filter((player) => !winners.has(player.id)), ...goingOff] };
}

function draw({ session, earlier, players, rejected }: DrawInput) {
  const courtCount = Math.min(session.courts, Math.floor(players.length / 4));
  const last = earlier.at(-1);
  const { courts, queue } = last ? climbLadder(players, courtCount, last) : seedLadder(players, courtCount);
  const played = earlier.flatMap(countedGames);
  const games = courts.map((four) => {
    const skillGap = ({ sideA }: Lineup) =>
      Math.abs(four.reduce((gap, { id, skill }) => gap + (sideA.includes(id) ? skill : -skill), 0));
    return pickCheapest(listSplits(four), (split) => [
      countRepeatedSides(split, last?.games ?? []),
      countRepeatedSides(split, rejected?.games ?? []),
      countRepeatedSides(split, played),
      skillGap(split)
    ]);
  });
  return { games, bench: queue.map((player) => player.id) };
}

export const kingOfTheCourt: Format = {
  label: "King of the Court",
  ranking: "wins",
  findObstacle: needsPlayers(4),
  draw
};
