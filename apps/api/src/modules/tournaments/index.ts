import type { Feature } from "../../feature.ts";
import { tournamentRoutes } from "./http/tournamentRoutes.ts";

export const tournamentsFeature: Feature = {
  routes: tournamentRoutes,
  personalData: {
    gather: async (deps, profileId) => ({ tournaments: await deps.stores.tournaments.listFor(profileId) }),
    // A tournament's people are all in its session, which hands over its hosting and forgets them.
    erase: async () => {}
  }
};
