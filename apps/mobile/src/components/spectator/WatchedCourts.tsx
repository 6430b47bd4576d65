import type { SpectatorView } from "@pickleball/shared";

import { GameLines } from "@/components/results/GameLines";
import { Badge, Card, Empty, Note, Row, Text } from "@/components/ui";

const GAME_STATES = { scheduled: "On court", playing: "Playing", final: "Final", void: "Not counted" };

export function WatchedCourts({ view: { games, bench, status } }: { view: SpectatorView }) {
  if (status === "draft") {
    return <Empty icon="clock" title="Play has not started" hint="The courts appear here when it does." />;
  }
  return (
    <>
      <Row wrap gap={12} style={{ alignItems: "stretch" }}>
        {games.map((game) => (
          <Card
            key={game.court}
            style={{ flexGrow: 1, flexShrink: 1, flexBasis: games.length > 4 ? 240 : 300 }}
          >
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
