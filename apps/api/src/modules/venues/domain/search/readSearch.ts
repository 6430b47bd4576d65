import { isWithinKm, NEARBY_KM, type GeoPoint, type Venue } from "@pickleball/shared";

import { findPlaces, findZip, guessPlaces, isZip, type FoundPlace } from "../places/findPlaces.ts";
import type { Gazetteer } from "../places/gazetteer.ts";
import { toKey, toWords } from "../words.ts";
import { queryWords } from "./queryWords.ts";
import type { Likeness, VenueIndex } from "./venueIndex.ts";

export interface Catalog {
  index: VenueIndex;
  gazetteer: Gazetteer;
}

/** What the text was taken to mean. Earlier tiers rank first, and no venue is in two. */
export interface Reading {
  tiers: Venue[][];
  place?: FoundPlace;
  otherPlaces: FoundPlace[];
  /** The words that no venue at the place has. */
  unmatched?: string;
}

const REMOTE_KM = 200;
// A place this large is what people mean by its name, whatever venues share it.
const WELL_KNOWN = 50_000;
const LIKELY_GUESS = 10_000;
// There is a Park, Kansas, but too many venues elsewhere have the word for anyone to mean it.
const PEOPLE_PER_NAMESAKE = 200;

const isPlain = (place: FoundPlace) => place.certain || place.population >= WELL_KNOWN;

function toReading(tiers: Venue[][], place?: FoundPlace, places: FoundPlace[] = []): Reading {
  const seen = new Set<Venue>();
  return {
    tiers: tiers.map((tier) => tier.filter((venue) => !seen.has(venue) && seen.add(venue))),
    place,
    otherPlaces: places.filter((other) => other.label !== place?.label)
  };
}

function isAt(place: FoundPlace, km = NEARBY_KM) {
  return (venue: Venue) =>
    place.kind === "state" ? venue.region === place.state : isWithinKm(place, venue, km);
}

function venuesAround(index: VenueIndex, place: FoundPlace): Venue[] {
  const around = index.all().filter(isAt(place));
  return around.length > 0 ? around : index.all().filter(isAt(place, REMOTE_KM));
}

/** Reads one search box that takes a venue, a town, a state, a ZIP code, or a venue and where it is. */
export function readSearch({ index, gazetteer }: Catalog, text: string, from?: GeoPoint): Reading {
  const words = queryWords(text);
  const named = (typed: string[], likeness: Likeness) =>
    index.match(typed, likeness).map(({ venue }) => venue);
  const around = (place: FoundPlace, places: FoundPlace[], first: Venue[] = [], last: Venue[] = []) =>
    toReading([first.filter(isAt(place)), venuesAround(index, place), last], place, places);

  // Text with no words in it matches nothing, but "pickleball near me" matches everything.
  if (words.length === 0) return { tiers: [text && !toKey(text) ? [] : index.all()], otherPlaces: [] };

  const matches = index.match(words, "whole");
  const whole = matches.map(({ venue }) => venue);
  const key = toKey(text);
  const exact = matches.filter(({ nameKey }) => nameKey === key).map(({ venue }) => venue);

  const zipAt = words.findLastIndex(isZip);
  const [zip] = findZip(gazetteer, words[zipAt] ?? "");
  const unzipped = zipAt > 0 ? words.slice(0, zipAt) : words;
  if (zip?.kind === "zip" || (zip && zipAt === 0)) {
    const isTown = zipAt === 0 || findPlaces(gazetteer, unzipped).length > 0;
    return around(zip, [], isTown ? exact : [...exact, ...named(unzipped, "begun")]);
  }

  // Names such as "The Dalles" and "Lake in the Hills" need the words that a search drops.
  const places = [...findPlaces(gazetteer, toWords(text), from), ...findPlaces(gazetteer, unzipped, from)];
  const [place] = places;
  if (place) {
    const isElsewhere = (venue: Venue) => !isAt(place)(venue);
    const isLocal = (venue: Venue) => from !== undefined && isWithinKm(from, venue, NEARBY_KM);
    const isCommonWord = whole.filter(isElsewhere).length > 5 + place.population / PEOPLE_PER_NAMESAKE;
    const fitsVenues = isCommonWord || exact.some(isElsewhere) || whole.filter(isLocal).some(isElsewhere);
    if (isPlain(place) || !fitsVenues) return around(place, places, exact, place.certain ? [] : whole);
  }
  if (place || exact.length > 0) return toReading([exact, whole, named(words, "begun")], undefined, places);

  // "YMCA Denver": the last words may say where.
  const splits = words.slice(1).flatMap((_word, at) => {
    const [where] = findPlaces(gazetteer, words.slice(at + 1), from);
    return where && (isPlain(where) || whole.length === 0) ? { name: words.slice(0, at + 1), where } : [];
  });
  const located = (likeness: Likeness): Reading | undefined => {
    for (const { name, where } of splits) {
      const venues = named(name, likeness).filter(isAt(where));
      if (venues.length > 0) return toReading([whole, venues], where);
    }
  };
  const somewhere = located("whole");
  if (somewhere) return somewhere;

  const begun = named(words, "begun");
  if (whole.length > 0) return toReading([whole, begun]);

  const guesses = guessPlaces(gazetteer, words, from);
  const [guess] = guesses;
  if (guess && guess.population >= LIKELY_GUESS) return around(guess, guesses, [], begun);
  const alike = begun.length > 0 ? begun : named(words, "mistyped");
  if (guess && (guess.certain || alike.length === 0)) return around(guess, guesses);
  if (alike.length > 0) return toReading([alike], undefined, guesses);
  const split = splits.find(({ where }) => isPlain(where));
  return (
    located("mistyped") ??
    (split ? { ...around(split.where, []), unmatched: split.name.join(" ") } : toReading([]))
  );
}
