import type { Game } from "@pickleball/shared";

import { Column, Divider, Row, Text } from "@/components/ui";

interface NamedSide {
  team: string | null;
  names: string[];
  score: number;
}

interface Props {
  sides: [NamedSide, NamedSide];
  status: Game["status"];
  /** Large gives each name a line of its own, to be read from across a court. */
  size: "small" | "large";
}

export function nameSides(game: Game, nameOf: (id: string) => string): Props["sides"] {
  return [
    { team: game.teamA && nameOf(game.teamA), names: game.sideA.map(nameOf), score: game.scoreA },
    { team: game.teamB && nameOf(game.teamB), names: game.sideB.map(nameOf), score: game.scoreB }
  ];
}

/** Both sides of a game with their scores. */
export function GameLines({ sides, status, size }: Props) {
  const isLarge = size === "large";

  function drawSide({ team, names, score }: NamedSide, other: NamedSide) {
    const hasWon = status === "final" && score > other.score;
    const tone = status === "void" || (status === "final" && !hasWon) ? "muted" : "text";
    const players = names.join(" & ");
    const lines = team ? [team] : isLarge ? names : [players];
    return (
      <Row gap={12}>
        <Column gap={isLarge ? 2 : 0} grow>
          {lines.map((line, index) => (
            <Text key={index} variant={isLarge ? "heading" : hasWon ? "strong" : "body"} tone={tone}>
              {line}
            </Text>
          ))}
          {team && team !== players && (
            <Text variant="small" tone="muted">
              {players}
            </Text>
          )}
        </Column>
        <Text
          variant={isLarge ? "score" : "heading"}
          tone={hasWon ? "accentText" : status === "playing" ? "text" : "muted"}
          style={{ flexShrink: 0 }}
        >
          {status === "void" ? "–" : score}
        </Text>
      </Row>
    );
  }

  return (
    <Column gap={isLarge ? 6 : 2}>
      {drawSide(sides[0], sides[1])}
      {isLarge && <Divider />}
      {drawSide(sides[1], sides[0])}
    </Column>
  );
}
