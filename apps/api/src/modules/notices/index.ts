import type { Feature } from "../../feature.ts";
import { noticeRoutes } from "./http/noticeRoutes.ts";

export const noticesFeature: Feature = {
  routes: noticeRoutes,
  personalData: {
    gather: async (deps, profileId) => ({ notices: await deps.stores.notices.list(profileId) }),
    // The rows go with the profile.
    erase: async () => {}
  }
};
