import { View } from "react-native";
import QRCode from "react-native-qrcode-svg";

import { corner } from "@/theme";

/** Black on white in either theme, as scanners expect. */
export function QrCode({ value, label }: { value: string; label: string }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ alignSelf: "center", borderRadius: corner.medium, overflow: "hidden" }}
    >
      <QRCode value={value} size={220} quietZone={24} />
    </View>
  );
}
