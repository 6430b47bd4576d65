import { geoPointSchema, type GeoPoint } from "./geo.ts";

const ANGLE = String.raw`([-+]?\d{1,3}(?:\.\d+)?)\s*(?:°\s*(?:(\d{1,2}(?:\.\d+)?)['′’]\s*)?(?:(\d{1,2}(?:\.\d+)?)["″”]\s*)?)?`;
const PAIR = new RegExp(String.raw`^\(?${ANGLE}([NS])?(?:\s*[,;]\s*|\s+)${ANGLE}([EW])?\)?$`, "i");
// A link's own pin comes before the centre of its view.
const IN_LINK = [/!3d(-?[\d.]+)!4d(-?[\d.]+)/, /(?:[@=]|^geo:)(-?\d+\.\d+)(?:,|%2C)\+?(-?\d+\.\d+)/i];

function toDegrees([whole = "", minutes = "0", seconds = "0", side = ""]: (string | undefined)[]): number {
  const size = Math.abs(Number(whole)) + Number(minutes) / 60 + Number(seconds) / 3600;
  return whole.startsWith("-") || /[SW]/i.test(side) ? -size : size;
}

/** Reads coordinates as maps apps copy them: decimals, degrees and minutes, or a link. */
export function readTypedPoint(typed: string): GeoPoint | null {
  const text = typed.trim().replace(/[−–]/g, "-");
  const link = IN_LINK.map((pattern) => pattern.exec(text)).find(Boolean);
  const pair = PAIR.exec(link ? `${link[1]},${link[2]}` : text);
  if (!pair) return null;
  const point = { lat: toDegrees(pair.slice(1, 5)), lng: toDegrees(pair.slice(5, 9)) };
  return geoPointSchema.safeParse(point).data ?? null;
}
