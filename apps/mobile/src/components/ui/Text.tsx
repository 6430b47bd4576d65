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

export function Text({ variant = "body", tone = "text", center, grow, style, ...rest }: Props) {
  const palette = usePalette();
  const most = rest.allowFontScaling === false ? 1 : (rest.maxFontSizeMultiplier ?? MOST_FONT_SCALE);
  return (
    <NativeText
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
      {...rest}
    />
  );
}
