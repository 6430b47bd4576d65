import { View } from "react-native";

import { corner, usePalette } from "@/theme";

import { ListRow } from "./ListRow";
import { Touchable } from "./Touchable";

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  disabled?: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch, so that it can be hit without looking. */
export function Toggle({ label, detail, value, disabled, onChange }: Props) {
  const palette = usePalette();
  const track = (
    <View
      style={{
        width: 52,
        padding: 3,
        alignItems: value ? "flex-end" : "flex-start",
        borderWidth: 1,
        borderRadius: corner.round,
        borderColor: value ? palette.accent : palette.muted,
        backgroundColor: value ? palette.accent : palette.background
      }}
    >
      <View
        style={{
          width: 24,
          height: 24,
          borderRadius: corner.round,
          backgroundColor: value ? palette.onAccent : palette.muted
        }}
      />
    </View>
  );
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
    >
      <ListRow title={label} detail={detail} trailing={track} />
    </Touchable>
  );
}
