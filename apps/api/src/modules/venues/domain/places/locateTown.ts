import { greatCircleKm, isWithinKm, type GeoPoint } from "@pickleball/shared";

import { toKey } from "../words.ts";
import type { Gazetteer, Town } from "./gazetteer.ts";
import { isInOutline } from "./outlines.ts";

const TOWN_REACH_KM = 40;

// A city reaches further from its centre than a village does: about 20 km for a million people.
const spreadKm = (town: Town) => 1 + Math.sqrt(town.population) / 50;

/** The town that a point is most likely in, within `state` or else within the state that holds it. */
export function townAt(gazetteer: Gazetteer, point: GeoPoint, state?: string): Town | undefined {
  const remoteness = (town: Town) => greatCircleKm(point, town) / Math.sqrt(spreadKm(town));
  const towns = gazetteer.townPoints
    .within(point, TOWN_REACH_KM)
    .map((town) => ({ town, remoteness: remoteness(town) }))
    .sort((one, other) => one.remoteness - other.remoteness)
    .map(({ town }) => town);
  const states = new Set(towns.map((town) => town.state));
  const holder =
    state ||
    gazetteer.outlines.find((outline) => states.has(outline.code) && isInOutline(outline, point))?.code;
  return holder ? towns.find((town) => town.state === holder) : towns[0];
}

/** Fills in a missing town or state, and replaces a town that lies across the state line. */
export function settleTown(gazetteer: Gazetteer, point: GeoPoint, city = "", region = "") {
  const namesakes = (gazetteer.townsByKey.get(toKey(city)) ?? []).filter((town) =>
    isWithinKm(point, town, TOWN_REACH_KM)
  );
  const isAcrossLine = namesakes.length > 0 && !namesakes.some((town) => town.state === region);
  if (city && region && !isAcrossLine) return { city, region };
  const town = townAt(gazetteer, point, region);
  return { city: (region ? town?.name : city || town?.name) ?? city, region: region || (town?.state ?? "") };
}
