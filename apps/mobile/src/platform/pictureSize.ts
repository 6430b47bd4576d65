/** 64 MB as a bitmap. Safari draws nothing on a larger canvas, and a phone may run out of memory. */
const MOST_PIXELS = 16_000_000;

/** The most pixels per point that a picture of this size may have. */
export const findHighestDensity = (width: number, height: number) =>
  Math.sqrt(MOST_PIXELS / (width * height));
