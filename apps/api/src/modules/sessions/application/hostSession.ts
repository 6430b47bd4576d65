import { createSession, isSessionHost, Refusal, type NewSession, type Session } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { holdActor } from "./holdActor.ts";
import { announceListChange } from "./saveSession.ts";

/** Stores a draft. Asked again by its host, it gives the session as it is now. */
export function hostSession(deps: Deps, hostId: string, input: NewSession, coHostIds: string[] = []) {
  return deps.transaction(async (tx): Promise<Session> => {
    const profileIds = (input.players ?? []).flatMap((player) => player.profileId ?? []);
    const context = { ...(await holdActor(tx, hostId, profileIds)), now: tx.now().toISOString() };
    const draft = { ...createSession(input, context), coHostIds, version: 1 };
    if (await tx.stores.sessions.insertDraft(draft)) {
      announceListChange(tx, draft);
      return draft;
    }
    const existing = await tx.stores.sessions.find(draft.id);
    if (existing && isSessionHost(existing, hostId)) return existing;
    throw new Refusal("conflict", "Another session has that id", "id_taken");
  });
}
