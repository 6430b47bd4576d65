import { createContext, use } from "react";
import { StyleSheet, Text as NativeText, type TextProps } from "react-native";

import { MOST_FONT_SCALE, textStyles, themeStyles, type Tone } from "@/theme";
import { scaleText } from "@/theme/fontScale";

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  center?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

/** As on a phone, what is large already grows less. */
const MOST_GROWTH: Partial<Record<keyof typeof textStyles, number>> = {
  score: 1.3,
  title: 1.5,
  heading: 1.75
};

const variants = StyleSheet.create(textStyles);
const styles = StyleSheet.create({
  text: { fontVariant: ["tabular-nums"], flexShrink: 1 },
  center: { textAlign: "center" },
  grow: { flex: 1 }
});
const useTones = themeStyles((palette) =>
  Object.fromEntries(Object.entries(palette).map(([tone, color]) => [tone, { color }]))
);

/** True inside a picture, which should look the same whoever makes it. */
export const FixedTextSize = createContext(false);

export function Text({ variant = "body", tone = "text", center, grow, style, ...rest }: Props) {
  const tones = useTones();
  const isFixed = use(FixedTextSize) || rest.allowFontScaling === false;
  const most = isFixed ? 1 : (rest.maxFontSizeMultiplier ?? MOST_GROWTH[variant] ?? MOST_FONT_SCALE);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={most}
      style={scaleText(
        [variants[variant], styles.text, tones[tone], center && styles.center, grow && styles.grow, style],
        most
      )}
    />
  );
}
