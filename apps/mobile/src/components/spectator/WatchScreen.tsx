import { formatLabel, type SpectatorView } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useWindowDimensions } from "react-native";

import { describeRound, titleOf } from "@/components/home/sessionWords";
import { GameLines } from "@/components/results/GameLines";
import { StandingsTable } from "@/components/standings/StandingsTable";
import { Badge, Card, Column, Empty, Loaded, Note, Row, Screen, Text } from "@/components/ui";
import { useSpectatorView } from "@/hooks/setup/useSpectatorView";

const WIDE_FROM = 900;
const GAME_STATES = { scheduled: "On court", playing: "Playing", final: "Final", void: "Not counted" };
const SESSION_STATES = { draft: "Not started yet", finished: "Finished", cancelled: "Cancelled" };

function describeState({ status, roundNumber, roundLimit, theme, format }: SpectatorView) {
  const state =
    status === "live" ? `Live · ${describeRound(roundNumber, roundLimit)}` : SESSION_STATES[status];
  return theme ? `${formatLabel(format)} · ${state}` : state;
}

function Courts({ view: { games, bench, status } }: { view: SpectatorView }) {
  if (status === "draft") {
    return <Empty icon="clock" title="Play has not started" hint="The courts appear here when it does." />;
  }
  return (
    <>
      <Row wrap gap={12} style={{ alignItems: "stretch" }}>
        {games.map((game) => (
          <Card key={game.court} style={{ flexGrow: 1, flexShrink: 1, flexBasis: 280 }}>
            <Row>
              <Text variant="label" tone="muted" grow>{`Court ${game.court}`}</Text>
              <Badge label={GAME_STATES[game.status]} tone={game.status === "final" ? "done" : "muted"} />
            </Row>
            <GameLines
              size="large"
              status={game.status}
              sides={[
                { team: game.teamA, names: game.sideA, score: game.scoreA },
                { team: game.teamB, names: game.sideB, score: game.scoreB }
              ]}
            />
          </Card>
        ))}
      </Row>
      <Note text={bench.length > 0 ? `Sitting out: ${bench.join(", ")}` : null} />
    </>
  );
}

/** For anyone with the link. On a clubhouse screen the standings sit beside the courts. */
export function WatchScreen() {
  const { token } = useLocalSearchParams<{ token: string }>();
  const query = useSpectatorView(token);
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const view = query.data;
  const hasCourts = view?.status === "live" || view?.status === "draft";
  const isSplit = isWide && hasCourts;
  return (
    <Screen
      place="root"
      title={view ? titleOf(view) : "Live scores"}
      subtitle={view && describeState(view)}
      maxWidth={isSplit ? 1600 : undefined}
    >
      {query.isGone ? (
        <Empty icon="eye-off" title="This link is not shared" hint="Ask the host for a new one." />
      ) : (
        <Loaded query={query}>
          {(view) => (
            <Column gap={16} style={isSplit && { flexDirection: "row", gap: 24 }}>
              {hasCourts && (
                <Column grow={isSplit}>
                  <Courts view={view} />
                </Column>
              )}
              <Column style={isSplit && { width: 420 }}>
                <StandingsTable rows={view.standings} explanation={view.standingsRule} />
              </Column>
            </Column>
          )}
        </Loaded>
      )}
    </Screen>
  );
}
