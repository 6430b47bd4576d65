import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { Platform } from "react-native";

import { Button } from "./Button";
import { Column, Row } from "./Layout";
import { Note } from "./Note";
import { Text } from "./Text";

export interface DateTimeFieldProps {
  label: string;
  /** An ISO 8601 instant, shown and picked in the device's time zone. A browser gives "" while it is half typed. */
  value: string;
  error?: string | null;
  onChange(value: string): void;
}

export function DateTimeField({ label, value, error, onChange }: DateTimeFieldProps) {
  const date = new Date(value);
  const picker = { value: date, onValueChange: (_: unknown, picked: Date) => onChange(picked.toISOString()) };
  return (
    <Column gap={4}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      {Platform.OS === "android" ? (
        // Android has no one picker for both.
        <Row>
          <Button
            grow
            icon="calendar"
            label={date.toLocaleDateString(undefined, { weekday: "short", month: "short", day: "numeric" })}
            onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "date" })}
          />
          <Button
            grow
            icon="clock"
            label={date.toLocaleTimeString(undefined, { hour: "numeric", minute: "2-digit" })}
            onPress={() => DateTimePickerAndroid.open({ ...picker, mode: "time" })}
          />
        </Row>
      ) : (
        <DateTimePicker
          {...picker}
          mode="datetime"
          accessibilityLabel={label}
          style={{ alignSelf: "flex-start" }}
        />
      )}
      <Note tone="danger" text={error} />
    </Column>
  );
}
