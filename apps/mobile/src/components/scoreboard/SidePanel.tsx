import { useState } from "react";

import { Card, Text } from "@/components/ui";

interface Props {
  names: string;
  points: number;
  /** Who serves and from where, when this side has the serve. */
  serve: string | null;
  onWin?: () => void;
}

/** Half of the scoreboard. The number is as large as the panel allows. */
export function SidePanel({ names, points, serve, onWin }: Props) {
  const [size, setSize] = useState(96);
  return (
    <Card
      highlighted={serve !== null}
      aria-label={onWin && `${names} won the rally`}
      onPress={onWin}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize(Math.max(40, Math.min((layout.height - 80) / 1.1, layout.width * 0.6)))
      }
      style={{ flex: 1, gap: 0, padding: 8, justifyContent: "center", overflow: "hidden" }}
    >
      <Text variant="title" center numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {names}
      </Text>
      <Text
        variant="score"
        center
        allowFontScaling={false}
        style={{ fontSize: size, lineHeight: size * 1.1 }}
      >
        {points}
      </Text>
      <Text
        variant="heading"
        tone="accentText"
        center
        numberOfLines={1}
        ellipsizeMode="middle"
        maxFontSizeMultiplier={1.2}
      >
        {serve ?? " "}
      </Text>
    </Card>
  );
}
