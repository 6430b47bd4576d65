import { countTitleRows } from "./titles.ts";

export interface PastedRow {
  line: number;
  cells: string[];
}

const INVISIBLE = /[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]/g;
/** Where commas also part the cells, only one in "Ann 3,5" is a decimal point. */
const DECIMAL_COMMA = /(\p{L}[ (:–-]+\d),(\d\d?)(?![\d.])/gu;
/** As a spreadsheet shows a cell whose format is Scientific. */
const EXPONENT = /\b\d(?:[.,]\d+)?e[+-]?\d\d?\b/gi;
const NUMBERING = /(^|\s)#?\d{1,3}(?:\)|[.:](?!\d)|\s?[-–](?=\s))/g;

const COLUMN_NAMES = {
  name: /^((full|player'?s?|display)[ _]?)?names?$|^players?$/i,
  part: /^(first|last|given|family|sur)[ _]?(name)?$/i,
  skill: /^(skill([ _]?level)?|level|rating|dupr)$/i
};

function splitCells(line: string) {
  const separator = ["\t", ";", "|"].find((mark) => line.includes(mark)) ?? ",";
  const cell = new RegExp(` *(?:"((?:[^"]|"")*)" *|([^${separator}]*))(?:[${separator}]|$)`, "gy");
  return [...line.replace(DECIMAL_COMMA, "$1.$2").matchAll(cell)].map((match) =>
    (match[1]?.replace(/""/g, '"') ?? match[2] ?? "")
      .replace(/[\s\p{Cc}]+/gu, " ")
      .trim()
      .replace(EXPONENT, (written) => String(Number(written.replace(",", "."))))
      .replace(/^(\d),(\d+)$/, "$1.$2")
  );
}

const findColumns = (cells: string[], name: RegExp) =>
  cells.flatMap((cell, index) => (name.test(cell) ? [index] : []));

function readHeader({ cells }: PastedRow) {
  const whole = findColumns(cells, COLUMN_NAMES.name).slice(0, 1);
  const names = whole.length > 0 ? whole : findColumns(cells, COLUMN_NAMES.part);
  return names.length > 0 ? { names, skills: findColumns(cells, COLUMN_NAMES.skill).slice(0, 1) } : null;
}

/** Under a header, a row is one person, and only the name and skill columns count. */
export function splitRows(text: string): { rows: PastedRow[]; skipped: PastedRow[]; hasHeader: boolean } {
  const rows = text
    .normalize("NFKC")
    .replace(INVISIBLE, "")
    .split(/\r\n|[\n\r\u2028]/)
    .map((line, index) => ({ line: index + 1, cells: splitCells(line) }))
    .filter((row) => row.cells.some(Boolean));
  const headerAt = rows.findIndex(readHeader);
  const header = rows[headerAt] && readHeader(rows[headerAt]);
  if (!header) {
    const listAt = countTitleRows(rows);
    const unnumbered = rows.slice(listAt).map(({ line, cells }) => ({
      line,
      cells: cells.flatMap((cell) => cell.replace(NUMBERING, "\n").split("\n")).map((cell) => cell.trim())
    }));
    return { rows: unnumbered, skipped: rows.slice(0, listAt), hasHeader: false };
  }
  const people = rows
    .slice(headerAt + 1)
    .filter((row) => !readHeader(row))
    .map(({ line, cells }) => {
      const pick = (columns: number[]) => columns.map((column) => cells[column] ?? "");
      return {
        line,
        cells: [pick(header.names).join(" ").replace(NUMBERING, "").trim(), ...pick(header.skills)]
      };
    });
  return { rows: people, skipped: rows.slice(0, headerAt), hasHeader: true };
}
