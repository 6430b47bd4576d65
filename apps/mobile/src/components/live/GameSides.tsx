import type { Game } from "@pickleball/shared";

import { Column, Divider, Row, Text } from "@/components/ui";

import { useLive } from "./LiveContext";

/** Both sides with their scores. Each name keeps to a line of its own, so a team never wraps into another. */
export function GameSides({ game, compact }: { game: Game; compact?: boolean }) {
  const { nameOf } = useLive();
  const hasScore = game.status === "final" || game.status === "playing";

  const drawSide = (teamId: string | null, ids: string[], own: number, other: number) => {
    const isFinal = game.status === "final";
    const tone = game.status === "void" || (isFinal && own < other) ? "muted" : "text";
    const names = ids.map(nameOf);
    const lines = teamId ? [nameOf(teamId)] : compact ? [names.join(" & ")] : names;
    return (
      <Row gap={12}>
        <Column gap={0} grow>
          {lines.map((line, index) => (
            <Text key={index} variant={compact ? "strong" : "heading"} tone={tone} numberOfLines={2}>
              {line}
            </Text>
          ))}
          {teamId && names.join() !== nameOf(teamId) && (
            <Text variant="small" tone="muted">
              {names.join(" & ")}
            </Text>
          )}
        </Column>
        <Text
          variant={compact ? "title" : "score"}
          tone={!hasScore ? "muted" : isFinal && own > other ? "accentText" : tone}
          style={{ flexShrink: 0 }}
        >
          {game.status === "void" ? "–" : own}
        </Text>
      </Row>
    );
  };

  return (
    <Column gap={compact ? 2 : 6}>
      {drawSide(game.teamA, game.sideA, game.scoreA, game.scoreB)}
      {!compact && <Divider />}
      {drawSide(game.teamB, game.sideB, game.scoreB, game.scoreA)}
    </Column>
  );
}
