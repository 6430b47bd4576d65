import { createContext, use } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { MOST_FONT_SCALE, textStyles, usePalette, type Tone } from "@/theme";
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

/** True inside a picture, which should look the same whoever makes it. */
export const FixedTextSize = createContext(false);

export function Text({ variant = "body", tone = "text", center, grow, style, ...rest }: Props) {
  const palette = usePalette();
  const isFixed = use(FixedTextSize) || rest.allowFontScaling === false;
  const most = isFixed ? 1 : (rest.maxFontSizeMultiplier ?? MOST_GROWTH[variant] ?? MOST_FONT_SCALE);
  return (
    <NativeText
      {...rest}
      maxFontSizeMultiplier={most}
      style={scaleText(
        [
          textStyles[variant],
          { color: palette[tone], fontVariant: ["tabular-nums"], flexShrink: 1 },
          center && { textAlign: "center" },
          grow && { flex: 1 },
          style
        ],
        most
      )}
    />
  );
}
