import { Refusal, SERVER_ACTOR, type CommandContext } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";

export type Actor = Omit<CommandContext, "now">;

/**
 * Reads the accounts as they are now, so that a queued command can't bring a deleted name back, and keeps
 * them until the commit. Call it before locking a session: deletion takes its locks in that order too.
 */
export async function holdActor(tx: Deps, actorId: string, namedIds: string[]): Promise<Actor> {
  const isPerson = actorId !== SERVER_ACTOR;
  const people = await tx.stores.sessions.holdPeople([
    ...new Set(isPerson ? [actorId, ...namedIds] : namedIds)
  ]);
  const byId = new Map(people.map((person) => [person.id, person]));
  if (isPerson && !byId.has(actorId)) throw new Refusal("signed_out", "This account was deleted");
  return { actorId, findPerson: (profileId) => byId.get(profileId) };
}
