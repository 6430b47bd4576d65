import type { FastifyReply, FastifyRequest } from "fastify";
import type * as z from "zod";

import type { Deps } from "../deps.ts";
import type { RateLimit } from "./rateLimits.ts";

type Access = "anyone" | "signedIn";
type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

export interface RouteInput<Params = unknown, Query = unknown, Body = unknown, Viewer = string | null> {
  deps: Deps;
  viewerId: Viewer;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteLimit<Input> extends RateLimit {
  /** Whom it counts. The default is the signed-in person, else the client's address. */
  by?(input: Input): string;
  /** Counts only refused requests, as for guessed codes. */
  onlyFailures?: boolean;
}

interface RouteShape<Who extends Access, Params, Query, Body, Response, Input, Result> {
  method: "GET" | "POST" | "PUT" | "PATCH" | "DELETE";
  path: string;
  summary: string;
  access: Who;
  params?: Params;
  query?: Query;
  body?: Body;
  /** Types the handler's result and describes it in the OpenAPI document. It strips nothing. */
  response?: Response;
  /** The default is 200, or 204 when the handler returns nothing. */
  status?: number;
  maxBodyBytes?: number;
  limits?: RouteLimit<Input>[];
  /** It waits on another service, whose silence must not count as backlog and close every other route. */
  waitsOutside?: boolean;
  handle(input: Input): Promise<Result>;
}

export type Route = RouteShape<Access, z.ZodType, z.ZodType, z.ZodType, z.ZodType, RouteInput, unknown>;

export function defineRoute<
  Who extends Access,
  Params extends z.ZodType | undefined = undefined,
  Query extends z.ZodType | undefined = undefined,
  Body extends z.ZodType | undefined = undefined,
  Response extends z.ZodType | undefined = undefined
>(
  route: RouteShape<
    Who,
    Params,
    Query,
    Body,
    Response,
    NoInfer<RouteInput<Parsed<Params>, Parsed<Query>, Parsed<Body>, Who extends "signedIn" ? string : null>>,
    NoInfer<Response extends z.ZodType ? z.output<Response> : unknown>
  >
): Route {
  return route as Route;
}
