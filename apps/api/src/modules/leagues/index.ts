import { idSchema } from "@pickleball/shared";

import type { Feature } from "../../feature.ts";
import { leaguePersonalData } from "./application/personalData.ts";
import { weekSessionHooks } from "./application/weeks.ts";
import { leagueRoutes } from "./http/leagueRoutes.ts";
import { weekRoutes } from "./http/weekRoutes.ts";

export const leaguesFeature: Feature = {
  routes: [...leagueRoutes, ...weekRoutes],
  topics: {
    league: async (deps, id, viewerId) =>
      viewerId !== null && idSchema.safeParse(id).success && deps.stores.leagues.includes(id, viewerId)
  },
  sessionHooks: weekSessionHooks,
  personalData: leaguePersonalData
};
