import { MOST_VENUE_COURTS, Refusal } from "@pickleball/shared";
import Papa from "papaparse";

import { toRegion } from "../places/states.ts";
import { toKey } from "../words.ts";
import { usableName } from "./names.ts";
import { cleanText, positionFault, positionKey, toSiteKey, type Site, type SiteFile } from "./site.ts";

const HEADINGS = {
  osm: ["osm", "osmid", "id"],
  name: ["name", "venue", "venuename"],
  town: ["town", "city"],
  state: ["state", "region"],
  lat: ["lat", "latitude"],
  lng: ["lng", "lon", "long", "longitude"],
  courts: ["courts", "courtcount"],
  sharedTennis: ["sharedtennis", "sharedcourtcount"],
  indoor: ["indoor"],
  lit: ["lit", "lights"],
  membersOnly: ["membersonly"]
};
type Column = keyof typeof HEADINGS;

const DELIMITERS = [",", ";", "\t", "|"];
const MOST_TITLE_ROWS = 20;
const BLANK = /^(|[-–—?]|#?n\/?a|null|nan|unknown)$/i;
const YES = /^(1(\.0)?|y|yes|true|x)$/i;
const NO = /^(0(\.0)?|n|no|false)$/i;

const hasPosition = (keys: string[]) =>
  [HEADINGS.lat, HEADINGS.lng].every((names) => keys.some((key) => names.includes(key)));

/** A title above the table misleads a guess at the delimiter, so the row of headings decides it. */
function findHeadings(text: string) {
  for (const delimiter of DELIMITERS) {
    const rows = Papa.parse<string[]>(text, { delimiter, preview: MOST_TITLE_ROWS }).data.map((row) =>
      row.map(toKey)
    );
    const at = rows.findIndex(hasPosition);
    if (at >= 0) return { delimiter, at, keys: rows[at] ?? [] };
  }
  throw new Refusal("invalid", "The file has no row of headings with lat and lng. Save it as CSV in UTF-8.");
}

// No degree or court count reaches a thousand, so a comma can only be a decimal one.
function toNumber(cell = ""): number {
  const plain = cell
    .replace(/^'|°$/g, "")
    .replace(/[−–]|^\((?=.*\)$)/, "-")
    .replace(/\)$/, "")
    .replace(",", ".");
  return /^[-+]?[\d.]+(e[-+]?\d+)?$/i.test(plain) ? Number(plain) : NaN;
}

/** A site, or the cause for which its row is skipped. */
function readRow(cellOf: (column: Column) => string | undefined): Site | string {
  const point = { lat: toNumber(cellOf("lat")), lng: toNumber(cellOf("lng")) };
  let fault = positionFault(point);
  const readCount = (column: Column) => {
    if (!cellOf(column)) return undefined;
    const count = toNumber(cellOf(column));
    if (!Number.isInteger(count) || count < 0 || count > MOST_VENUE_COURTS) {
      fault ??= `${column} is not a whole number from 0 to ${MOST_VENUE_COURTS}`;
    }
    return count;
  };
  const readFlag = (column: Column) => {
    const cell = cellOf(column);
    if (cell && !YES.test(cell) && !NO.test(cell)) fault ??= `${column} is neither yes nor no`;
    return cell ? YES.test(cell) : undefined;
  };
  const id = cellOf("osm");
  const site = {
    ...point,
    keys: [id ? toSiteKey(id) : positionKey(point)],
    name: usableName(cellOf("name")),
    city: cellOf("town"),
    region: toRegion(cellOf("state")),
    courtCount: readCount("courts"),
    sharedCourtCount: readCount("sharedTennis"),
    indoor: readFlag("indoor"),
    lit: readFlag("lit"),
    membersOnly: readFlag("membersOnly")
  };
  return fault ?? site;
}

export function readCsv(text: string): SiteFile {
  const { delimiter, at, keys } = findHeadings(text);
  const { data, errors } = Papa.parse<string[]>(text.replace(/\r\n?/g, "\n"), { delimiter });
  const unclosed = errors.find((error) => error.code === "MissingQuotes");
  if (unclosed)
    throw new Refusal("invalid", `A quotation mark in row ${(unclosed.row ?? 0) + 1} is never closed.`);
  const columns = new Map(
    Object.entries(HEADINGS).map(([column, names]) => [
      column,
      names.map((name) => keys.indexOf(name)).find((found) => found >= 0) ?? -1
    ])
  );

  const file: SiteFile = { sites: [], skipped: [] };
  const seen = new Set<string | undefined>();
  data.forEach((row, number) => {
    if (number <= at || !row.some((cell) => cell.trim())) return;
    const site = readRow((column) => {
      const cell = cleanText(row[columns.get(column) ?? -1]);
      return cell && !BLANK.test(cell) ? cell : undefined;
    });
    const skip = (cause: string) => file.skipped.push({ cause, where: `row ${number + 1}` });
    if (row.slice(keys.length).some((cell) => cell.trim())) skip("more cells than headings");
    else if (row.some((cell) => cell.includes("\uFFFD")))
      skip("letters that are not UTF-8 (save as CSV UTF-8)");
    else if (typeof site === "string") skip(site);
    else if (seen.has(site.keys[0])) skip("repeats an earlier row");
    else if (seen.add(site.keys[0])) file.sites.push(site);
  });
  return file;
}
