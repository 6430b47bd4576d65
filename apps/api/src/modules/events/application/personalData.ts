import type { PersonalData } from "../../../feature.ts";
import { announceEvent } from "./events.ts";

/** Hosting an event is hosting its session, which is handed over there. */
export const eventPersonalData: PersonalData = {
  gather: async (deps, profileId) => ({
    hostedEvents: await deps.stores.events.listHostedBy(profileId),
    eventEntries: await deps.stores.eventEntries.listOf(profileId)
  }),

  async erase(tx, profileId) {
    for (const { eventId } of await tx.stores.eventEntries.forget(profileId)) announceEvent(tx, eventId);
  }
};
