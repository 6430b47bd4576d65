import { skillSchema } from "../common/index.ts";
import { playerNameSchema } from "../session/index.ts";
import { splitRows, type PastedRow } from "./rows.ts";
import { mayBeTitle } from "./titles.ts";

export const MAX_PASTED_LENGTH = 30_000;

interface PastedPlayer {
  name: string;
  skill: number | null;
}

interface PastedList {
  players: PastedPlayer[];
  /** Whatever was left out, changed or could be read another way, for the person to check. */
  notes: string[];
}

const NUMBER = /^\d+(\.\d+)?\+?$/;
const LETTER = /\p{L}/u;
const ORNAMENTS = /^[^\p{L}\p{N}"'(]+|[^\p{L}\p{M}\p{N}"').+]+$/gu;
const NOT_A_NAME = /:$|\S@\S|^https?:|^sep=|^(n\/a|null|none|total)$/i;
const TRAILING_SKILL = /^(.*?\p{L}.*?)(?:\s*\((\d(?:\.\d+)?)\+?\)|[\s:–—-]+(\d+(?:\.\d+)?)\+?)$/u;
const LONGEST_CELL = 200;

function splitSkill(cell: string) {
  const match = cell.length <= LONGEST_CELL ? TRAILING_SKILL.exec(cell) : null;
  return { name: match?.[1] ?? cell, rating: match?.[2] ?? match?.[3] };
}

/** "Ann 4" gives a skill, but in "Sam 2, Sam 3" or "Guest 1" the numbers tell people apart. */
function findNumberedNames(cells: string[], isTyped: boolean) {
  const seen = new Set<string>();
  const numbered = new Set<string>();
  for (const { name, rating } of cells.map(splitSkill)) {
    if (isTyped || seen.has(name) || (rating && !skillSchema.safeParse(Number(rating)).success))
      numbered.add(name);
    seen.add(name);
  }
  return numbered;
}

const tidy = (cell: string) => (cell.length <= LONGEST_CELL ? cell.replace(ORNAMENTS, "") : cell);

function readRow({ line, cells }: PastedRow, numbered: Set<string>, isOnePerson: boolean, list: PastedList) {
  const note = (text: string) => list.notes.push(`Line ${line}: ${text}`);
  let player: PastedPlayer | undefined;

  function rate(rating: string) {
    if (!player) return;
    const skill = skillSchema.safeParse(Math.round(parseFloat(rating) * 2) / 2);
    if (player.skill !== null) return note(`left out ${rating}, as ${player.name} has a skill already`);
    if (!skill.success) return note(`${player.name} has no skill, as ${rating} is outside 2.0 to 5.5`);
    if (skill.data !== parseFloat(rating)) note(`rounded ${rating} to ${skill.data.toFixed(1)}`);
    player.skill = skill.data;
  }

  for (const [column, cell] of cells.entries()) {
    if (!cell) continue;
    const isName = LETTER.test(cell) && !NOT_A_NAME.test(cell) && !(isOnePerson && column > 0);
    if (NUMBER.test(cell)) rate(cell);
    else if (!isName) note(`left out "${cell.slice(0, 40)}"`);
    else {
      const { name, rating } = splitSkill(tidy(cell));
      const isSkill = rating !== undefined && (rating.includes(".") || !numbered.has(name));
      const checked = playerNameSchema.safeParse(isSkill ? name : tidy(cell));
      player = checked.success ? { name: checked.data, skill: null } : undefined;
      if (player) list.players.push(player);
      else note(`left out "${cell.slice(0, 20)}…". ${checked.error?.issues[0]?.message}`);
      if (isSkill) rate(rating);
    }
  }
}

/**
 * Reads names, each with an optional skill, as people paste them from a chat or a spreadsheet. Names that are typed
 * one by one have no list to judge "Sam 2" by, so there only a decimal is a skill.
 */
export function readPastedPlayers(text: string, { isTyped = false } = {}): PastedList {
  if (text.length > MAX_PASTED_LENGTH) {
    return { players: [], notes: ["That list is too long. Paste only the names and skills"] };
  }
  const { rows, skipped, hasHeader } = splitRows(text);
  const list: PastedList = {
    players: [],
    notes: skipped.map(
      ({ line, cells }) =>
        `Line ${line}: left out "${cells.filter(Boolean).join(", ").slice(0, 40)}", as it looks like a title`
    )
  };
  const people = hasHeader
    ? rows
    : rows.map(({ line, cells }) => ({ line, cells: cells.flatMap((it) => it.split(/(?:^| )(?:and|&) /)) }));
  const numbered = findNumberedNames(
    people.flatMap((row) => row.cells.map(tidy)),
    isTyped
  );
  for (const row of people) readRow(row, numbered, hasHeader, list);

  const [first] = list.players;
  if (first?.skill === null && !hasHeader && mayBeTitle(rows)) {
    list.notes.push(
      `Line ${rows[0]?.line}: "${first.name}" was read as a player. Take it out if it is a title`
    );
  }
  const hasColumns =
    rows.length > 1 && rows.every((row) => row.cells.filter((it) => LETTER.test(it)).length > 1);
  if (hasColumns && !hasHeader) {
    list.notes.push(
      'Each column was read as another player. If a line is one person, put a header such as "First name, Last name" on top'
    );
  }
  return list;
}
