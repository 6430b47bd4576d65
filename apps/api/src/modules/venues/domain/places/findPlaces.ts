import { greatCircleKm, type GeoPoint, type Place } from "@pickleball/shared";

import { isWithinEdits, typoAllowance } from "../words.ts";
import type { Gazetteer, Town } from "./gazetteer.ts";
import { findState, guessState, STATE_NAMES } from "./states.ts";

export interface FoundPlace extends Place {
  state: string;
  population: number;
  /** The text gave a state or a ZIP code, so it can't be just a venue's name. */
  certain: boolean;
}

export const toPlace = ({ kind, label, lat, lng }: Place): Place => ({ kind, label, lat, lng });

export function townPlace({ name, state, lat, lng, population }: Town, certain = false): FoundPlace {
  return { kind: "town", label: `${name}, ${state}`, lat, lng, state, population, certain };
}

function statePlace(gazetteer: Gazetteer, state: string | undefined): FoundPlace[] {
  const largestTown = state && gazetteer.townsByState.get(state)?.[0];
  if (!largestTown) return [];
  const label = STATE_NAMES.get(state) ?? state;
  return [{ ...townPlace(largestTown, true), kind: "state", label }];
}

// Puerto Rico's codes are not in the gazetteer.
const PUERTO_RICO_ZIP = /^00[679]\d\d$/;
export const isZip = (word: string) => /^\d{5}(\d{4})?$/.test(word);

export function findZip(gazetteer: Gazetteer, word: string): FoundPlace[] {
  const zip = gazetteer.zipsByCode.get(word.slice(0, 5));
  if (!zip) return statePlace(gazetteer, PUERTO_RICO_ZIP.test(word) ? "PR" : undefined);
  const town = townPlace({ ...zip, population: 0 }, true);
  return [{ ...town, kind: "zip", label: `${town.label} ${zip.zip}` }];
}

/** Each way to read the words as a town's key and, from the last words, a state. */
function splitOffState(words: string[], readState: typeof findState) {
  const splits: { key: string; state?: string }[] = [{ key: words.join("") }];
  for (let at = Math.max(1, words.length - 3); at < words.length; at++) {
    const state = readState(words.slice(at).join(""));
    if (state) splits.push({ key: words.slice(0, at).join(""), state });
  }
  return splits;
}

function townsFor(gazetteer: Gazetteer, keys: string[], state: string | undefined): FoundPlace[] {
  return keys
    .flatMap((key) => gazetteer.townsByKey.get(key) ?? [])
    .filter((town) => !state || town.state === state)
    .map((town) => townPlace(town, Boolean(state)));
}

/** The Springfield that someone means is large, or close to them. */
function likeliestFirst(places: FoundPlace[], from: GeoPoint | undefined): FoundPlace[] {
  const pull = (place: FoundPlace) =>
    (place.population + 500) / (from ? Math.min(greatCircleKm(from, place) + 20, 800) ** 1.5 : 1);
  return places.sort((one, other) => pull(other) - pull(one));
}

/** The states and towns that the words name exactly. */
export function findPlaces(gazetteer: Gazetteer, words: string[], from?: GeoPoint): FoundPlace[] {
  const towns = splitOffState(words, guessState).flatMap(({ key, state }) =>
    townsFor(gazetteer, [key], state)
  );
  return [...statePlace(gazetteer, findState(words.join(""))), ...likeliestFirst(towns, from)];
}

/** The states and towns that the words begin, or miss by a slip or two. */
export function guessPlaces(gazetteer: Gazetteer, words: string[], from?: GeoPoint): FoundPlace[] {
  const guess = (isLike: (typed: string, key: string) => boolean) =>
    splitOffState(words, guessState).flatMap(({ key: typed, state }) =>
      townsFor(
        gazetteer,
        gazetteer.townKeys.filter((key) => isLike(typed, key)),
        state
      )
    );
  const isMistyped = (most: number) => (typed: string, key: string) =>
    typed.length > 4 && isWithinEdits(typed, key, Math.min(most, typoAllowance(typed)));
  const begun = guess((typed, key) => typed.length >= 3 && key.startsWith(typed));
  const slipped = guess(isMistyped(2));
  const close = new Set(guess(isMistyped(1)).map((place) => place.label));
  // A second slip, or one slip against none, makes a town a good deal less likely.
  const discounted = slipped.map((place) => ({
    ...place,
    population: place.population / (close.has(place.label) ? 3 : 30)
  }));
  const towns = likeliestFirst([...begun, ...discounted], from);
  const states = statePlace(gazetteer, guessState(words.join("")));
  return [...states.map((state) => ({ ...state, certain: false })), ...towns];
}

export function distinctPlaces(places: Place[], most: number): Place[] {
  const labels = new Set<string>();
  return places
    .filter(({ label }) => labels.size < most && !labels.has(label) && labels.add(label))
    .map(toPlace);
}
