import { useWindowDimensions } from "react-native";

import { useFontScale } from "./fontScale";

const TABLET_FROM = 700;
const LARGE_TEXT_FROM = 1.3;

/** How much the screen can hold. Large text takes room as a smaller screen does. */
export function useRoom() {
  const { width, height } = useWindowDimensions();
  const fontScale = useFontScale();
  return {
    isTablet: width >= TABLET_FROM && height >= 500,
    fitsTwoColumns: width / Math.max(1, fontScale) >= TABLET_FROM,
    /** What is usually side by side should stack. */
    isCramped: fontScale >= LARGE_TEXT_FROM && width / fontScale < 340
  };
}
