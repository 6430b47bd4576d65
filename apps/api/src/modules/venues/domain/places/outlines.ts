import type { GeoPoint, StateOutline } from "@pickleball/shared";

function isInRing(ring: number[], lng: number, lat: number): boolean {
  let inside = false;
  for (let at = 2; at < ring.length; at += 2) {
    const [fromLat = 0, toLat = 0] = [ring[at - 1], ring[at + 1]];
    if (fromLat > lat === toLat > lat) continue;
    const [fromLng = 0, toLng = 0] = [ring[at - 2], ring[at]];
    if (lng < fromLng + ((lat - fromLat) / (toLat - fromLat)) * (toLng - fromLng)) inside = !inside;
  }
  return inside;
}

/** The outlines are good to about a kilometre, so a point on the shore may be in no state. */
export function isInOutline({ rings }: StateOutline, { lat, lng }: GeoPoint): boolean {
  return rings.some((ring) => isInRing(ring, lng > 0 ? lng - 360 : lng, lat));
}
