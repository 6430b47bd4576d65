import type { Session } from "@pickleball/shared";

/** Each account in the session, and whether it is a host. */
export function listMembers({ hostId, coHostIds, players }: Session) {
  const members = new Map<string, boolean>();
  for (const { profileId } of players) if (profileId) members.set(profileId, false);
  for (const profileId of [hostId, ...coHostIds]) if (profileId) members.set(profileId, true);
  return members;
}

export function compareMembers(before: Session | null, after: Session) {
  const [old, members] = [before ? listMembers(before) : new Map<string, boolean>(), listMembers(after)];
  return {
    changed: [...members]
      .filter(([profileId, isHost]) => old.get(profileId) !== isHost)
      .map(([profileId, isHost]) => ({ profileId, isHost })),
    removedIds: [...old.keys()].filter((profileId) => !members.has(profileId))
  };
}
