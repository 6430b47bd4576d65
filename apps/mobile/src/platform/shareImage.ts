import { shareAsync } from "expo-sharing";
import type { View } from "react-native";
import { captureRef } from "react-native-view-shot";

/** Opens the system share sheet with a picture of the view. */
export async function shareImage(view: View, title: string) {
  // iOS's default way of drawing gives a blank picture of a view that is very tall or off the screen.
  const path = await captureRef(view, { format: "png", result: "tmpfile", useRenderInContext: true });
  const url = path.startsWith("file:") ? path : `file://${path}`;
  await shareAsync(url, { mimeType: "image/png", UTI: "public.png", dialogTitle: title });
}
