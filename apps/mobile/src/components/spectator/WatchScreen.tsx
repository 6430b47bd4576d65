import { formatLabel, type SpectatorView } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { describeRound, titleOf } from "@/components/home/sessionWords";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { Empty, IconButton, Loaded, Row, Screen } from "@/components/ui";
import { useSpectatorView } from "@/hooks/setup/useSpectatorView";
import { useScreenAwake } from "@/platform/useScreenAwake";
import { PAGE_PADDING } from "@/theme";

import { SelfScrolling } from "./SelfScrolling";
import { WatchedCourts } from "./WatchedCourts";

const WALL_FROM = 900;
/** A larger screen shows the same, larger, because it is read from further away. */
const WALL = { width: 1200, height: 675 };
const SESSION_STATES = { draft: "Not started yet", finished: "Finished", cancelled: "Cancelled" };

function describeState({ status, roundNumber, roundLimit, theme, format }: SpectatorView) {
  const state =
    status === "live" ? `Live · ${describeRound(roundNumber, roundLimit)}` : SESSION_STATES[status];
  return theme ? `${formatLabel(format)} · ${state}` : state;
}

const hasCourts = ({ status }: SpectatorView) => status === "live" || status === "draft";
const standingsOf = (view: SpectatorView) => (
  <StandingsTable rows={view.standings} explanation={view.standingsRule} />
);

/** For a clubhouse screen: the standings beside the courts, and each scrolls by itself. */
function Wall({ view }: { view: SpectatorView }) {
  useScreenAwake();
  const { width, height } = useWindowDimensions();
  const [isScrolling, setScrolling] = useState(true);
  const scale = Math.max(1, Math.min(width / WALL.width, height / WALL.height));
  return (
    <View
      style={{
        width: width / scale,
        height: height / scale,
        transform: [{ scale }],
        transformOrigin: "top left"
      }}
    >
      <Screen
        place="root"
        title={titleOf(view)}
        subtitle={describeState(view)}
        scrolls={false}
        maxWidth={hasCourts(view) ? width : undefined}
        actions={
          <IconButton
            icon={isScrolling ? "pause" : "play"}
            tone="muted"
            label={isScrolling ? "Stop scrolling" : "Scroll by itself"}
            onPress={() => setScrolling(!isScrolling)}
          />
        }
      >
        <Row grow gap={24} style={{ alignItems: "stretch", paddingHorizontal: PAGE_PADDING }}>
          {hasCourts(view) && (
            <SelfScrolling key={view.roundNumber} isOn={isScrolling} style={{ flex: 2 }}>
              <WatchedCourts view={view} />
            </SelfScrolling>
          )}
          <SelfScrolling isOn={isScrolling} style={{ flex: 1, minWidth: 360 }}>
            {standingsOf(view)}
          </SelfScrolling>
        </Row>
      </Screen>
    </View>
  );
}

/** For anyone with the link. */
export function WatchScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useSpectatorView(token);
  const { width, height } = useWindowDimensions();
  const view = query.data;
  if (view && width >= WALL_FROM && height >= 500) return <Wall view={view} />;
  return (
    <Screen place="root" title={view ? titleOf(view) : "Live scores"} subtitle={view && describeState(view)}>
      {query.isGone ? (
        <Empty icon="eye-off" title="This link is not shared" hint="Ask the host for a new one." />
      ) : (
        <Loaded query={query}>
          {(view) => (
            <>
              {hasCourts(view) && <WatchedCourts view={view} />}
              {standingsOf(view)}
            </>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
