import { View } from "react-native";

import { Icon, Text } from "@/components/ui";
import { usePalette } from "@/theme";

import { pinDiameter } from "./placeLabels";

export const PIN_SIZE = 44;

export function Pin({ count, chosen }: { count: number; chosen: boolean }) {
  const palette = usePalette();
  const size = pinDiameter(count) + (chosen ? 4 : 0);
  return (
    <View style={{ width: PIN_SIZE, height: PIN_SIZE, alignItems: "center", justifyContent: "center" }}>
      <View
        style={{
          width: size,
          height: size,
          borderRadius: size,
          borderWidth: 2,
          borderColor: palette.onAccent,
          backgroundColor: chosen ? palette.next : palette.accent,
          alignItems: "center",
          justifyContent: "center"
        }}
      >
        {count > 1 && (
          <Text
            variant="label"
            tone="onAccent"
            allowFontScaling={false}
            selectable={false}
            style={{ letterSpacing: 0 }}
          >
            {count}
          </Text>
        )}
      </View>
    </View>
  );
}

export const ORIGIN_SIZE = 22;

export const OriginDot = () => <Icon name="crosshair" size={ORIGIN_SIZE} />;
