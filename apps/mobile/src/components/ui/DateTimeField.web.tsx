import { useColorScheme } from "react-native";

import { corner, font, target, usePalette } from "@/theme";

import type { DateTimeFieldProps } from "./DateTimeField";
import { Column } from "./Layout";
import { Note } from "./Note";
import { Text } from "./Text";

/** The wall-clock time that the input takes, by the offset in force on that date rather than today's. */
function toLocalText(instant: string) {
  const date = new Date(instant);
  return new Date(date.getTime() - date.getTimezoneOffset() * 60_000).toISOString().slice(0, 16);
}

export function DateTimeField({ label, value, error, onChange }: DateTimeFieldProps) {
  const palette = usePalette();
  return (
    <Column gap={4}>
      <Text aria-hidden variant="small" tone="muted">
        {label}
      </Text>
      <input
        type="datetime-local"
        aria-label={label}
        max="2199-12-31T23:59"
        // Uncontrolled, so that a half-typed date is not wiped.
        defaultValue={value && toLocalText(value)}
        onChange={(event) => onChange(new Date(event.target.value).toJSON() ?? "")}
        style={{
          boxSizing: "border-box",
          minHeight: target.other,
          padding: 12,
          border: `1px solid ${error ? palette.danger : palette.border}`,
          borderRadius: corner.medium,
          background: palette.card,
          color: palette.text,
          colorScheme: useColorScheme() === "dark" ? "dark" : "light",
          fontFamily: font.regular,
          fontSize: "min(1.0625rem, 24px)"
        }}
      />
      <Note tone="danger" text={error} />
    </Column>
  );
}
