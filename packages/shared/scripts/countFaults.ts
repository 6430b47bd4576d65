import type { Matchup } from "../src/pairing/index.ts";

/** Recounts a night's games, independently of the search's own bookkeeping. */
export function countFaults(rounds: Matchup[][], skillOf: (id: string) => number = () => 0) {
  const games = rounds.flat();
  const partners = games.flatMap(({ sideA, sideB }) => [sideA, sideB]).filter((side) => side.length === 2);
  const opponents = games.flatMap(({ sideA, sideB }) => sideA.flatMap((a) => sideB.map((b) => [a, b])));
  const strength = (side: string[]) => side.reduce((sum, id) => sum + skillOf(id), 0);
  return {
    partnerRepeats: countBeyond(partners, 1),
    lopsided: games.filter(({ sideA, sideB }) => Math.abs(strength(sideA) - strength(sideB)) > 1).length,
    opponentRepeats: countBeyond(opponents, 1),
    thirdMeetings: countBeyond(opponents, 2)
  };
}

function countBeyond(pairs: string[][], free: number): number {
  const counts = new Map<string, number>();
  return pairs.filter((pair) => {
    const key = [...pair].sort().join();
    return counts.set(key, (counts.get(key) ?? 0) + 1).get(key)! > free;
  }).length;
}
