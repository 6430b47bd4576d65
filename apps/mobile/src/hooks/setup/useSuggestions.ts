import { peopleQuerySchema } from "@pickleball/shared";

import { usePeopleQuery } from "@/api/accountApi";
import { candidateKey, toCandidate, type Candidate } from "@/components/players/pickedPlayer";
import { useMe } from "@/hooks/useMe";
import { useSettled } from "@/hooks/useSettled";

import { useRecentPlayers } from "./useRecentPlayers";

/** Who is not picked yet: me, recent players that match the typed name, and members that the server finds by it. */
export function useSuggestions(typed: string, present: readonly Omit<Candidate, "skill">[]) {
  const me = toCandidate(useMe());
  const wanted = typed.trim().toLowerCase();
  const search = useSettled(wanted);
  const isSearching = wanted !== "" && peopleQuerySchema.safeParse({ q: search }).success;
  const { currentData } = usePeopleQuery(search, { skip: !isSearching });

  const keys = new Set(present.map(candidateKey));
  const isFree = (candidate: Candidate) => !keys.has(candidateKey(candidate));
  const recent = useRecentPlayers().filter(
    (it) => isFree(it) && it.profileId !== me.profileId && it.name.toLowerCase().includes(wanted)
  );
  const found = isSearching ? (currentData?.items ?? []).map(toCandidate) : [];
  return {
    me: isFree(me) ? me : null,
    recent,
    members: found.filter((it) => isFree(it) && !recent.some((other) => other.profileId === it.profileId))
  };
}
