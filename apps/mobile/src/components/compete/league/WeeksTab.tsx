import { MAX_LEAGUE_WEEKS, type League, type LeagueWeek } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { useChangeLeagueMutation } from "@/api/competeApi";
import { Button, IconButton, ListRow, Note, Row, RowGroup } from "@/components/ui";
import { useTask } from "@/hooks/useTask";

import { StatusBadge } from "../StatusBadge";
import { showDayAndClock } from "../times";
import { WeekSheet } from "./WeekSheet";

const openWeek = (week?: LeagueWeek) => week?.sessionId && router.push(`/session/${week.sessionId}`);

export function WeeksTab({ league, isAdmin }: { league: League; isAdmin: boolean }) {
  const { id: leagueId, weeks } = league;
  const [edited, setEdited] = useState<LeagueWeek | null>(null);
  const [changeLeague] = useChangeLeagueMutation();
  const task = useTask(async (type: "startWeek" | "addWeek", week: number) => {
    const changed = await changeLeague({ leagueId, type, week }).unwrap();
    openWeek(changed.weeks[week - 1]);
  });
  const live = weeks.find((week) => week.status === "live");
  const [next] = weeks
    .filter((week) => week.status === "scheduled")
    .sort((a, b) => a.startsAt.localeCompare(b.startsAt));

  return (
    <>
      {live && <Button kind="primary" label={`Open week ${live.week}`} onPress={() => openWeek(live)} />}
      {isAdmin && next && (
        <Button
          kind={live ? "secondary" : "primary"}
          icon="play"
          label={`Start week ${next.week}`}
          busy={task.busy}
          onPress={() => task.run("startWeek", next.week)}
        />
      )}
      <Note tone="danger" text={task.error} />
      <RowGroup>
        {weeks.map((week) => (
          <ListRow
            key={week.week}
            title={`Week ${week.week}`}
            detail={showDayAndClock(week.startsAt)}
            onPress={week.sessionId ? () => openWeek(week) : undefined}
            trailing={
              <Row gap={0}>
                {week.status !== "scheduled" && <StatusBadge status={week.status} />}
                {isAdmin && week.status !== "finished" && (
                  <IconButton
                    icon="edit-2"
                    label={`Change week ${week.week}`}
                    onPress={() => setEdited(week)}
                  />
                )}
              </Row>
            }
          />
        ))}
      </RowGroup>
      {isAdmin && weeks.length < MAX_LEAGUE_WEEKS && (
        <Button icon="plus" label="Add a week" onPress={() => task.run("addWeek", weeks.length + 1)} />
      )}
      {edited && <WeekSheet week={edited} onClose={() => setEdited(null)} />}
    </>
  );
}
