import {
  isWithinKm,
  wholePage,
  type GeoPoint,
  type VenueFilter,
  type VenueMapQuery,
  type VenueQuery
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { suggestPlaces } from "../domain/places/suggestPlaces.ts";
import { drawMap } from "../domain/search/drawMap.ts";
import { findVenues, withDistance } from "../domain/search/findVenues.ts";

export async function openCatalog({ stores: { catalog } }: Deps) {
  return { index: await catalog.readIndex(), gazetteer: catalog.loadGazetteer() };
}

export const searchVenues = async (deps: Deps, query: VenueQuery) =>
  findVenues(await openCatalog(deps), query);

export const mapVenues = async (deps: Deps, query: VenueMapQuery) => drawMap(await openCatalog(deps), query);

/** Every venue within `km`, inclusive, with its distance and in no order. Call it outside a transaction. */
export async function listVenuesWithin(deps: Deps, point: GeoPoint, km: number) {
  const index = await deps.stores.catalog.readIndex();
  return index
    .all()
    .filter((venue) => isWithinKm(point, venue, km))
    .map((venue) => withDistance(venue, point));
}

export async function searchPlaces(deps: Deps, { q, near }: VenueFilter) {
  return wholePage(suggestPlaces(deps.stores.catalog.loadGazetteer(), q, near));
}

export const listOutlines = async (deps: Deps) => wholePage(deps.stores.catalog.loadGazetteer().outlines);
