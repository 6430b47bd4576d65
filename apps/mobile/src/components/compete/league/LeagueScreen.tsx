import { leagueTopic, RANKING_EXPLANATIONS, WEEKDAY_NAMES, type League } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useLeagueQuery, useLeagueStandingsQuery } from "@/api/competeApi";
import { WhileMember } from "@/components/shell/WhileMember";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { Empty, IconButton, Loaded, Screen, TabStrip } from "@/components/ui";
import { useMe } from "@/hooks/useMe";
import { useTopic } from "@/realtime/useTopic";

import { EditLeagueSheet } from "./EditLeagueSheet";
import { RostersTab } from "./RostersTab";
import { WeeksTab } from "./WeeksTab";

const TABS = ["Rosters", "Weekly sessions", "Standings"].map((label) => ({ value: label, label }));

function StandingsTab({ leagueId }: { leagueId: string }) {
  const query = useLeagueStandingsQuery(leagueId);
  return (
    <Loaded query={query}>
      {({ items }) =>
        items.length === 0 ? (
          <Empty icon="bar-chart-2" title="No standings yet" hint="Add teams under Rosters." />
        ) : (
          <StandingsTable rows={items} explanation={`All weeks added up. ${RANKING_EXPLANATIONS.teams}`} />
        )
      }
    </Loaded>
  );
}

function LeagueDetail({ league }: { league: League }) {
  const isAdmin = league.adminIds.includes(useMe().id);
  // Rosters come first until the season starts, and the weeks from then on.
  const [tab, setTab] = useState(league.weeks.some((week) => week.sessionId) ? "Weekly sessions" : "Rosters");
  const [isEditing, setEditing] = useState(false);
  return (
    <Screen
      title={league.name}
      subtitle={`${league.season} · ${WEEKDAY_NAMES[league.weekday]}s`}
      actions={isAdmin && <IconButton icon="edit-2" label="Edit league" onPress={() => setEditing(true)} />}
      view={tab}
      pinned={<TabStrip label="League" options={TABS} value={tab} onChange={setTab} />}
    >
      {tab === "Rosters" && <RostersTab league={league} isAdmin={isAdmin} />}
      {tab === "Weekly sessions" && <WeeksTab league={league} isAdmin={isAdmin} />}
      {tab === "Standings" && <StandingsTab leagueId={league.id} />}
      {isEditing && <EditLeagueSheet league={league} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function LeagueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useLeagueQuery(id);
  useTopic(leagueTopic(id), query.refetch);
  return (
    <WhileMember title="League" query={query}>
      {(league) => <LeagueDetail league={league} />}
    </WhileMember>
  );
}
