import { canScoreGame, isGameOver, type Game } from "@pickleball/shared";

import { Badge, Card, Column, IconButton, Row, TapArea, Text } from "@/components/ui";
import { target } from "@/theme";

import { GameSides } from "./GameSides";
import { useLive } from "./LiveContext";
import { ScoreboardButton } from "./ScoreboardButton";
import { ScoreSheet } from "./ScoreSheet";
import { GameSheet } from "./sheets/GameSheet";
import { useLiveGame } from "./useLiveGame";
import { describeEntry, describeScore } from "./wording";

const BADGES = {
  scheduled: null,
  playing: { label: "Playing", tone: "next" },
  final: { label: "Final", tone: "done" },
  void: { label: "Void", tone: "muted" }
} as const;

/** One game. `compact` is for the history, where it also says who entered the score. */
export function CourtCard({ game, compact }: { game: Game; compact?: boolean }) {
  const live = useLive();
  const { session, profileId, waitingGameIds, open } = live;
  const { sideName, isOpen } = useLiveGame(game);
  const canScore = canScoreGame(session, game, profileId);
  const badge = BADGES[game.status];
  const sides = <GameSides game={game} compact={compact} />;
  const verb = isGameOver(game) ? "Correct" : "Score";

  return (
    <Card
      role="group"
      aria-label={`Court ${game.court}`}
      style={{ gap: 4, paddingTop: 0, paddingBottom: 12 }}
    >
      <Row>
        <Row wrap grow gap={6} style={{ paddingVertical: 8 }}>
          <Text variant="label" tone="muted">
            Court {game.court}
          </Text>
          {session.format === "king_court" && (game.position === 1 || game.position !== game.court) && (
            <Badge icon="award" label={game.position === 1 ? "Top" : `Rung ${game.position}`} />
          )}
          {badge && <Badge tone={badge.tone} label={game.ending === "forfeit" ? "Forfeit" : badge.label} />}
          {waitingGameIds.has(game.id) && <Badge icon="clock" tone="next" label="Waiting to sync" />}
        </Row>
        <IconButton
          icon="more-horizontal"
          label={`Court ${game.court} options`}
          style={{ marginRight: -12 }}
          onPress={() => open(<GameSheet game={game} />)}
        />
      </Row>
      {canScore ? (
        <TapArea
          style={{ minHeight: target.other }}
          label={`${verb} ${sideName("A")} against ${sideName("B")}, ${describeScore(game)}`}
          onPress={() => open(<ScoreSheet game={game} />)}
        >
          {sides}
        </TapArea>
      ) : (
        sides
      )}
      {compact && game.status === "final" && (
        <Text variant="small" tone="muted">
          Entered {describeEntry(live, game)}
        </Text>
      )}
      {!compact && canScore && isOpen && session.courts === 1 && (
        <Column style={{ marginTop: 8 }}>
          <ScoreboardButton game={game} />
        </Column>
      )}
    </Card>
  );
}
