import { idSchema } from "@pickleball/shared";

import type { Feature } from "../../feature.ts";
import { viewAs } from "./application/events.ts";
import { followSessions } from "./application/followSession.ts";
import { eventPersonalData } from "./application/personalData.ts";
import { eventRoutes } from "./http/eventRoutes.ts";

export const eventsFeature: Feature = {
  routes: eventRoutes,
  topics: {
    async event(deps, id, viewerId) {
      if (!viewerId || !idSchema.safeParse(id).success) return false;
      return Boolean(await deps.stores.events.find(viewAs(deps, viewerId), "id", id));
    }
  },
  sessionHooks: {
    changed: followSessions,
    listExpected: (deps, sessionIds) => deps.stores.eventEntries.listHolders(sessionIds)
  },
  personalData: eventPersonalData
};
