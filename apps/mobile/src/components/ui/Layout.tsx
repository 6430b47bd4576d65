import { Children, type ReactNode } from "react";
import { View, type ViewProps } from "react-native";

import { useRoom } from "@/theme/useRoom";

interface Props extends ViewProps {
  gap?: number;
  /** Takes the rest of its parent. */
  grow?: boolean;
}

export function Column({ gap = 12, grow, style, ...rest }: Props) {
  return <View style={[{ gap }, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ gap = 8, wrap, style, ...rest }: Props & { wrap?: boolean }) {
  const flexWrap = wrap ? "wrap" : "nowrap";
  return (
    <Column gap={gap} style={[{ flexDirection: "row", alignItems: "center", flexWrap }, style]} {...rest} />
  );
}

/** Its children in two columns on a `wide` Screen that has the room, and in one otherwise. */
export function Columns({ gap = 16, children }: { gap?: number; children: ReactNode }) {
  const { fitsTwoColumns } = useRoom();
  return (
    <View style={{ flexDirection: "row", flexWrap: "wrap", rowGap: gap, marginHorizontal: -gap / 2 }}>
      {Children.map(
        children,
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
