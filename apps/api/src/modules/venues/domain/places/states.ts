import { isWithinEdits, toKey, typoAllowance } from "../words.ts";

export const STATE_NAMES = new Map(
  Object.entries({
    AK: "Alaska",
    AL: "Alabama",
    AR: "Arkansas",
    AZ: "Arizona",
    CA: "California",
    CO: "Colorado",
    CT: "Connecticut",
    DC: "District of Columbia",
    DE: "Delaware",
    FL: "Florida",
    GA: "Georgia",
    HI: "Hawaii",
    IA: "Iowa",
    ID: "Idaho",
    IL: "Illinois",
    IN: "Indiana",
    KS: "Kansas",
    KY: "Kentucky",
    LA: "Louisiana",
    MA: "Massachusetts",
    MD: "Maryland",
    ME: "Maine",
    MI: "Michigan",
    MN: "Minnesota",
    MO: "Missouri",
    MS: "Mississippi",
    MT: "Montana",
    NC: "North Carolina",
    ND: "North Dakota",
    NE: "Nebraska",
    NH: "New Hampshire",
    NJ: "New Jersey",
    NM: "New Mexico",
    NV: "Nevada",
    NY: "New York",
    OH: "Ohio",
    OK: "Oklahoma",
    OR: "Oregon",
    PA: "Pennsylvania",
    PR: "Puerto Rico",
    RI: "Rhode Island",
    SC: "South Carolina",
    SD: "South Dakota",
    TN: "Tennessee",
    TX: "Texas",
    UT: "Utah",
    VA: "Virginia",
    VT: "Vermont",
    WA: "Washington",
    WI: "Wisconsin",
    WV: "West Virginia",
    WY: "Wyoming"
  })
);

const NAME_KEYS = [...STATE_NAMES].map(([code, name]) => ({ code, key: toKey(name) }));

const CODE_BY_KEY = new Map(
  NAME_KEYS.flatMap(({ code, key }): [string, string][] => [
    [code.toLowerCase(), code],
    [key, code],
    [`${key}state`, code]
  ])
).set("fla", "FL");

/** The postal code for a state's name or code. */
export const findState = (key: string) => CODE_BY_KEY.get(key);

export const toRegion = (typed?: string) => typed && (findState(toKey(typed)) ?? typed);

/** Also takes "Calif", "Mass" and "Flordia". */
export function guessState(key: string): string | undefined {
  const isBegun = (name: string) => key.length >= 3 && name.startsWith(key);
  const isMistyped = (name: string) => key.length >= 5 && isWithinEdits(key, name, typoAllowance(key));
  const likely = NAME_KEYS.filter((state) => isBegun(state.key) || isMistyped(state.key));
  return findState(key) ?? (likely.length === 1 ? likely[0]?.code : undefined);
}
