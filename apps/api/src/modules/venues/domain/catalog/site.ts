import { geoPointSchema, type GeoPoint } from "@pickleball/shared";

/** One row of a CSV, or one cluster of mapped courts. A field that the file doesn't give is left out. */
export interface Site extends GeoPoint {
  /** The OpenStreetMap elements, or else the position, by which a later import finds it again. */
  keys: string[];
  name?: string;
  city?: string;
  region?: string;
  courtCount?: number;
  sharedCourtCount?: number;
  indoor?: boolean;
  lit?: boolean;
  membersOnly?: boolean;
}

/** Courts this close together are one site. */
export const SAME_SITE_KM = 0.06;

export interface Skipped {
  cause: string;
  /** "line 12" or "way/123". */
  where: string;
}

export interface SiteFile {
  sites: Site[];
  skipped: Skipped[];
}

export const positionKey = ({ lat, lng }: GeoPoint) => `at/${lat.toFixed(5)},${lng.toFixed(5)}`;

const ELEMENT_TYPES: Record<string, string> = { n: "node", w: "way", r: "relation" };

/** "way/1", "w1" and a link to the element all give "way/1". Any other id is kept as it is. */
export function toSiteKey(id: string): string {
  const [, type = "", number] = /(?:^|\/)(node|way|relation|n|w|r)[/ ]?(\d+)$/i.exec(id) ?? [];
  return number ? `${ELEMENT_TYPES[type.charAt(0).toLowerCase()]}/${number}` : id;
}

/** Catches swapped columns and lost minus signs, which would put a venue in Antarctica or China. */
export function positionFault(point: GeoPoint): string | undefined {
  if (!geoPointSchema.safeParse(point).success) return "missing or impossible position";
  const isAmerican = point.lat > 17 && point.lat < 72 && (point.lng < -64 || point.lng > 172);
  return isAmerican ? undefined : "position far outside the United States";
}

export const cleanText = (text = "") => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, " ").trim() || undefined;
