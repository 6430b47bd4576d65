import { KM_PER_DEGREE, wrapLongitude, type GeoPoint, type MapView } from "@pickleball/shared";

export interface MapSize {
  width: number;
  height: number;
}

export interface Pixel {
  x: number;
  y: number;
}

export const COUNTRY_VIEW: MapView = { lat: 38.5, lng: -96, latSpan: 26, lngSpan: 62 };

const RADIANS = Math.PI / 180;
const clamp = (value: number, least: number, most: number) => Math.min(most, Math.max(least, value));

/** Mercator's northing, in degrees of longitude. */
export const toNorthing = (lat: number) => Math.asinh(Math.tan(lat * RADIANS)) / RADIANS;
const toLatitude = (northing: number) => Math.atan(Math.sinh(northing * RADIANS)) / RADIANS;

const LEAST_START_SPAN = 0.05;
const MARGIN = 1.35;

/** The view that holds all these points, with a margin. */
export function viewOfPoints(points: GeoPoint[]): MapView | undefined {
  const [first] = points;
  if (!first) return undefined;
  const measure = (values: number[]) => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return [(least + most) / 2, Math.max(LEAST_START_SPAN, (most - least) * MARGIN)] as const;
  };
  const [lat, latSpan] = measure(points.map((point) => point.lat));
  const [east, lngSpan] = measure(points.map((point) => wrapLongitude(point.lng - first.lng)));
  return { lat, lng: first.lng + east, latSpan, lngSpan };
}

/** The view that holds `wanted` on a map of this shape. */
export function fitView(wanted: MapView, { width, height }: MapSize): MapView {
  const lat = clamp(wanted.lat, -75, 75);
  const latPerLng = (Math.cos(lat * RADIANS) * height) / width;
  const lngSpan = clamp(Math.max(wanted.lngSpan, wanted.latSpan / latPerLng), 0.002, 140);
  return { lat, lng: wrapLongitude(wanted.lng), lngSpan, latSpan: Math.min(180, lngSpan * latPerLng) };
}

export function toPixel(view: MapView, { width, height }: MapSize, point: GeoPoint) {
  const scale = width / view.lngSpan;
  return {
    x: width / 2 + wrapLongitude(point.lng - view.lng) * scale,
    y: height / 2 - (toNorthing(point.lat) - toNorthing(view.lat)) * scale
  };
}

/** Moves what is under the pixel `from` to the pixel `to`, and magnifies it by `factor`. */
export function grabView(view: MapView, size: MapSize, from: Pixel, to: Pixel, factor: number): MapView {
  const { width, height } = size;
  const { lngSpan } = fitView({ ...view, latSpan: 0, lngSpan: view.lngSpan / factor }, size);
  const [before, after] = [view.lngSpan / width, lngSpan / width];
  const lng = view.lng + (from.x - width / 2) * before - (to.x - width / 2) * after;
  const northing = toNorthing(view.lat) - (from.y - height / 2) * before + (to.y - height / 2) * after;
  return fitView({ lat: toLatitude(northing), lng, latSpan: 0, lngSpan }, size);
}

export function zoomView(view: MapView, factor: number): MapView {
  return { ...view, latSpan: view.latSpan / factor, lngSpan: view.lngSpan / factor };
}

export const kmPerPixel = ({ lat, lngSpan }: MapView, { width }: MapSize) =>
  (lngSpan * Math.cos(lat * RADIANS) * KM_PER_DEGREE) / width;

/** The circle that takes in the whole view. */
export function radiusOfView({ lat, latSpan, lngSpan }: MapView): number {
  return Math.ceil((Math.hypot(latSpan, lngSpan * Math.cos(lat * RADIANS)) / 2) * KM_PER_DEGREE) + 1;
}
