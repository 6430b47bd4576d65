import { randomUUID } from "node:crypto";

import {
  bearingDegrees,
  Refusal,
  type GeoPoint,
  type VenueDetail,
  type VenueDraft
} from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { settleTown } from "../domain/places/locateTown.ts";
import { toRegion } from "../domain/places/states.ts";
import { withDistance } from "../domain/search/findVenues.ts";

export async function readVenue(
  deps: Deps,
  viewerId: string,
  id: string,
  from?: GeoPoint
): Promise<VenueDetail> {
  const venue = await deps.stores.venues.findDetail(id, viewerId);
  if (!venue) throw new Refusal("not_found", "There is no such venue");
  return { ...venue, ...withDistance(venue, from), bearing: from && bearingDegrees(from, venue) };
}

function saveDraft(deps: Deps, addedBy: string, id: string, draft: VenueDraft) {
  const town = settleTown(deps.stores.catalog.loadGazetteer(), draft, draft.city, toRegion(draft.region));
  return deps.transaction(async (tx) => {
    const { revision } = await tx.stores.catalog.beginRevision();
    await tx.stores.catalog.save([{ ...draft, ...town, id, addedBy, sites: [] }], revision);
    return readVenue(tx, addedBy, id);
  });
}

export const addVenue = (deps: Deps, viewerId: string, draft: VenueDraft) =>
  saveDraft(deps, viewerId, randomUUID(), draft);

export async function editVenue(deps: Deps, viewerId: string, id: string, draft: VenueDraft) {
  const { addedBy } = await readVenue(deps, viewerId, id);
  if (addedBy !== viewerId) throw new Refusal("forbidden", "Only the player who added a venue can edit it");
  return saveDraft(deps, viewerId, id, draft);
}
