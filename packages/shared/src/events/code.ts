/** No 0, O, 1, I or L, nor the letters that pass for 2, 5, 8 and V on a poster. */
export const EVENT_CODE_ALPHABET = "23456789ACDEFGHJKMNPQRTVWXY";
export const EVENT_CODE_LENGTH = 6;

export const UNKNOWN_EVENT_CODE = "No event with that code";

const CODE_SHAPE = new RegExp(`^[A-Z0-9]{${EVENT_CODE_LENGTH}}$`);

export const eventPath = (code: string) => `/event/${code}` as const;

/** The code in what was typed, pasted or scanned, be it the code alone or the event's link. */
export function readEventCode(text: string): string | null {
  const typed = /\/event\/([a-z0-9]+)/i.exec(text)?.[1] ?? text;
  const code = typed
    .normalize("NFKC")
    .replace(/[\s\u200b-\u200f\u2010-\u2015.-]/g, "")
    .toUpperCase();
  return CODE_SHAPE.test(code) ? code : null;
}
