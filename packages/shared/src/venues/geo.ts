import * as z from "zod";

const LATITUDE_RULE = "Latitude runs from -90 to 90";
const LONGITUDE_RULE = "Longitude runs from -180 to 180";

export const geoPointSchema = z.object({
  lat: z.number(LATITUDE_RULE).min(-90, LATITUDE_RULE).max(90, LATITUDE_RULE),
  lng: z.number(LONGITUDE_RULE).min(-180, LONGITUDE_RULE).max(180, LONGITUDE_RULE)
});
export type GeoPoint = z.infer<typeof geoPointSchema>;

/** What "nearby" means for events, and for the venues around a town. */
export const NEARBY_KM = 50;

const EARTH_RADIUS_KM = 6371;
const RADIANS = Math.PI / 180;
export const KM_PER_DEGREE = EARTH_RADIUS_KM * RADIANS;

// A millimetre of slack, so that rounding cannot push out a point that lies exactly on the circle.
const EDGE_KM = 1e-6;

export function greatCircleKm(from: GeoPoint, to: GeoPoint): number {
  const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2);
  const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2);
  const haversine = north * north + Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east * east;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

/** The degrees of latitude, either way, outside which nothing is within `km`. */
export const latitudeReach = (km: number) => (km + EDGE_KM) / KM_PER_DEGREE;

/** Inclusive. */
export function isWithinKm(from: GeoPoint, to: GeoPoint, km: number): boolean {
  return Math.abs(to.lat - from.lat) <= latitudeReach(km) && greatCircleKm(from, to) <= km + EDGE_KM;
}

/** The heading to set out on, clockwise from north. */
export function bearingDegrees(from: GeoPoint, to: GeoPoint): number {
  const [start, end, across] = [from.lat * RADIANS, to.lat * RADIANS, (to.lng - from.lng) * RADIANS];
  const east = Math.sin(across) * Math.cos(end);
  const north = Math.cos(start) * Math.sin(end) - Math.sin(start) * Math.cos(end) * Math.cos(across);
  return (Math.atan2(east, north) / RADIANS + 360) % 360;
}

/** Brings any longitude, or a difference of two, into -180..180. */
export const wrapLongitude = (degrees: number) => degrees - 360 * Math.round(degrees / 360);

/** Two decimals, about a kilometre: all that is ever sent or kept of where a person is. */
export const coarsenDegrees = (degrees: number) => Math.round(degrees * 100) / 100 + 0;

export function coarsenPoint({ lat, lng }: GeoPoint): GeoPoint {
  return { lat: coarsenDegrees(lat), lng: coarsenDegrees(lng) };
}
