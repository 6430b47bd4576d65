import { useWindowDimensions, type StyleProp, type TextStyle } from "react-native";

/** How much larger than usual the person has asked text to be. */
export const useFontScale = () => useWindowDimensions().fontScale;

/** A phone enlarges text by itself. */
export const scaleText = (style: StyleProp<TextStyle>, _most: number) => style;
