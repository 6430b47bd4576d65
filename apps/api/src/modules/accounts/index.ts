import type { Feature } from "../../feature.ts";
import { profileRoutes } from "./http/profileRoutes.ts";
import { signInRoutes } from "./http/signInRoutes.ts";

export const accountsFeature: Feature = { routes: [...signInRoutes, ...profileRoutes] };
