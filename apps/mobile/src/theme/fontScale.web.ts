import { StyleSheet, type StyleProp, type TextStyle } from "react-native";

const USUAL_PX = 16;
const fontScale = parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_PX;

export const useFontScale = () => fontScale;

/** Follows the browser's font size the way a phone follows its own: text grows, and nothing else does. */
export function scaleText(style: StyleProp<TextStyle>, most: number): StyleProp<TextStyle> {
  const by = Math.min(fontScale, most);
  if (by === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * by, lineHeight: lineHeight && lineHeight * by }];
}
