import type { View } from "react-native";

/** Downloads a picture of the view. */
export async function shareImage(view: View, title: string) {
  // Loaded on demand, since it is large. The service worker keeps a copy.
  const { captureRef } = await import("react-native-view-shot");
  // A canvas has no tabular figures, so text that was laid out with them would be drawn with gaps.
  for (const part of (view as unknown as HTMLElement).querySelectorAll("div"))
    part.style.fontVariant = "normal";
  const link = document.createElement("a");
  link.href = await captureRef(view, { format: "png", result: "data-uri" });
  link.download = `${title}.png`;
  link.click();
}
