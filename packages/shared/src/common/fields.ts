import * as z from "zod";

// Any 8-4-4-4-12 id passes, whatever its version. Lower case, because that is how the database returns it.
export const idSchema = z.guid("That is not a valid id").toLowerCase();
export const idParams = z.object({ id: idSchema });

const EARLIEST = Date.UTC(1970, 0, 1);
const LATEST = Date.UTC(2200, 0, 1);

/** An ISO 8601 time with any offset, rewritten in UTC so that two times compare as strings. */
export const instantSchema = z.iso
  .datetime({ offset: true, error: "Give the time in ISO 8601, such as 2027-03-01T18:00:00Z", abort: true })
  .refine((text) => Date.parse(text) >= EARLIEST && Date.parse(text) < LATEST, {
    error: "That date is out of range",
    abort: true
  })
  .overwrite((text) => new Date(text).toISOString());

// PostgreSQL stores neither a NUL nor half of a surrogate pair.
const UNSTORABLE = /\0|\p{Cs}/u;

/** Text that a person typed: trimmed, bounded, and safe to store. `label` starts the error message. */
export function typedText(label: string, min: number, max: number) {
  const tooShort = min === 1 ? `${label} can't be empty` : `${label} needs at least ${min} characters`;
  return z
    .string(`${label} is missing`)
    .trim()
    .min(min, tooShort)
    .max(max, `${label} can have at most ${max.toLocaleString("en-US")} characters`)
    .refine((text) => !UNSTORABLE.test(text), `${label} has a character that can't be saved`);
}

export const SKILL_LEVELS = [2, 2.5, 3, 3.5, 4, 4.5, 5, 5.5] as const;
const SKILL_RULE = "Skill runs from 2.0 to 5.5 in steps of 0.5";
export const skillSchema = z
  .number(SKILL_RULE)
  .min(2, SKILL_RULE)
  .max(5.5, SKILL_RULE)
  .multipleOf(0.5, SKILL_RULE);
