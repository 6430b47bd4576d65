import { useMemo } from "react";

import { useRecentPlayersQuery } from "@/api/setupApi";
import { candidateKey, type Candidate } from "@/components/players/pickedPlayer";
import { useAppSelector } from "@/store/hooks";
import { listLocalSessions } from "@/sync/projection";

/** People from the sessions that I hosted, latest first. The phone's own sessions supply them with no signal. */
export function useRecentPlayers(): Candidate[] {
  const sync = useAppSelector((state) => state.sync);
  const { data } = useRecentPlayersQuery();
  return useMemo(() => {
    const local = listLocalSessions(sync)
      .filter((session) => session.hostId === sync.profileId)
      .sort((a, b) => b.createdAt.localeCompare(a.createdAt))
      .flatMap((session) => session.players.filter((player) => !player.former));
    const recent = new Map<string, Candidate>();
    for (const { profileId, name, skill } of [...local, ...(data?.items ?? [])]) {
      const key = candidateKey({ profileId, name });
      if (!recent.has(key)) recent.set(key, { profileId, name, skill });
    }
    return [...recent.values()];
  }, [sync, data]);
}
