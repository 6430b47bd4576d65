import type { Feature } from "../../feature.ts";
import { accountPersonalData } from "./application/personalData.ts";
import { keepPurgingExpired } from "./application/tokens.ts";
import { passkeyRoutes } from "./http/passkeyRoutes.ts";
import { personalDataRoutes } from "./http/personalDataRoutes.ts";
import { photoRoutes } from "./http/photoRoutes.ts";
import { profileRoutes } from "./http/profileRoutes.ts";
import { signInRoutes } from "./http/signInRoutes.ts";

export const accountsFeature: Feature = {
  routes: [...signInRoutes, ...passkeyRoutes, ...profileRoutes, ...photoRoutes, ...personalDataRoutes],
  personalData: accountPersonalData,
  start: keepPurgingExpired
};
