import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Downloads a picture of the view. */
export async function shareImage(view: View, title: string) {
  const link = document.createElement("a");
  link.href = await captureRef(view, { format: "png", result: "data-uri" });
  link.download = `${title}.png`;
  link.click();
}
