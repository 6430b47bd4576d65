import { MAX_POINTS, type GameRules, type Side } from "@pickleball/shared";
import { memo, useState } from "react";

import { Card, Chip, Column, IconButton, Row, Text } from "@/components/ui";
import { useSteadyCallback } from "@/hooks/useSteadyCallback";

export type Points = Record<Side, number>;

interface Props {
  rules: GameRules;
  points: Points;
  sideName(side: Side): string;
  onChange(points: Points): void;
}

const KEYS_A_ROW = 6;

/** Whole rows of keys, which run past the target where a game can. */
const countKeys = ({ target, winBy }: GameRules) =>
  winBy === 1 ? target : Math.ceil((target + 3) / KEYS_A_ROW) * KEYS_A_ROW;

interface KeyProps {
  lost: number;
  chosen: boolean;
  winner: Side;
  onPick(winner: Side, lost: number): void;
}

const PointsKey = memo(function PointsKey({ lost, chosen, winner, onPick }: KeyProps) {
  return (
    <Chip
      role="radio"
      label={String(lost)}
      chosen={chosen}
      style={{ width: "15.6%", paddingHorizontal: 0 }}
      onPress={() => onPick(winner, lost)}
    />
  );
});

/** Who won and what the losers got settle a final, so it takes two taps. Plus and minus reach any other. */
export function ScorePad({ rules, points, sideName, onChange }: Props) {
  const [winner, setWinner] = useState<Side | null>(null);
  const loser = winner === "A" ? "B" : "A";

  const settle = useSteadyCallback((won: Side, lost: number) => {
    const high = Math.max(rules.target, lost + rules.winBy);
    setWinner(won);
    onChange(won === "A" ? { A: high, B: lost } : { A: lost, B: high });
  });

  const drawSide = (side: Side, other: Side) => {
    const name = sideName(side);
    const move = (by: number) => () => onChange({ ...points, [side]: points[side] + by });
    const isWinner = winner === side && points[side] > points[other];
    return (
      <Card style={{ flex: 1, padding: 6, gap: 4, alignSelf: "stretch" }} highlighted={isWinner}>
        <Column grow style={{ justifyContent: "center", minHeight: 32, flexBasis: "auto" }}>
          <Text variant="strong" center numberOfLines={3}>
            {name}
          </Text>
        </Column>
        <Row gap={0}>
          <IconButton
            outlined
            icon="minus"
            label={`${name}: less`}
            disabled={points[side] <= 0}
            onPress={move(-1)}
          />
          <Text aria-live="polite" variant="score" center grow maxFontSizeMultiplier={1}>
            {points[side]}
          </Text>
          <IconButton
            outlined
            icon="plus"
            label={`${name}: more`}
            disabled={points[side] >= MAX_POINTS}
            onPress={move(1)}
          />
        </Row>
        <Chip
          role="radio"
          aria-label={`${name} won`}
          icon="award"
          label="Won"
          chosen={isWinner}
          onPress={() =>
            settle(side, points[other] < rules.target ? points[other] : Math.min(points.A, points.B))
          }
        />
      </Card>
    );
  };

  return (
    <>
      {!winner && (
        <Text variant="small" tone="muted">
          Tap who won, then the other side's points.
        </Text>
      )}
      <Row role="radiogroup" aria-label="Who won?">
        {drawSide("A", "B")}
        {drawSide("B", "A")}
      </Row>
      {winner && (
        <Column gap={4}>
          <Text variant="small" tone="muted" numberOfLines={1}>
            Points for {sideName(loser)}
          </Text>
          <Row wrap gap={4} role="radiogroup" aria-label={`Points for ${sideName(loser)}`}>
            {Array.from({ length: countKeys(rules) }, (_, lost) => (
              <PointsKey
                key={lost}
                lost={lost}
                chosen={points[loser] === lost}
                winner={winner}
                onPick={settle}
              />
            ))}
          </Row>
        </Column>
      )}
    </>
  );
}
