import type { ReactNode, Ref } from "react";
import { TextInput, type TextInputProps } from "react-native";

import { useAnnouncement } from "@/platform/useAnnouncement";
import { corner, font, MOST_FONT_SCALE, target, usePalette } from "@/theme";
import { scaleText } from "@/theme/fontScale";

import { Column, Row } from "./Layout";
import { Text } from "./Text";
import { useEchoedText } from "./useEchoedText";

export interface FieldProps extends TextInputProps {
  label: string;
  /** For a search box or a composer, whose placeholder says it all. A screen reader still says the label. */
  hideLabel?: boolean;
  hint?: string;
  error?: string | null;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function Field({ label, hideLabel, hint, error, trailing, style, ...rest }: FieldProps) {
  const palette = usePalette();
  const text = useEchoedText(rest);
  useAnnouncement(error);
  return (
    <Column gap={4}>
      {!hideLabel && (
        <Text aria-hidden variant="small" tone="muted">
          {label}
        </Text>
      )}
      <Row>
        <TextInput
          aria-label={label}
          placeholderTextColor={palette.muted}
          maxFontSizeMultiplier={MOST_FONT_SCALE}
          textAlignVertical={rest.multiline ? "top" : "center"}
          style={scaleText(
            [
              {
                flex: 1,
                minWidth: 0,
                minHeight: target.other,
                padding: 12,
                borderWidth: 1,
                borderRadius: corner.medium,
                borderColor: error ? palette.danger : palette.border,
                backgroundColor: palette.card,
                color: palette.text,
                fontFamily: font.regular,
                fontSize: 17
              },
              style
            ],
            MOST_FONT_SCALE
          )}
          {...rest}
          {...text}
        />
        {trailing}
      </Row>
      {error || hint ? (
        <Text role={error ? "alert" : undefined} variant="small" tone={error ? "danger" : "muted"}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}
