import { View } from "react-native";

import { Row, TapArea, Text } from "@/components/ui";
import { Gradual } from "@/components/ui/Gradual";
import { corner, target, usePalette } from "@/theme";
import { useFontScale } from "@/theme/fontScale";

export interface Figure<Item> {
  heading: string;
  /** What a screen reader says for the heading. */
  label: string;
  width: number;
  strong?: boolean;
  read(item: Item): string | number;
}

interface Props<Item> {
  label: string;
  items: readonly Item[];
  figures: readonly Figure<Item>[];
  isRanked?: boolean;
  ownId?: string | null;
  onPress?(item: Item): void;
}

/** Names beside narrow columns of figures. The name gives way, so no figure is ever off a small screen. */
export function FigureTable<Item extends { id: string; name: string; rank?: number }>(props: Props<Item>) {
  const { label, items, figures, isRanked, ownId, onPress } = props;
  const palette = usePalette();
  const gap = useFontScale() > 1 ? 8 : 4;
  const line = { flexDirection: "row", alignItems: "center", gap, paddingHorizontal: 12 } as const;
  const fitted = { maxFontSizeMultiplier: 1.2, numberOfLines: 1 };

  const describe = (item: Item) =>
    [
      isRanked ? `${item.rank}. ${item.name}` : item.name,
      ...figures.map((figure) => `${figure.label} ${figure.read(item)}`)
    ].join(", ");

  return (
    <View
      role="group"
      aria-label={label}
      style={{
        overflow: "hidden",
        borderWidth: 1,
        borderColor: palette.border,
        borderRadius: corner.large,
        backgroundColor: palette.card
      }}
    >
      <Row aria-hidden style={[line, { justifyContent: "flex-end", paddingVertical: 8 }]}>
        {figures.map(({ heading, width }) => (
          <Text key={heading} variant="small" tone="muted" style={{ width, textAlign: "right" }} {...fitted}>
            {heading}
          </Text>
        ))}
      </Row>
      <Gradual>
        {items.map((item) => (
          <TapArea
            key={item.id}
            label={describe(item)}
            onPress={onPress && (() => onPress(item))}
            style={[
              line,
              { minHeight: target.other, paddingVertical: 4, borderTopWidth: 1, borderColor: palette.border },
              item.id === ownId && { backgroundColor: palette.accentWash }
            ]}
          >
            {isRanked && (
              <Text variant="strong" tone="muted" style={{ minWidth: 24, flexShrink: 0 }} {...fitted}>
                {item.rank}
              </Text>
            )}
            <Text variant="strong" grow maxFontSizeMultiplier={1.4} style={{ minWidth: 0 }}>
              {item.name}
            </Text>
            {figures.map(({ heading, width, strong, read }) => (
              <Text
                key={heading}
                variant={strong ? "strong" : "body"}
                style={{ minWidth: width, flexShrink: 0, textAlign: "right" }}
                {...fitted}
              >
                {read(item)}
              </Text>
            ))}
          </TapArea>
        ))}
      </Gradual>
    </View>
  );
}
