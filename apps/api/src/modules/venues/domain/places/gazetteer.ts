import { groupBy, type GeoPoint, type StateOutline } from "@pickleball/shared";

import { indexPoints } from "../nearby.ts";
import { toKey } from "../words.ts";
import { NICKNAMES } from "./nicknames.ts";

export interface Town extends GeoPoint {
  name: string;
  state: string;
  /** 0 for a postal town whose population is not listed. */
  population: number;
}

interface Zip extends Omit<Town, "population"> {
  zip: string;
}

/** `towns` come most populous first, and every list made from them keeps that order. */
export function createGazetteer(towns: Town[], zips: Zip[], outlines: StateOutline[]) {
  const townsByKey = groupBy(towns, (town) => toKey(town.name));
  for (const [label, nicknames] of Object.entries(NICKNAMES)) {
    const town = townsByKey.get(toKey(label.slice(0, -2)))?.find(({ state }) => label.endsWith(state));
    if (!town) continue;
    for (const nickname of nicknames) {
      const namesakes = townsByKey.get(nickname)?.filter(({ state }) => state !== town.state) ?? [];
      townsByKey.set(nickname, [town, ...namesakes]);
    }
  }
  return {
    towns,
    outlines,
    townsByKey,
    townKeys: [...townsByKey.keys()],
    townPoints: indexPoints(towns),
    townsByState: groupBy(towns, (town) => town.state),
    zipsByCode: new Map(zips.map((zip) => [zip.zip, zip]))
  };
}

export type Gazetteer = ReturnType<typeof createGazetteer>;
