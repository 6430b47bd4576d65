import { randomBytes } from "node:crypto";
import { Refusal, spectatorTopic, toSpectatorView, type SpectatorMessage } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { readHostedSession } from "./access.ts";

export async function readLink(deps: Deps, id: string, viewerId: string) {
  await readHostedSession(deps, id, viewerId);
  return { token: await deps.stores.sessions.findToken(id) };
}

/** Sharing again gives the same link until it is revoked. */
export function setSharing(deps: Deps, id: string, viewerId: string, isShared: boolean) {
  return deps.transaction(async (tx) => {
    await tx.stores.sessions.lock(id);
    const { token: old } = await readLink(tx, id, viewerId);
    const token = isShared ? (old ?? randomBytes(18).toString("base64url")) : null;
    await tx.stores.sessions.setToken(id, token);
    if (old && !token) {
      tx.publish<SpectatorMessage>(spectatorTopic(old), { type: "spectator", token: old, view: null });
      tx.recheck(spectatorTopic(old));
    }
    return { token };
  });
}

export async function spectate(deps: Deps, token: string) {
  const id = await deps.stores.sessions.findIdByToken(token);
  const session = id && (await deps.stores.sessions.find(id));
  if (!session)
    throw new Refusal("not_found", "This link is not shared any more. Ask the host for a new one");
  return toSpectatorView(session);
}
