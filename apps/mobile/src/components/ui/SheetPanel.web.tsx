import { View } from "react-native";

import type { SheetPanelProps } from "./SheetPanel";

/** No drag in a browser, which spares the first load two animation libraries. */
export function SheetPanel({ style, backdrop, header, children }: SheetPanelProps) {
  return (
    <View style={{ flex: 1, justifyContent: "flex-end" }}>
      {backdrop}
      <View style={style}>
        {header}
        {children}
      </View>
    </View>
  );
}
