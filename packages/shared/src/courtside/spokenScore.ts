import { judgeFinal } from "../session/model/scoreRule.ts";

const NUMBER_WORDS =
  "zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen".split(
    " "
  );
const NUMBERS = new Map<string, number>([
  ...NUMBER_WORDS.map((word, value) => [word, value] as const),
  ...Object.entries({
    twenty: 20,
    thirty: 30,
    forty: 40,
    fifty: 50,
    sixty: 60,
    hundred: 100,
    nil: 0,
    zip: 0,
    nothing: 0
  })
]);
/** Ordinary words too, so they count only when a number is missing. */
const SOUND_ALIKES = new Map(
  Object.entries({ oh: 0, o: 0, love: 0, won: 1, to: 2, too: 2, tree: 3, for: 4, fore: 4, ate: 8 })
);
// Past this, "fifty" is far more likely a misheard "fifteen".
const HIGHEST_LIKELY = 29;

type Score = [number, number];

function toTokens(heard: string): string[] {
  const tokens: string[] = [];
  let awaitsUnit = false;
  for (const word of heard.toLowerCase().match(/\d+(?::\d\d)?|[a-z']+/g) ?? []) {
    const value = NUMBERS.get(word);
    if (awaitsUnit && value && value < 10) tokens.push(String(Number(tokens.pop()) + value));
    else tokens.push(value === undefined ? word : String(value));
    awaitsUnit = value !== undefined && value >= 20;
  }
  return tokens;
}

const isNumber = (token: string) => /^\d/.test(token);

/** The ways to cut "116" or "11:06" in two. A time on the hour is just one number. */
function listSplits(token: string): Score[] {
  const digits = token.replace(":", "");
  const cuts = token.includes(":") ? [token.indexOf(":")] : [1, 2];
  return cuts
    .filter((cut) => /^(?!00)\d\d?$/.test(digits.slice(cut)))
    .map((cut) => [Number(digits.slice(0, cut)), Number(digits.slice(cut))]);
}

function readSoundAlikes(tokens: string[]): number[] {
  const couldCount = (token?: string) => token !== undefined && (isNumber(token) || SOUND_ALIKES.has(token));
  return tokens.flatMap((token, index) => {
    if (isNumber(token)) return Number(token);
    const neighbours = [tokens[index - 1], tokens[index + 1]];
    const inSentence = neighbours.some((each) => each !== undefined && !couldCount(each));
    const joinsTwo = /^too?$/.test(token) && neighbours.every(couldCount);
    return inSentence || joinsTwo ? [] : (SOUND_ALIKES.get(token) ?? []);
  });
}

/** The two numbers in what a recognizer heard, or null when the speaker should repeat them. */
export function parseSpokenScore(heard: string, rules: Parameters<typeof judgeFinal>[0]): Score | null {
  const couldEnd = (score: Score) => judgeFinal(rules, ...score).kind === "valid";
  const tokens = toTokens(heard);
  const numbers = tokens.filter(isNumber);

  const runTogether = numbers.find((token) => token.length > 2);
  if (runTogether) {
    const [only, another] = listSplits(runTogether).filter(couldEnd);
    return numbers.length === 1 && only && !another ? only : null;
  }
  const [first, second, third] = numbers.length === 1 ? readSoundAlikes(tokens) : numbers.map(Number);
  if (first === undefined || second === undefined || third !== undefined) return null;
  return Math.max(first, second) <= HIGHEST_LIKELY || couldEnd([first, second]) ? [first, second] : null;
}
