import { Pressable, StyleSheet, View, type ViewProps } from "react-native";

import { usePalette } from "@/theme";

interface Props extends Pick<ViewProps, "style" | "children"> {
  /** A sentence that stands for the children, whose names and figures would make no sense read out in a row. */
  label: string;
  /** Takes the rest of its parent. */
  grow?: boolean;
  onPress?: () => void;
}

/** A block of names and figures that is read out, and tapped, as one. */
export function TapArea({ label, grow, onPress, style, children }: Props) {
  const { muted } = usePalette();
  if (!onPress)
    return (
      <View accessible role="group" aria-label={label} style={style}>
        {children}
      </View>
    );
  return (
    <View style={grow && { flex: 1 }}>
      <View aria-hidden style={style}>
        {children}
      </View>
      <Pressable
        role="button"
        aria-label={label}
        onPress={onPress}
        style={({ pressed }) => [StyleSheet.absoluteFill, pressed && { backgroundColor: `${muted}33` }]}
      />
    </View>
  );
}
