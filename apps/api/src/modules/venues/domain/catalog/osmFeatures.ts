import { Refusal, type GeoPoint } from "@pickleball/shared";
import * as z from "zod";

import { positionKey, toSiteKey } from "./site.ts";

/** A mapped thing, whichever format it came in. Its position is NaN when the export has none. */
export interface OsmFeature extends GeoPoint {
  key: string;
  tags: Record<string, string | undefined>;
}

const tagsSchema = z.record(z.string(), z.unknown());
const nodeSchema = z.object({ lat: z.number(), lon: z.number() });
const pathSchema = z.array(nodeSchema.nullable()).optional();

const overpassSchema = z.object({
  elements: z.array(
    nodeSchema.partial().extend({
      type: z.string(),
      id: z.number(),
      tags: tagsSchema.optional(),
      center: nodeSchema.optional(),
      bounds: z
        .object({ minlat: z.number(), minlon: z.number(), maxlat: z.number(), maxlon: z.number() })
        .optional(),
      geometry: pathSchema,
      nodes: z.array(z.number()).optional()
    })
  )
});

const geoJsonSchema = z.object({
  features: z.array(
    z.object({
      id: z.unknown().optional(),
      properties: tagsSchema.nullish(),
      geometry: z.object({ coordinates: z.array(z.unknown()).optional() }).nullish()
    })
  )
});

type Pair = (number | undefined)[];

/** The middle of the box around [lng, lat] pairs, as Overpass itself gives a centre. */
function centreOf(pairs: Pair[]): GeoPoint {
  const middle = (axis: number) => {
    const values = pairs.flatMap((pair) => pair[axis] ?? []).sort((one, other) => one - other);
    return ((values[0] ?? NaN) + (values.at(-1) ?? NaN)) / 2;
  };
  return { lat: middle(1), lng: middle(0) };
}

function toTags(tags: Record<string, unknown>): OsmFeature["tags"] {
  const isPlain = (value: unknown) => value !== null && typeof value !== "object";
  return Object.fromEntries(
    Object.entries(tags).flatMap(([name, value]) => (isPlain(value) ? [[name, String(value)]] : []))
  );
}

function fromOverpass({ elements }: z.infer<typeof overpassSchema>): OsmFeature[] {
  const nodes = new Map(elements.filter(({ type }) => type === "node").map((node) => [node.id, node]));
  // Elements without tags only carry the corners of others.
  return elements.flatMap((element) => {
    const { type, id, tags, center, bounds, geometry = [], nodes: corners = [] } = element;
    if (!tags) return [];
    const points = [element, center, ...geometry, ...corners.map((corner) => nodes.get(corner))];
    const box = [
      [bounds?.minlon, bounds?.minlat],
      [bounds?.maxlon, bounds?.maxlat]
    ];
    const centre = centreOf([...points.map((point) => [point?.lon, point?.lat]), ...box]);
    return { key: `${type}/${id}`, tags: toTags(tags), ...centre };
  });
}

// A multipolygon's pairs lie three lists down.
function pairsIn(coordinates: unknown, depth = 3): Pair[] {
  if (!Array.isArray(coordinates) || depth < 0) return [];
  const isPair = coordinates.length >= 2 && coordinates.every((value) => typeof value === "number");
  return isPair ? [coordinates] : coordinates.flatMap((inner) => pairsIn(inner, depth - 1));
}

function fromGeoJson({ features }: z.infer<typeof geoJsonSchema>): OsmFeature[] {
  return features.map(({ id, properties, geometry }) => {
    const tags = toTags({ id, ...properties, ...tagsSchema.safeParse(properties?.tags).data });
    const centre = centreOf(pairsIn(geometry?.coordinates));
    const [type, number] = [
      tags["@type"] ?? tags.osm_type ?? tags.type,
      tags["@id"] ?? tags.osm_id ?? tags.id
    ];
    const key = [`${type}/${number}`, `${number}`]
      .map(toSiteKey)
      .find((text) => /^(node|way|relation)\/\d+$/.test(text));
    return { key: key ?? positionKey(centre), tags, ...centre };
  });
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Refusal("invalid", `The file is not complete JSON: ${String(error)}`);
  }
}

export function readOsmFeatures(text: string): OsmFeature[] {
  const json = parseJson(text);
  const isOverpass = z.object({ elements: z.array(z.unknown()) }).safeParse(json).success;
  const { data, error } = (
    isOverpass ? overpassSchema.transform(fromOverpass) : geoJsonSchema.transform(fromGeoJson)
  ).safeParse(json);
  if (data) return data;
  const [issue] = error.issues;
  throw new Refusal(
    "invalid",
    `This is neither Overpass JSON nor GeoJSON (${issue?.path.join(".")}: ${issue?.message}).`
  );
}
