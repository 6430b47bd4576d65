import type { Feature } from "../../feature.ts";
import { chatPersonalData } from "./application/personalData.ts";
import { conversationRoutes, sendAction } from "./http/conversationRoutes.ts";
import { groupRoutes } from "./http/groupRoutes.ts";
import { safetyRoutes } from "./http/safetyRoutes.ts";

export const chatFeature: Feature = {
  routes: [...conversationRoutes, ...groupRoutes, ...safetyRoutes],
  socketActions: [sendAction],
  personalData: chatPersonalData
};
