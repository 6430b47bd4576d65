import { leagueTopic, RANKING_EXPLANATIONS, WEEKDAY_NAMES } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";

import { useLeagueQuery, useLeagueStandingsQuery } from "@/api/competeApi";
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

export function LeagueScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const me = useMe();
  const query = useLeagueQuery(id);
  useTopic(leagueTopic(id), query.refetch);
  const [tab, setTab] = useState("Rosters");
  const [isEditing, setEditing] = useState(false);
  const { data } = query;
  const isAdmin = data?.adminIds.includes(me.id) ?? false;

  return (
    <Screen
      title={data?.name ?? "League"}
      subtitle={data && `${data.season} · ${WEEKDAY_NAMES[data.weekday]}s`}
      actions={isAdmin && <IconButton icon="edit-2" label="Edit league" onPress={() => setEditing(true)} />}
      pinned={data && <TabStrip label="League" options={TABS} value={tab} onChange={setTab} />}
    >
      <Loaded query={query}>
        {(league) => (
          <>
            {tab === "Rosters" && <RostersTab league={league} isAdmin={isAdmin} />}
            {tab === "Weekly sessions" && <WeeksTab league={league} isAdmin={isAdmin} />}
            {tab === "Standings" && <StandingsTab leagueId={id} />}
            {isEditing && <EditLeagueSheet league={league} onClose={() => setEditing(false)} />}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
