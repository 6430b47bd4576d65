import { PAGE_PADDING, PINNED_FONT_SCALE, usePalette } from "@/theme";

import type { ChoicesProps } from "./Choices";
import { Row } from "./Layout";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** The views of one screen. It goes in the Screen's `pinned`. */
export function TabStrip<Value>({ label, options, value, onChange }: ChoicesProps<Value>) {
  const palette = usePalette();
  return (
    <Row
      wrap
      gap={0}
      role="tablist"
      aria-label={label}
      style={{ marginHorizontal: PAGE_PADDING, borderBottomWidth: 1, borderColor: palette.border }}
    >
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={chosen}
            onPress={() => onChange(option.value)}
            style={{
              flexGrow: 1,
              justifyContent: "center",
              paddingHorizontal: 4,
              borderBottomWidth: 3,
              borderColor: chosen ? palette.accent : "transparent"
            }}
          >
            <Text
              variant="strong"
              tone={chosen ? "text" : "muted"}
              center
              maxFontSizeMultiplier={PINNED_FONT_SCALE}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}
