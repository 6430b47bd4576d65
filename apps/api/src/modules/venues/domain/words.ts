const SPELLINGS = new Map([
  ["saint", "st"],
  ["street", "st"],
  ["sainte", "ste"],
  ["ft", "fort"],
  ["hts", "heights"],
  ["bch", "beach"],
  ["ctr", "center"],
  ["centre", "center"],
  ["rec", "recreation"],
  ["ave", "avenue"],
  ["pk", "park"]
]);

// Only before another word: at the end, "MT" is Montana.
const LEADING_SPELLINGS = new Map([
  ["mt", "mount"],
  ["n", "north"],
  ["s", "south"],
  ["e", "east"],
  ["w", "west"]
]);

/** Text as search compares it: lower case, with no accents or punctuation and one spelling of "St.". */
export function toWords(text: string): string[] {
  const words =
    text
      .normalize("NFKD")
      .toLowerCase()
      .replace(/[\p{M}\p{Cf}'`‘’ʻʼ]/gu, "")
      .replace(/\b([a-z])\.([a-z])\b/g, "$1$2")
      .replace(/&/g, " and ")
      .match(/[\p{L}\p{N}]+/gu) ?? [];
  return words.map(
    (word, at) => SPELLINGS.get(word) ?? ((at < words.length - 1 && LEADING_SPELLINGS.get(word)) || word)
  );
}

/** Spaces don't count in a name: "La Crosse" is "Lacrosse". */
export const toKey = (text: string) => toWords(text).join("");

/** How many slips to forgive. In a short word one slip makes another word. */
export const typoAllowance = (typed: string) => (typed.length < 4 ? 0 : typed.length < 8 ? 1 : 2);

/** Whether `edits` added, dropped, changed or swapped letters turn one word into the other. */
export function isWithinEdits(one: string, other: string, edits: number, i = 0, j = 0): boolean {
  if (Math.abs(one.length - i - (other.length - j)) > edits) return false;
  while (i < one.length && one[i] === other[j]) {
    i++;
    j++;
  }
  if (i >= one.length || j >= other.length) return true;
  if (edits === 0) return false;
  const swapped = one[i] === other[j + 1] && one[i + 1] === other[j];
  return (
    isWithinEdits(one, other, edits - 1, i + 1, j + 1) ||
    isWithinEdits(one, other, edits - 1, i + 1, j) ||
    isWithinEdits(one, other, edits - 1, i, j + 1) ||
    (swapped && isWithinEdits(one, other, edits - 1, i + 2, j + 2))
  );
}
