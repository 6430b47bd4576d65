import type { View } from "react-native";

import { downloadFile } from "./downloadFile";
import { findHighestDensity } from "./pictureSize";

const SHARPEST = 3;

async function photograph(element: HTMLElement) {
  // Loaded on demand, since it is large. The service worker keeps a copy.
  const { default: html2canvas } = await import("html2canvas");
  // A canvas has no tabular figures, so text that was laid out with them would be drawn with gaps.
  for (const part of element.querySelectorAll("div")) part.style.fontVariant = "normal";
  const scale = Math.min(SHARPEST, findHighestDensity(element.offsetWidth, element.offsetHeight));
  const canvas = await html2canvas(element, { scale, logging: false });
  const image = await new Promise<Blob | null>((resolve) => canvas.toBlob(resolve));
  if (!image) throw new Error("This browser could not make the picture.");
  return image;
}

/** Opens the system share sheet with a picture of the view, or downloads it in a browser that has none. */
export async function shareImage(view: View, title: string) {
  const file = new File([await photograph(view as unknown as HTMLElement)], `${title}.png`, {
    type: "image/png"
  });
  if (!navigator.canShare?.({ files: [file] })) return downloadFile(file);
  // Closing the sheet aborts. Anything else is a refusal, as when the picture took too long after the tap.
  await navigator
    .share({ files: [file], title })
    .catch((error: Error) => error.name !== "AbortError" && downloadFile(file));
}
