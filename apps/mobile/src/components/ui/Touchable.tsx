import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { target } from "@/theme";

export interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of all that can be tapped: a role, room for a thumb, and a sign that it was pressed. */
export function Touchable({ style, role = "button", ...rest }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        {
          minHeight: target.other,
          minWidth: target.other,
          opacity: rest.disabled ? 0.45 : pressed ? 0.65 : 1
        },
        style
      ]}
      {...rest}
    />
  );
}
