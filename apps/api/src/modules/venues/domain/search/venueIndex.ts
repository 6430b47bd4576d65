import type { Venue } from "@pickleball/shared";

import { isWithinEdits, toWords, typoAllowance } from "../words.ts";

interface Entry {
  venue: Venue;
  nameKey: string;
  /** The words of its name and town. */
  words: string[];
}

export type Likeness = "whole" | "begun" | "mistyped";

/** The whole catalog in memory, with the venues for each word. */
export class VenueIndex {
  private readonly entries = new Map<string, Entry>();
  private readonly entriesByWord = new Map<string, Set<Entry>>();
  private venues: Venue[] | undefined;

  put(venue: Venue): void {
    const old = this.entries.get(venue.id);
    if (old) for (const word of old.words) this.entriesByWord.get(word)?.delete(old);
    const nameWords = toWords(venue.name);
    // "Life Time" is also typed "Lifetime".
    const opening = nameWords.slice(0, 2).join("");
    const words = [...new Set([...nameWords, opening, ...toWords(venue.city)])];
    const entry = { venue, nameKey: nameWords.join(""), words };
    this.entries.set(venue.id, entry);
    for (const word of words) {
      this.entriesByWord.set(word, (this.entriesByWord.get(word) ?? new Set<Entry>()).add(entry));
    }
    this.venues = undefined;
  }

  all(): Venue[] {
    return (this.venues ??= Array.from(this.entries.values(), (entry) => entry.venue));
  }

  /** The venues that have a word like each of those typed. */
  match(typedWords: string[], likeness: Likeness): Entry[] {
    const choices = typedWords.map((typed) => this.wordsLike(typed, likeness));
    const postings = choices.map((words) => [...words].flatMap((word) => this.entriesByWord.get(word) ?? []));
    const sizeOf = (sets: Set<Entry>[]) => sets.reduce((sum, set) => sum + set.size, 0);
    const [rarest = []] = postings.sort((one, other) => sizeOf(one) - sizeOf(other));
    if (typedWords.length === 1 && rarest.length === 1) return [...(rarest[0] ?? [])];
    const found = new Set<Entry>();
    for (const entries of rarest) {
      for (const entry of entries) {
        if (choices.every((words) => entry.words.some((word) => words.has(word)))) found.add(entry);
      }
    }
    return [...found];
  }

  private wordsLike(typed: string, likeness: Likeness): Set<string> {
    if (likeness === "whole") return new Set([typed]);
    const edits = likeness === "mistyped" ? typoAllowance(typed) : 0;
    const words = new Set<string>();
    for (const word of this.entriesByWord.keys()) {
      if (word.startsWith(typed) || (edits > 0 && isWithinEdits(typed, word, edits))) words.add(word);
    }
    return words;
  }
}
