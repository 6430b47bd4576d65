export type SideIndex = 0 | 1;

/** A game rally by rally. The scoreboard derives all else from it, so undo is dropping the last winner. */
export interface RallyRecord {
  firstServe: SideIndex;
  /** The score when the scoreboard took the game up. */
  opening: [number, number];
  winners: SideIndex[];
}

export const writeRallies = ({ firstServe, opening, winners }: RallyRecord) =>
  `${firstServe}:${opening.join("-")}:${winners.join("")}`;

export function readRallies(text: string | null): RallyRecord | null {
  const [, first, scoreA, scoreB, winners] = /^([01]):(\d{1,3})-(\d{1,3}):([01]*)$/.exec(text ?? "") ?? [];
  if (first === undefined || winners === undefined) return null;
  const toSide = (digit: string) => (digit === "0" ? 0 : 1);
  return {
    firstServe: toSide(first),
    opening: [Number(scoreA), Number(scoreB)],
    winners: [...winners].map(toSide)
  };
}
