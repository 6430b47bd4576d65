import { View } from "react-native";

import { AfterFrame } from "./Gradual";
import type { SheetPanelProps } from "./SheetPanel";

/** The page dims at once and the panel follows. It has no drag, which spares the first load two libraries. */
export function SheetPanel({ style, backdrop, header, children }: SheetPanelProps) {
  return (
    <View style={{ flex: 1, justifyContent: "flex-end" }}>
      {backdrop}
      <AfterFrame>
        <View style={style}>
          {header}
          {children}
        </View>
      </AfterFrame>
    </View>
  );
}
