import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Deps } from "../deps.ts";
import { identifyBearer } from "../modules/accounts/application/tokens.ts";
import { parseInput } from "./parseInput.ts";
import type { Throttle } from "./rateLimits.ts";
import type { Route, RouteInput } from "./route.ts";

// Far above what a person's phones send, even when a night's queue is replayed.
const PERSON_LIMIT = { name: "person", max: 6000, perSeconds: 60 };

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

export function mountRoute(app: FastifyInstance, deps: Deps, throttle: Throttle, route: Route) {
  const viewers = new WeakMap<FastifyRequest, string>();

  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes,
    // Before the body is read, so that a stranger's upload costs nothing.
    async onRequest(request) {
      if (route.access === "anyone") return;
      const { profileId } = await identifyBearer(deps, bearerToken(request));
      await throttle(PERSON_LIMIT, profileId, request);
      viewers.set(request, profileId);
    },
    async handler(request, reply) {
      const input: RouteInput = {
        deps,
        viewerId: viewers.get(request) ?? null,
        params: route.params && parseInput(route.params, request.params),
        query: route.query && parseInput(route.query, request.query),
        body: route.body && parseInput(route.body, request.body ?? {}),
        request,
        reply: reply.header("cache-control", "no-store")
      };
      const refunds = [];
      for (const limit of route.limits ?? []) {
        const refund = await throttle(limit, limit.by?.(input) ?? input.viewerId ?? request.ip, request);
        if (limit.onlyFailures) refunds.push(refund);
      }
      const result = await route.handle(input);
      await Promise.all(refunds.map((refund) => refund()));
      return reply.code(route.status ?? (result === undefined ? 204 : 200)).send(result);
    }
  });
}
