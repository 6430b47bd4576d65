import { isWithinEdits, toWords } from "../words.ts";

const MOST_WORDS = 12;
const FILLER = new Set(["court", "courts", "near", "around", "usa"]);
// Words that begin or join a phrase. At the end, "in" is Indiana.
const LINKS = new Set(["in", "at", "the", "and"]);

const isFiller = (word: string) =>
  FILLER.has(word) || (word.length > 8 && isWithinEdits(word, "pickleball", 1));

/** The words that say where or which: "pickleball courts in Mesa" leaves "mesa". */
export function queryWords(text: string): string[] {
  const words = toWords(text.replace(/\bnear ?(me|by)\b|\bunited states\b|\bpickle ball\b/gi, " "))
    .slice(0, MOST_WORDS)
    .filter((word) => !isFiller(word));
  return words.filter((word, at) => !LINKS.has(word) || at === words.length - 1);
}
