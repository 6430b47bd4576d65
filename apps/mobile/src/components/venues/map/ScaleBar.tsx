import { KM_PER_MILE } from "@pickleball/shared";
import { View } from "react-native";

import { Text } from "@/components/ui";
import { usePalette } from "@/theme";

import { DISTANCE_UNIT } from "../distance";
import type { CanvasProps } from "./canvas";
import { kmPerPixel } from "./projection";

const WIDEST = 96;
const LENGTHS = [1000, 500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1, 0.05, 0.02];

/** With no streets to go by, this is what says how far apart the pins are. */
export function ScaleBar({ view, size }: Pick<CanvasProps, "view" | "size">) {
  const borderColor = usePalette().muted;
  const perPixel = kmPerPixel(view, size) / (DISTANCE_UNIT === "mi" ? KM_PER_MILE : 1);
  const length = LENGTHS.find((it) => it / perPixel <= WIDEST) ?? 0.01;
  return (
    <View style={{ position: "absolute", left: 8, bottom: 8, pointerEvents: "none" }}>
      <Text variant="small" selectable={false} allowFontScaling={false}>
        {`${length} ${DISTANCE_UNIT}`}
      </Text>
      <View style={{ width: length / perPixel, height: 5, borderWidth: 1, borderTopWidth: 0, borderColor }} />
    </View>
  );
}
