import { StyleSheet } from "react-native";

import { useColorScheme } from "./colorScheme";

const dark = {
  background: "#0f172a",
  card: "#1e293b",
  border: "#3b4a61",
  text: "#e5e7eb",
  muted: "#9ca3af",
  accent: "#adff2f",
  onAccent: "#0f172a",
  accentText: "#adff2f",
  accentWash: "#24352b",
  danger: "#f97373",
  next: "#fbbf24",
  done: "#4ade80",
  scrim: "rgba(2, 6, 23, 0.7)"
};

type Palette = typeof dark;

// Lime, amber and green are too pale for text on white, so text takes a darker shade of each.
const light: Palette = {
  background: "#f8fafc",
  card: "#ffffff",
  border: "#d3dae4",
  text: "#0f172a",
  muted: "#64748b",
  accent: "#84cc16",
  onAccent: "#0f172a",
  accentText: "#4d7c0f",
  accentWash: "#f7fee7",
  danger: "#dc2626",
  next: "#b45309",
  done: "#15803d",
  scrim: "rgba(15, 23, 42, 0.5)"
};

export const usePalette = () => (useColorScheme() === "dark" ? dark : light);

/** A hook for the styles of a part that is drawn many times. A browser gets them as classes, worked out once. */
export function themeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (palette: Palette) => Styles
) {
  const [inDark, inLight] = [StyleSheet.create(build(dark)), StyleSheet.create(build(light))];
  return function useStyles() {
    return usePalette() === dark ? inDark : inLight;
  };
}

export type Tone = "text" | "muted" | "accentText" | "onAccent" | "danger" | "next" | "done" | "background";

export const corner = { small: 6, medium: 10, large: 16, round: 999 };
export const target = { primary: 56, other: 48 };
export const PAGE_PADDING = 16;
export const PAGE_WIDTH = 680;
export const WIDE_PAGE_WIDTH = 1120;
export const TAB_BAR_HEIGHT = 60;
export const MOST_FONT_SCALE = 2;
/** For titles and tabs, which stay in view and so take their room from everything else. */
export const PINNED_FONT_SCALE = 1.3;

export const font = { regular: "Barlow-Medium", bold: "Barlow-Bold" };

export const textStyles = {
  score: { fontFamily: font.bold, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: font.bold, fontSize: 24, lineHeight: 30 },
  heading: { fontFamily: font.bold, fontSize: 18, lineHeight: 24 },
  strong: { fontFamily: font.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: font.regular, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: font.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: font.bold, fontSize: 12, lineHeight: 16, letterSpacing: 1, textTransform: "uppercase" }
} as const;
