import type { FastifyInstance, FastifyReply, FastifyRequest } from "fastify";

import type { Deps } from "../deps.ts";
import { identifyBearer } from "../modules/accounts/application/tokens.ts";
import type { Gate } from "./gate.ts";
import { parseInput } from "./parseInput.ts";
import type { Route, RouteInput } from "./route.ts";

// Far above what a person's phones send, even when a night's queue is replayed.
const PERSON_LIMIT = { name: "person", max: 6000, perSeconds: 60 };

export const bearerToken = (request: FastifyRequest) =>
  /^Bearer (\S+)$/i.exec(request.headers.authorization ?? "")?.[1] ?? "";

export function mountRoute(app: FastifyInstance, deps: Deps, { throttle, backlog }: Gate, route: Route) {
  const viewers = new WeakMap<FastifyRequest, string>();

  async function identify(request: FastifyRequest) {
    const { profileId } = await identifyBearer(deps, bearerToken(request));
    await throttle(PERSON_LIMIT, profileId, request);
    viewers.set(request, profileId);
  }

  async function answer(request: FastifyRequest, reply: FastifyReply) {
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
    reply.code(route.status ?? (result === undefined ? 204 : 200));
    return result;
  }

  app.route({
    method: route.method,
    url: route.path,
    bodyLimit: route.maxBodyBytes,
    // Before the body is read, so that a refused upload costs nothing and a slow one is no backlog.
    async onRequest(request) {
      backlog.admit();
      if (route.access === "signedIn") await backlog.track(() => identify(request));
    },
    async handler(request, reply) {
      const work = () => answer(request, reply);
      return reply.send(await (route.waitsOutside ? work() : backlog.track(work)));
    }
  });
}
