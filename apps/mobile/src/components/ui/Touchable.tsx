import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { target } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

const styles = StyleSheet.create({
  room: { minHeight: target.other, minWidth: target.other },
  disabled: { opacity: 0.45 },
  pressed: { opacity: 0.65 }
});

/** The base of all that can be tapped: a role, room for a thumb, and a sign that it was pressed. */
export function Touchable({ style, role = "button", ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.room,
        rest.disabled ? styles.disabled : pressed && styles.pressed,
        style
      ]}
      {...rest}
    />
  );
}
