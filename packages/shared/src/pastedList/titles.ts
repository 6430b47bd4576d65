import type { PastedRow } from "./rows.ts";

const MOST_TITLE_LINES = 6;
const LIST_MARK = /^(#?\d{1,3}([).]|:(?!\d)|\s?[-–]\s|$)|[-*•–·▪])/u;
const DAY = /\b((mon|tues|wednes|thurs|fri|satur|sun)days?|today|tonight|tomorrow)\b/i;
const TIME_OR_DATE = /\d\s?[ap]\.?m\b|\d:\d\d|\d[/-]\d\d?[/-]\d|\d\/\d/i;
const OCCASION =
  /\b(pickleball|open play|round robin|americano|players|roster|sign[- ]?ups?|session|league|ladder|courts|club|doubles|singles)\b/i;
const CODE_FENCE = /^```/;

const isMarked = ({ cells }: PastedRow) => LIST_MARK.test(cells[0] ?? "");
const readsAsTitle = ({ cells }: PastedRow) =>
  [DAY, TIME_OR_DATE, OCCASION, CODE_FENCE].some((sign) => sign.test(cells.join(" ")));

/** How many rows at the top are no players: all above a numbered or bulleted list, else those about the occasion. */
export function countTitleRows(rows: PastedRow[]) {
  const top = rows.slice(0, MOST_TITLE_LINES + 1);
  const listAt = top.findIndex(isMarked);
  // Above a list that starts at 2 stands a player who lost their number.
  const startsLate = /^#?(?!0?1\D|0?1$)\d/.test(top[listAt]?.cells[0] ?? "");
  if (listAt >= 0 && !startsLate && rows.filter(isMarked).length > 1) return listAt;
  return Math.max(
    0,
    top.findIndex((row) => !readsAsTitle(row))
  );
}

const countFilled = ({ cells }: PastedRow) => cells.filter(Boolean).length;

/** A lone first cell could be either when it stands over a gap, or over rows that all have more. */
export function mayBeTitle([first, ...rest]: PastedRow[]) {
  const [second, third] = rest;
  if (!first || !second || !third || countFilled(first) > 1) return false;
  const isOverGap = second.line > first.line + 1 && third.line === second.line + 1;
  return isOverGap || rest.slice(1).every((row) => countFilled(row) > 1);
}
