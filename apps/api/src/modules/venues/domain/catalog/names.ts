import { toWords } from "../words.ts";

// Words that say what a thing is and never which one. Mappers' sources lend courts the name of whatever is next door.
const GENERIC = new Set(
  `pickleball pickle ball court courts tennis basketball handball racquetball shuffleboard lacrosse sport sports
   athletic multipurpose practice field indoor outdoor public gym wing pool splash pad swings playground kids
   tot lot the and no unnamed unknown none null`.split(/\s+/)
);
const NUMBERING = /^(\d+[a-z]?|[a-z])$/;
const LONGEST_NAME = 100;

/** The name, unless it is junk such as "G", "Court 10B" or "Tennis & Pickleball Courts". */
export function usableName(name = ""): string | undefined {
  const first = name.split(";")[0]?.trim() ?? "";
  const saysWhich = toWords(first).some((word) => !GENERIC.has(word) && !NUMBERING.test(word));
  return saysWhich ? [...first].slice(0, LONGEST_NAME).join("") : undefined;
}

export const honestLabel = (city: string) => (city ? `Pickleball courts, ${city}` : "Pickleball courts");
