import { problemSchema } from "@pickleball/shared";
import * as z from "zod";

import { defineRoute, type Route } from "./route.ts";

const toJsonSchema = (schema: z.ZodType, io: "input" | "output") =>
  z.toJSONSchema(schema, { io, unrepresentable: "any" });
const asContent = (schema: z.ZodType | undefined, io: "input" | "output") =>
  schema && { content: { "application/json": { schema: toJsonSchema(schema, io) } } };

function listParameters(schema: z.ZodType | undefined, place: "path" | "query") {
  const { properties = {}, required = [] } = schema ? toJsonSchema(schema, "input") : {};
  return Object.entries(properties).map(([name, schema]) => ({
    name,
    in: place,
    required: required.includes(name),
    schema
  }));
}

function describeRoutes(routes: Route[]) {
  const paths: Record<string, Record<string, object>> = {};
  for (const route of routes)
    (paths[route.path.replace(/:(\w+)/g, "{$1}")] ??= {})[route.method.toLowerCase()] = {
      summary: route.summary,
      security: route.access === "signedIn" ? [{ token: [] }] : [],
      parameters: [...listParameters(route.params, "path"), ...listParameters(route.query, "query")],
      requestBody: asContent(route.body, "input"),
      responses: {
        "2XX": { description: "Done", ...asContent(route.response, "output") },
        default: { $ref: "#/components/responses/refused" }
      }
    };
  return {
    openapi: "3.1.0",
    info: { title: "Pickleball Organizer", version: "1" },
    paths,
    components: {
      securitySchemes: { token: { type: "http", scheme: "bearer" } },
      responses: {
        refused: { description: "Refused, with the reason", ...asContent(problemSchema, "output") }
      }
    }
  };
}

export function createOpenApiRoute(routes: Route[]) {
  let document: object | undefined;
  return defineRoute({
    method: "GET",
    path: "/openapi.json",
    summary: "Describe every route",
    access: "anyone",
    handle: async () => (document ??= describeRoutes(routes))
  });
}
