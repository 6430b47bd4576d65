import type { NewPlayer, Person, RecentPlayer } from "@pickleball/shared";

/** Someone who could be picked. A guest has no profileId. */
export type Candidate = RecentPlayer;

export interface PickedPlayer extends Candidate {
  id: string;
  teamId?: string | null;
}

export const toCandidate = ({
  id,
  displayName,
  skill
}: Pick<Person, "id" | "displayName" | "skill">): Candidate => ({
  profileId: id,
  name: displayName,
  skill
});

export const toNewPlayer = ({ name, ...player }: PickedPlayer): NewPlayer => ({ ...player, guestName: name });

/** An account is known by its id, and a guest only by name. */
export const candidateKey = ({ profileId, name }: Omit<Candidate, "skill">) =>
  profileId ?? name.toLowerCase();

export const describeCandidate = ({ profileId, skill }: Candidate) =>
  [profileId ? "Member" : "Guest", skill && `skill ${skill.toFixed(1)}`].filter(Boolean).join(" · ");

export function describeAdd(
  addedId: string | undefined,
  players: PickedPlayer[],
  present: readonly Pick<Candidate, "name">[]
) {
  const last = players.find((it) => it.id === addedId);
  if (!last) return "Type a guest's name, or search members.";
  const namesakes = [...present, ...players].filter(
    (it) => it.name.toLowerCase() === last.name.toLowerCase()
  );
  return namesakes.length > 1
    ? `${namesakes.length} players are called ${last.name}. An initial would tell them apart.`
    : `${last.name} is in, which makes ${players.length}.`;
}
