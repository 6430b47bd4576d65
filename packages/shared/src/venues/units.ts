type DistanceUnit = "mi" | "km";

export const KM_PER_MILE = 1.609344;

/** Miles, unless the locale names a country that signs its roads in kilometres. */
export function distanceUnitFor(locale: string): DistanceUnit {
  const country = /[-_]([A-Z]{2})\b/.exec(locale)?.[1];
  return !country || ["US", "GB", "PR", "GU", "VI"].includes(country) ? "mi" : "km";
}

export function formatDistance(km: number, unit: DistanceUnit): string {
  const amount = unit === "mi" ? km / KM_PER_MILE : km;
  if (amount < 0.1) return `under 0.1 ${unit}`;
  return `${amount < 9.95 ? amount.toFixed(1) : Math.round(amount).toLocaleString("en-US")} ${unit}`;
}

const COMPASS = ["north", "northeast", "east", "southeast", "south", "southwest", "west", "northwest"];

export const compassWord = (bearing: number) => COMPASS[Math.round(bearing / 45) % 8] ?? "north";
