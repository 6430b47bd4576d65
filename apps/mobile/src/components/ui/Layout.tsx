import { View, type ViewProps } from "react-native";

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
