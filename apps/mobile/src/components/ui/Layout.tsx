import { Children, type ReactNode } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";

import { useRoom } from "@/theme/useRoom";

import { useGradual } from "./Gradual";

// In a browser these become classes. Inline styles are worked out again at every render.
const styles = StyleSheet.create({
  grow: { flex: 1 },
  row: { flexDirection: "row", alignItems: "center" },
  wrap: { flexWrap: "wrap" }
});

interface Props extends ViewProps {
  gap?: number;
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...rest }: Props) {
  return <View style={[{ gap }, grow && styles.grow, style]} {...rest} />;
}

export function Row({ gap = 8, wrap, grow, style, ...rest }: Props & { wrap?: boolean }) {
  return <View style={[styles.row, { gap }, wrap && styles.wrap, grow && styles.grow, style]} {...rest} />;
}

/** Its children in two columns on a `wide` Screen that has the room, and in one otherwise. */
export function Columns({ gap = 16, children }: { gap?: number; children: ReactNode }) {
  const { fitsTwoColumns } = useRoom();
  const shown = useGradual(children, fitsTwoColumns ? 8 : 3);
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", rowGap: gap, marginHorizontal: -gap / 2 }}>
      {Children.map(
        shown,
        (child) =>
          child && (
            <View style={{ gap, width: fitsTwoColumns ? "50%" : "100%", paddingHorizontal: gap / 2 }}>
              {child}
            </View>
          )
      )}
    </View>
  );
}
