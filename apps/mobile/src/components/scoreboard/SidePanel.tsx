import { useState } from "react";
import { View } from "react-native";

import { Card, Row, TapArea, Text } from "@/components/ui";

interface Props {
  names: string[];
  points: number;
  /** Which of the names serves and from where, when this side has the serve. */
  serve: { server: number; from: string } | null;
  onWin?: () => void;
}

const FITTED = { center: true, numberOfLines: 1, maxFontSizeMultiplier: 1.2 };

/** Half of the scoreboard. The number is as large as the panel allows. */
export function SidePanel({ names, points, serve, onWin }: Props) {
  const [size, setSize] = useState(96);
  const label = [
    onWin ? `${names.join(" & ")} won the rally` : names.join(" & "),
    `Score ${points}`,
    serve && `${names[serve.server]} serves from the ${serve.from}`
  ];
  return (
    <Card highlighted={serve !== null} style={{ flex: 1, padding: 0, overflow: "hidden" }}>
      <TapArea grow label={label.filter(Boolean).join(". ")} onPress={onWin} style={{ flex: 1, padding: 12 }}>
        <Row wrap gap={0} style={{ justifyContent: "center", columnGap: 6 }}>
          {names.map((name, index) => (
            <Text key={index} variant="title" style={{ maxWidth: "100%" }} {...FITTED}>
              {index > 0 ? `& ${name}` : name}
            </Text>
          ))}
        </Row>
        <View
          onLayout={({ nativeEvent: { layout } }) =>
            setSize(Math.max(40, Math.min(layout.height, layout.width * 0.7)))
          }
          style={{ flex: 1, justifyContent: "center" }}
        >
          <Text
            variant="score"
            center
            allowFontScaling={false}
            style={{ fontSize: size, lineHeight: size * 1.1, flexShrink: 0 }}
          >
            {points}
          </Text>
        </View>
        <Row gap={4} style={{ justifyContent: "center" }}>
          <Text variant="heading" tone="accentText" {...FITTED}>
            {serve ? names[serve.server] : "\u00a0"}
          </Text>
          {serve && (
            <Text variant="heading" tone="accentText" style={{ flexShrink: 0 }} {...FITTED}>
              serves from the {serve.from}
            </Text>
          )}
        </Row>
      </TapArea>
    </Card>
  );
}
