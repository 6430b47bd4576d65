import { formatLabel, TOURNAMENT_KINDS, type Session } from "@pickleball/shared";
import { router } from "expo-router";
import { memo, useDeferredValue, useState } from "react";

import { describeRound, titleOf } from "@/components/home/sessionWords";
import { playAgainPath } from "@/components/setup/playAgainPath";
import { describeMinutes } from "@/components/setup/setupWords";
import { Button, Columns, IconButton, Note, Screen, TabStrip } from "@/components/ui";
import { useRoom } from "@/theme/useRoom";

import { CourtsTab } from "./CourtsTab";
import { DraftRoster } from "./DraftRoster";
import { GamesTab } from "./GamesTab";
import { HostAlerts } from "./HostAlerts";
import { HostMenu } from "./HostMenu";
import { LiveContext, useLive } from "./LiveContext";
import { findMainAction, MainAction } from "./MainAction";
import { PlayersTab } from "./PlayersTab";
import { SessionStandings } from "./SessionStandings";
import { useSessionClock } from "./useSessionClock";

const VIEWS = { Courts: CourtsTab, Standings: SessionStandings, Games: GamesTab, Players: PlayersTab };
type Tab = keyof typeof VIEWS;

const TABS: Record<Session["status"], Tab[]> = {
  draft: [],
  live: ["Courts", "Standings", "Games", "Players"],
  finished: ["Standings", "Games", "Players"],
  cancelled: []
};

function describeProgress({ status, rounds, roundLimit }: Session) {
  if (status === "live") return describeRound(rounds.length, roundLimit);
  return { draft: "Not started", finished: "Finished", cancelled: "Cancelled" }[status];
}

/** It follows the session a moment behind the title and the main action, so that a tap needn't wait for it. */
const SessionBody = memo(function SessionBody({ tab }: { tab?: Tab }) {
  const { session, isHost } = useLive();
  const { fitsTwoColumns } = useRoom();
  const Body = tab && VIEWS[tab];
  return (
    <>
      {session.status === "draft" && <DraftRoster />}
      {session.status === "cancelled" && <Note text="This session was cancelled. Its games count nowhere." />}
      {Body && isHost && <HostAlerts />}
      {Body && (
        <Columns>
          <Body />
          {(fitsTwoColumns || (tab === "Courts" && session.format === "single_court")) && (
            <SessionStandings />
          )}
        </Columns>
      )}
      {isHost && session.endedAt && (
        <Button icon="rotate-cw" label="Play again" onPress={() => router.push(playAgainPath(session))} />
      )}
    </>
  );
});

export function SessionTabs() {
  const live = useLive();
  const deferred = useDeferredValue(live);
  const { session, isHost, open } = live;
  const { now, minutesLeft } = useSessionClock(session);
  const [wanted, setWanted] = useState<Tab>("Courts");
  // A tablet keeps the standings beside every view.
  const { fitsTwoColumns } = useRoom();
  const tabs = TABS[session.status].filter((it) => it !== "Standings" || !fitsTwoColumns);
  const tab = tabs.includes(wanted) ? wanted : tabs[0];
  const action = findMainAction(live, now);
  const subtitle = [
    session.theme &&
      (session.teamSchedule === "four_teams"
        ? formatLabel(session.format)
        : TOURNAMENT_KINDS[session.teamSchedule]),
    describeProgress(session),
    minutesLeft !== null && (minutesLeft > 0 ? `${describeMinutes(minutesLeft)} left` : "Time is up")
  ];

  return (
    <Screen
      wide={tab !== undefined}
      view={tab === "Courts" ? `round ${session.rounds.length}` : tab}
      title={titleOf(session)}
      subtitle={subtitle.filter(Boolean).join(" · ")}
      actions={
        isHost &&
        session.status !== "cancelled" && (
          <IconButton icon="more-vertical" label="Session menu" onPress={() => open(<HostMenu />)} />
        )
      }
      pinned={
        tab && (
          <TabStrip
            label="Session"
            options={tabs.map((value) => ({ value, label: value }))}
            value={tab}
            onChange={setWanted}
          />
        )
      }
      footer={action && <MainAction {...action} />}
    >
      <LiveContext value={deferred}>
        <SessionBody tab={tab} />
      </LiveContext>
    </Screen>
  );
}
