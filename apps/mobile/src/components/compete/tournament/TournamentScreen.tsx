import {
  explainRanking,
  isKnockout,
  rankSession,
  scheduleTournament,
  TOURNAMENT_KINDS,
  type Session,
  type Tournament
} from "@pickleball/shared";
import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useTournamentQuery } from "@/api/competeApi";
import { NO_CONNECTION } from "@/api/failure";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { Button, Failed, IconButton, Loading, Note, Screen, TabStrip } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";

import { showDayAndClock } from "../times";
import { Bracket } from "./Bracket";
import { ScheduleList } from "./ScheduleList";
import { useMyTournaments } from "./useMyTournaments";

interface Props {
  tournament: Tournament;
  session: Session;
  isHost: boolean;
  ownTeamId?: string | null;
}

function TournamentView({ tournament, session, isHost, ownTeamId }: Props) {
  const { name, kind, startsAt } = tournament;
  const { id, status, teams, courts, rounds } = session;
  const tabs = [...(isKnockout(session) ? ["Bracket"] : []), "Schedule", "Standings"];
  const [tab, setTab] = useState(tabs[0] ?? "");
  const { attempt } = useSessionCommands(id);
  const rows = rankSession(session);
  const leaders = rows.filter((row) => row.rank === 1).map((row) => row.name);
  const isWon =
    status === "finished" &&
    (isKnockout(session) ? leaders.length === 1 : rows.some((row) => row.played > 0));

  async function openCourts() {
    if (status !== "draft" || (await attempt({ type: "start" }))) router.push(`/session/${id}`);
  }
  const action = {
    draft: isHost && "Start play",
    live: "Live scores",
    finished: "All games",
    cancelled: null
  }[status];

  return (
    <Screen
      title={name}
      subtitle={`${TOURNAMENT_KINDS[kind]} · ${showDayAndClock(startsAt)}`}
      wide={isKnockout(session)}
      actions={
        isHost &&
        status === "draft" && (
          <IconButton icon="edit-2" label="Change or cancel" onPress={() => router.push(`/session/${id}`)} />
        )
      }
      view={tab}
      pinned={
        <TabStrip
          label="Tournament"
          options={tabs.map((label) => ({ value: label, label }))}
          value={tab}
          onChange={setTab}
        />
      }
      footer={action && <Button kind="primary" label={action} onPress={openCourts} />}
    >
      {isWon && (
        <Note
          tone="done"
          text={`${leaders.length > 1 ? "Joint winners" : "Winner"}: ${leaders.join(", ")}`}
        />
      )}
      {status === "cancelled" && <Note tone="danger" text="This tournament was cancelled." />}
      {tab === "Bracket" && <Bracket session={session} ownTeamId={ownTeamId} />}
      {tab === "Schedule" && (
        <ScheduleList
          schedule={scheduleTournament({ ...tournament, teams, courts }, rounds)}
          teams={teams}
          rounds={rounds}
          ownTeamId={ownTeamId}
        />
      )}
      {tab === "Standings" && (
        <StandingsTable rows={rows} explanation={explainRanking(session.format, session.teamSchedule)} />
      )}
    </Screen>
  );
}

export function TournamentScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useTournamentQuery(id);
  const kept = useMyTournaments().data?.find((it) => it.id === id);
  const tournament = data ?? kept;
  const { session, status, isHost, me, reload } = useSession(id);
  if (tournament && session)
    return (
      <TournamentView tournament={tournament} session={session} isHost={isHost} ownTeamId={me?.teamId} />
    );
  const failure = error ?? (status === "offline" && NO_CONNECTION);
  return (
    <Screen title="Tournament">
      {failure ? <Failed error={failure} onRetry={() => Promise.all([refetch(), reload()])} /> : <Loading />}
    </Screen>
  );
}
