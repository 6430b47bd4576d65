import type { Game } from "@pickleball/shared";

import { Column, Row, Text } from "@/components/ui";

interface Props {
  names: [string, string];
  game?: Game | null;
  /** For a bracket, whose lines meet only if every match is as high as the next. */
  oneLineEach?: boolean;
}

/** Two teams, one a line, with the score once there is one and the winner in bold. */
export function MatchSides({ names, game, oneLineEach }: Props) {
  const scores = game?.status === "final" || game?.status === "playing" ? [game.scoreA, game.scoreB] : [];
  const winner = game?.status === "final" ? (game.scoreA > game.scoreB ? 0 : 1) : null;
  return (
    <Column gap={2}>
      {names.map((name, side) => {
        const look = side === winner ? ({ variant: "strong", tone: "accentText" } as const) : {};
        return (
          <Row key={side}>
            <Text grow numberOfLines={oneLineEach ? 1 : undefined} {...look}>
              {name}
            </Text>
            <Text {...look}>{scores[side]}</Text>
          </Row>
        );
      })}
    </Column>
  );
}
