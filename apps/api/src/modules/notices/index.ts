import type { Feature } from "../../feature.ts";
import { noticeRoutes } from "./http/noticeRoutes.ts";

export const noticesFeature: Feature = {
  routes: noticeRoutes,
  personalData: {
    gather: async (deps, profileId) => ({ notices: await deps.stores.notices.list(profileId) }),
    erase: (tx, profileId) => tx.stores.notices.remove(profileId)
  }
};
