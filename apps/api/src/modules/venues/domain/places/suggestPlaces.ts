import type { GeoPoint, Place } from "@pickleball/shared";

import { toWords } from "../words.ts";
import { distinctPlaces, findPlaces, findZip, guessPlaces, isZip, townPlace } from "./findPlaces.ts";
import type { Gazetteer } from "./gazetteer.ts";
import { townAt } from "./locateTown.ts";

const MOST_SUGGESTIONS = 6;

/** The towns or the ZIP code that a text may mean or, with no text, the town at a point. */
export function suggestPlaces(gazetteer: Gazetteer, text = "", near?: GeoPoint): Place[] {
  const words = toWords(text);
  if (words.length === 0) {
    const town = near && townAt(gazetteer, near);
    return distinctPlaces(town ? [townPlace(town)] : [], 1);
  }
  const zip = words.findLast(isZip);
  const places = zip
    ? findZip(gazetteer, zip)
    : [...findPlaces(gazetteer, words, near), ...guessPlaces(gazetteer, words, near)];
  return distinctPlaces(
    places.filter((place) => place.kind !== "state"),
    MOST_SUGGESTIONS
  );
}
