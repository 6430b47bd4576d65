import { explainRanking, rankSession } from "@pickleball/shared";
import { useMemo } from "react";

import { StandingsTable } from "@/components/standings/StandingsTable";

import { useLive } from "./LiveContext";

export function SessionStandings() {
  const { session, me } = useLive();
  const rows = useMemo(() => rankSession(session), [session]);
  return (
    <StandingsTable
      rows={rows}
      explanation={explainRanking(session.format, session.teamSchedule)}
      ownId={session.format === "team_rally" ? me?.teamId : me?.id}
    />
  );
}
