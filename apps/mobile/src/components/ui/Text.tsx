import { Text as NativeText, type TextProps } from "react-native";

import { textStyles, usePalette, type Tone } from "@/theme";

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: Tone;
  center?: boolean;
  /** Takes the rest of its row. */
  grow?: boolean;
}

export function Text({ variant = "body", tone = "text", center, grow, style, ...rest }: Props) {
  const palette = usePalette();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        textStyles[variant],
        { color: palette[tone], fontVariant: ["tabular-nums"], flexShrink: 1 },
        center && { textAlign: "center" },
        grow && { flex: 1 },
        style
      ]}
      {...rest}
    />
  );
}
