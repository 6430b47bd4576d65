import { View, type ViewProps } from "react-native";

import { corner, themeStyles } from "@/theme";

import { Touchable } from "./Touchable";

interface Props extends ViewProps {
  /** A lime border: the chosen option, or what is live now. */
  highlighted?: boolean;
  onPress?: () => void;
}

const useStyles = themeStyles((palette) => ({
  card: {
    gap: 8,
    padding: 16,
    borderRadius: corner.large,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card
  },
  highlighted: { borderColor: palette.accentText, backgroundColor: palette.accentWash }
}));

export function Card({ highlighted, onPress, style, ...rest }: Props) {
  const styles = useStyles();
  const look = [styles.card, highlighted && styles.highlighted];
  return onPress ? (
    <Touchable onPress={onPress} style={[look, style]} {...rest} />
  ) : (
    <View style={[look, style]} {...rest} />
  );
}
