import { readFileSync } from "node:fs";

import Papa from "papaparse";

import { shippedPath } from "../../../paths.ts";
import { createGazetteer, type Gazetteer } from "../domain/places/gazetteer.ts";

const readShipped = (name: string) => readFileSync(shippedPath(`apps/api/catalog/${name}`), "utf8");

const readRows = (name: string) =>
  Papa.parse<string[]>(readShipped(name), { delimiter: ",", skipEmptyLines: true }).data.slice(1);

const toSpot = ([name = "", state = "", lat, lng]: string[]) => ({
  name,
  state,
  lat: Number(lat),
  lng: Number(lng)
});

export const readShippedVenues = () => readShipped("us-venues.csv");

let gazetteer: Gazetteer | undefined;

/** Read when first needed, and once for the whole process. */
export function loadGazetteer(): Gazetteer {
  return (gazetteer ??= createGazetteer(
    readRows("towns.csv").map((row) => ({ population: Number(row[4]), ...toSpot(row) })),
    readRows("zips.csv").map(([zip = "", ...row]) => ({ zip, ...toSpot(row) })),
    JSON.parse(readShipped("outlines.json"))
  ));
}
