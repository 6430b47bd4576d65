import type { GameRules } from "./round.ts";

/** No game gets near it. It keeps a slip of the thumb out of the totals. */
export const MAX_POINTS = 9999;

export type FinalVerdict = { kind: "valid" } | { kind: "unusual" | "invalid"; reason: string };

/** What is wrong with two numbers as any score, running or final. */
export function findScoreFault(scoreA: number, scoreB: number): string | null {
  if (!Number.isInteger(scoreA) || !Number.isInteger(scoreB)) return "Scores are whole numbers";
  if (scoreA < 0 || scoreB < 0) return "A score can't be negative";
  if (Math.max(scoreA, scoreB) > MAX_POINTS) return "That score is too large";
  return null;
}

/** "unusual" is a valid final that no game could reach, such as 15–3 in a game to 11. */
export function judgeFinal(
  { target, winBy }: Pick<GameRules, "target" | "winBy">,
  scoreA: number,
  scoreB: number
): FinalVerdict {
  const [high, low] = [Math.max(scoreA, scoreB), Math.min(scoreA, scoreB)];
  const invalid = (reason: string) => ({ kind: "invalid" as const, reason });
  const fault = findScoreFault(scoreA, scoreB);
  if (fault) return invalid(fault);
  if (high === low) return invalid("A game can't end in a tie");
  if (high < target) return invalid(`The winner needs at least ${target} points`);
  if (high - low < winBy) return invalid(`${high}–${low} is not over yet: a game is won by ${winBy}`);
  if (high === target || (winBy === 2 && high - low === 2)) return { kind: "valid" };
  return { kind: "unusual", reason: `A game to ${target} would have ended before ${high}–${low}` };
}
