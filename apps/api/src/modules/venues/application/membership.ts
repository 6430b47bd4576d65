import { personTopic, Refusal, wholePage } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { PersonalData } from "../../../feature.ts";
import { readVenue } from "./venues.ts";

const MOST_JOINED = 100;

const tellPhones = (deps: Deps, profileId: string) =>
  deps.publish(personTopic(profileId), { type: "changed", tags: ["MyVenues"] });

export const listMyVenues = async (deps: Deps, viewerId: string) =>
  wholePage(await deps.stores.venues.listJoined(viewerId));

export async function joinVenue(deps: Deps, viewerId: string, id: string) {
  const venue = await readVenue(deps, viewerId, id);
  if (venue.joined) return venue;
  if ((await deps.stores.venues.listJoined(viewerId)).length >= MOST_JOINED) {
    throw new Refusal("conflict", `You can join up to ${MOST_JOINED} venues. Leave one first.`);
  }
  await deps.stores.venues.join(viewerId, id, deps.now().toISOString());
  tellPhones(deps, viewerId);
  return readVenue(deps, viewerId, id);
}

export async function leaveVenue(deps: Deps, viewerId: string, id: string) {
  await deps.stores.venues.leave(viewerId, id);
  tellPhones(deps, viewerId);
  return readVenue(deps, viewerId, id);
}

/** A venue that the person added stays, since others play there, but no longer points to them. */
export const venuePersonalData: PersonalData = {
  gather: async (deps, profileId) => ({
    venuesJoined: await deps.stores.venues.listJoined(profileId),
    venuesAdded: await deps.stores.venues.listAddedBy(profileId)
  }),
  erase: (tx, profileId) => tx.stores.venues.forget(profileId)
};
