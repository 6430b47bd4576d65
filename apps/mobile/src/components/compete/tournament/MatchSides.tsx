import type { Game } from "@pickleball/shared";

import { Column, Row, Text } from "@/components/ui";

interface Props {
  names: [string, string];
  game?: Game | null;
}

/** Two teams, one a line, with the score once there is one and the winner in bold. */
export function MatchSides({ names, game }: Props) {
  const scores = game?.status === "final" || game?.status === "playing" ? [game.scoreA, game.scoreB] : [];
  const winner = game?.status === "final" ? (game.scoreA > game.scoreB ? 0 : 1) : null;
  return (
    <Column gap={2}>
      {names.map((name, side) => {
        const look = side === winner ? ({ variant: "strong", tone: "accentText" } as const) : {};
        return (
          <Row key={side}>
            <Text grow numberOfLines={1} {...look}>
              {name}
            </Text>
            <Text {...look}>{scores[side]}</Text>
          </Row>
        );
      })}
    </Column>
  );
}
