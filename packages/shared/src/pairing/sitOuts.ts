import type { RotationPlayer } from "./types.ts";

// A claim to play packs three ranks into one number: most sit-outs, fewest games, sat last round.
const PER_SIT_OUT = 1 << 14;
const PER_GAME = 2;
const SAT_LAST_ROUND = 1;

export function claimToPlay({ benchCount, gamesPlayed, satLastRound }: RotationPlayer): number {
  return benchCount * PER_SIT_OUT - gamesPlayed * PER_GAME + (satLastRound ? SAT_LAST_ROUND : 0);
}

export function claimAfterRound(claim: number, played: boolean): number {
  return played ? (claim & ~SAT_LAST_ROUND) - PER_GAME : (claim | SAT_LAST_ROUND) + PER_SIT_OUT;
}

/** Changes an order of all players as little as it takes for the strongest claims to hold the seats. */
export function seatByClaim(order: number[], claims: number[], seatCount: number): number[] {
  const ranked = [...order].sort((a, b) => claims[b]! - claims[a]!);
  const bench = new Set(ranked.slice(seatCount));
  const comingOn = order.slice(seatCount).filter((player) => !bench.has(player));
  const seated = order.slice(0, seatCount).map((player) => (bench.has(player) ? comingOn.pop()! : player));
  return [...seated, ...bench];
}
