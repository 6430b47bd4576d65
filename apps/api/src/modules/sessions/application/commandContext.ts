import type { CommandContext } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";

/** Names come from the accounts as they are now, so that a queued command can't bring a deleted one back. */
export async function openContext(
  deps: Deps,
  actorId: string,
  profileIds: string[]
): Promise<CommandContext> {
  const people = profileIds.length > 0 ? await deps.stores.profiles.findPeople([...new Set(profileIds)]) : [];
  const byId = new Map(people.map((person) => [person.id, person]));
  return { actorId, now: deps.now().toISOString(), findPerson: (profileId) => byId.get(profileId) };
}
