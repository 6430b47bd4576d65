import { View, type ViewProps } from "react-native";

import { corner, usePalette } from "@/theme";

import { Touchable } from "./Touchable";

interface Props extends ViewProps {
  /** A lime border: the chosen option, or what is live now. */
  highlighted?: boolean;
  onPress?: () => void;
}

export function Card({ highlighted, onPress, style, ...rest }: Props) {
  const palette = usePalette();
  const look = {
    gap: 8,
    padding: 16,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: highlighted ? palette.accentText : palette.border,
    backgroundColor: highlighted ? palette.accentWash : palette.card
  };
  return onPress ? (
    <Touchable onPress={onPress} style={[look, style]} {...rest} />
  ) : (
    <View style={[look, style]} {...rest} />
  );
}
