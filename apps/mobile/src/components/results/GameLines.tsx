import { Column, Row, Text } from "@/components/ui";

export interface NamedSide {
  team: string | null;
  names: string[];
  score: number;
}

interface Props {
  sides: [NamedSide, NamedSide];
  status: "scheduled" | "playing" | "final" | "void";
  size: "small" | "large";
}

/** A game by names alone, a side to a line. */
export function GameLines({ sides, status, size }: Props) {
  const hasScore = status === "final" || status === "playing";
  const best = Math.max(...sides.map((side) => side.score));
  return (
    <Column gap={size === "large" ? 8 : 2} style={{ flexGrow: 1, flexShrink: 1 }}>
      {sides.map(({ team, names, score }, index) => {
        const hasWon = status === "final" && score === best;
        const tone = hasWon || status === "playing" || status === "scheduled" ? "text" : "muted";
        const players = names.join(" & ");
        return (
          <Row key={index} gap={12}>
            <Column gap={0} grow>
              <Text variant={size === "large" ? "heading" : hasWon ? "strong" : "body"} tone={tone}>
                {team ?? players}
              </Text>
              {team !== null && (
                <Text variant="small" tone="muted">
                  {players}
                </Text>
              )}
            </Column>
            <Text
              variant={size === "large" ? "score" : "heading"}
              tone={hasWon ? "accentText" : tone}
              style={{ flexShrink: 0 }}
            >
              {hasScore ? score : "–"}
            </Text>
          </Row>
        );
      })}
    </Column>
  );
}
