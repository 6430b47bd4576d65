import type { Feature } from "../../feature.ts";
import { watchDueSessions } from "./application/autoAdvance.ts";
import { sessionPersonalData } from "./application/personalData.ts";
import { sessionTopics } from "./application/topics.ts";
import { gameRoutes } from "./http/gameRoutes.ts";
import { sessionRoutes } from "./http/sessionRoutes.ts";
import { spectatorRoutes } from "./http/spectatorRoutes.ts";

export const sessionsFeature: Feature = {
  routes: [...sessionRoutes, ...gameRoutes, ...spectatorRoutes],
  topics: sessionTopics,
  personalData: sessionPersonalData,
  start: watchDueSessions
};
