import type { Session } from "@pickleball/shared";

/** Each account in the session, and whether it is a host. */
export function listMembers({ hostId, coHostIds, players }: Session) {
  const members = new Map<string, boolean>();
  for (const { profileId } of players) if (profileId) members.set(profileId, false);
  for (const profileId of [hostId, ...coHostIds]) if (profileId) members.set(profileId, true);
  return members;
}

export function hasSameMembers(before: Session, after: Session) {
  const [old, members] = [listMembers(before), listMembers(after)];
  return old.size === members.size && [...members].every(([id, isHost]) => old.get(id) === isHost);
}
