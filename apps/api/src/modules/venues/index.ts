import type { Feature } from "../../feature.ts";
import { loadShippedVenues } from "./application/importVenues.ts";
import { venuePersonalData } from "./application/membership.ts";
import { openCatalog } from "./application/search.ts";
import { searchRoutes } from "./http/searchRoutes.ts";
import { venueRoutes } from "./http/venueRoutes.ts";

export const venuesFeature: Feature = {
  routes: [...searchRoutes, ...venueRoutes],
  personalData: venuePersonalData,
  async start(deps) {
    await loadShippedVenues(deps);
    // Indexed now, so that neither the first search nor a game being scored meanwhile has to wait for it.
    if (deps.settings.VENUE_CATALOG === "shipped") await openCatalog(deps);
  }
};
