import * as z from "zod";

import { idSchema, pageOf, pageQuery, typedText } from "../common/index.ts";
import { coarsenPoint, geoPointSchema, type GeoPoint } from "./geo.ts";
import { venueSchema } from "./venue.ts";

const DECIMAL = /^\s*[-+]?(\d+\.?\d*|\.\d+)(e[-+]?\d+)?\s*$/i;

function numberList(rule: string, least: number, most: number) {
  const isList = (parts: string[]) =>
    parts.length >= least && parts.length <= most && parts.every((part) => DECIMAL.test(part));
  return z
    .string(rule)
    .max(120, rule)
    .refine((text) => isList(text.split(",")), rule)
    .transform((text) => text.split(",").map(Number));
}

const RADIUS_RULE = "The distance must be a number of kilometres, 0 or more";

/** `lat,lng` or `lat,lng,km`. */
export const nearSchema = numberList("Write near as lat,lng or lat,lng,km", 2, 3)
  .transform(([lat = NaN, lng = NaN, km]): GeoPoint & { km?: number } => ({ lat, lng, km }))
  .pipe(geoPointSchema.extend({ km: z.number(RADIUS_RULE).min(0, RADIUS_RULE).optional() }));

/** The one way that the app writes `near`, so that no exact position leaves the phone. */
export function toNearParam(point: GeoPoint, km?: number): string {
  const { lat, lng } = coarsenPoint(point);
  return km === undefined ? `${lat},${lng}` : `${lat},${lng},${km}`;
}

export const nearQuerySchema = z.object({ near: nearSchema.optional() });

export const VENUE_QUERY_LENGTH = 120;

export const venueFilterSchema = nearQuerySchema.extend({
  q: typedText("The search", 0, VENUE_QUERY_LENGTH).optional(),
  indoor: z.stringbool().optional(),
  lit: z.stringbool().optional(),
  minCourts: z.coerce.number().int().min(0).optional()
});
export type VenueFilter = z.infer<typeof venueFilterSchema>;

export const venueQuerySchema = venueFilterSchema.extend({
  cursor: idSchema.optional(),
  limit: pageQuery.shape.limit
});
export type VenueQuery = z.infer<typeof venueQuerySchema>;

export const placeSchema = geoPointSchema.extend({
  kind: z.enum(["town", "zip", "state"]),
  /** Searching for the label finds this place again. */
  label: z.string()
});
export type Place = z.infer<typeof placeSchema>;

export const placeQuerySchema = venueFilterSchema.pick({ q: true, near: true });

export const venuePageSchema = pageOf(venueSchema).extend({
  total: z.int(),
  /** The place that the text was taken to mean, and others that it could have meant. */
  place: placeSchema.nullable(),
  otherPlaces: z.array(placeSchema),
  /** Words that no venue at the place has. The items are then all the venues there. */
  unmatched: z.string().nullable()
});
export type VenuePage = z.infer<typeof venuePageSchema>;

/** A map's centre, and the degrees that it spans from edge to edge. */
export const mapViewSchema = geoPointSchema.extend({
  latSpan: z.number().positive().max(180),
  lngSpan: z.number().positive().max(360)
});
export type MapView = z.infer<typeof mapViewSchema>;

export const venueMapQuerySchema = venueFilterSchema.extend({
  view: numberList("Write view as lat,lng,latSpan,lngSpan", 4, 4)
    .transform(([lat = NaN, lng = NaN, latSpan = NaN, lngSpan = NaN]) => ({ lat, lng, latSpan, lngSpan }))
    .pipe(mapViewSchema)
});
export type VenueMapQuery = z.infer<typeof venueMapQuerySchema>;

/** One venue, or a cluster with the view that opens it up. */
export const venueMarkerSchema = mapViewSchema.extend({ count: z.int(), venue: venueSchema });
export type VenueMarker = z.infer<typeof venueMarkerSchema>;

export const venueMapSchema = z.object({ markers: z.array(venueMarkerSchema), towns: z.array(placeSchema) });
export type VenueMap = z.infer<typeof venueMapSchema>;

/** Each ring is a flat list: lng, lat, lng, lat… The far Aleutians run on past -180. */
export const stateOutlineSchema = z.object({ code: z.string(), rings: z.array(z.array(z.number())) });
export type StateOutline = z.infer<typeof stateOutlineSchema>;
