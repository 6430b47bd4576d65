import { signRound, sortRound, type Night } from "./night.ts";
import { range, type Random } from "./random.ts";
import { WHIST_STARTERS } from "./whistStarters.ts";

/**
 * Unrolls one round into a full cycle by moving every player on one step each round. With an even number,
 * the last player stays put; with an odd number, player 0 starts on the bench. Nine players have no such
 * cycle in doubles, so they step through a 3 by 3 grid instead.
 */
export function unrollStarter(starter: readonly number[], size: number, doubles: boolean): number[][] {
  const length = size % 2 === 1 ? size : size - 1;
  const step = (player: number, by: number) => {
    if (size === 9 && doubles) return ((player + by) % 3) + ((player - (player % 3) + by - (by % 3)) % 9);
    return player === length ? player : (player + by) % length;
  };
  return range(length).map((round) => starter.map((player) => step(player, round)));
}

/** The first round of a round robin by the circle method. */
function circleStarter(size: number): number[] {
  const length = size % 2 === 1 ? size : size - 1;
  const pairs = range((length - 1) / 2).flatMap((i) => [i + 1, length - 1 - i]);
  return length === size ? pairs : [length, 0, ...pairs];
}

/**
 * The next rounds of a perfect cycle (a whist in doubles, a round robin in singles), or null when this
 * roster has none or has strayed from it. Any first round can open a cycle, and it alone decides the rest,
 * so every device finds the same cycle with no plan to go by.
 */
export function continueDesign(night: Night, random: Random): number[][] | null {
  const { size, seatCount, doubles, rejected } = night;
  const starter = doubles ? WHIST_STARTERS[size] : circleStarter(size);
  if (starter?.length !== seatCount) return null;
  const history = night.history.filter((seats) => seats.length > 0);
  const opening = history[0] ?? random.shuffled(range(size)).slice(0, seatCount);
  const cast = range(size).fill(range(size).find((player) => !opening.includes(player)) ?? 0);
  sortRound(opening, doubles).forEach((player, seat) => (cast[starter[seat]!] = player));
  if (opening.length !== seatCount || !range(size).every((player) => cast.includes(player))) return null;

  const cycle = unrollStarter(starter, size, doubles).map((parts) => {
    const seats = parts.map((part) => cast[part]!);
    return { seats, sign: signRound(seats, doubles), times: 0, last: -1 };
  });
  for (const [number, seats] of history.entries()) {
    const sign = signRound(seats, doubles);
    const round = cycle.find((candidate) => candidate.sign === sign);
    if (!round) return null;
    round.times++;
    round.last = number;
  }
  cycle.sort((a, b) => a.times - b.times || a.last - b.last);

  if (rejected !== null) {
    const justPlayed = Math.max(0, history.length - 1);
    const others = cycle.filter(
      ({ sign, times, last }) => sign !== rejected && times === cycle[0]!.times && last < justPlayed
    );
    const next = others[random.below(others.length)];
    if (next) cycle.unshift(...cycle.splice(cycle.indexOf(next), 1));
  }
  return cycle.map((round) => round.seats);
}
