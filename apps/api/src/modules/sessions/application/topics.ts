import { idSchema, spectatorParams } from "@pickleball/shared";

import type { Feature } from "../../../feature.ts";
import { findVisibleSession } from "./access.ts";

export const sessionTopics: Feature["topics"] = {
  session: async (deps, id, viewerId) =>
    Boolean(viewerId && (await findVisibleSession(deps, idSchema.safeParse(id).data, viewerId))),
  watch: async (deps, token) =>
    spectatorParams.safeParse({ token }).success && Boolean(await deps.stores.sessions.findIdByToken(token))
};
