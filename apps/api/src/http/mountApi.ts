import compress from "@fastify/compress";
import type { FastifyInstance } from "fastify";
import type { Redis } from "ioredis";

import type { Deps } from "../deps.ts";
import { mountSocket } from "../realtime/mountSocket.ts";
import { createBacklog } from "./backlog.ts";
import { mountRoute } from "./mountRoute.ts";
import { createOpenApiRoute } from "./openApi.ts";
import { describeError } from "./problems.ts";
import { createThrottle, TooManyRequests } from "./rateLimits.ts";
import { mountWebApp } from "./webApp.ts";

const RETRY_AFTER_SECONDS = 1;

export async function mountApi(app: FastifyInstance, deps: Deps, redis?: Redis) {
  app.setErrorHandler((error, _request, reply) => {
    if (error instanceof TooManyRequests) reply.header("retry-after", error.waitSeconds);
    const [status, problem] = describeError(error, deps.reportFault);
    if (status === 503) reply.header("retry-after", RETRY_AFTER_SECONDS);
    return reply.code(status).type("application/json").send(problem);
  });

  // Clients often label an empty POST as JSON.
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.addContentTypeParser<string>("application/json", { parseAs: "string" }, (request, text, done) =>
    text ? parseJson(request, text, done) : done(null)
  );

  // The route's pattern, never its address: addresses hold coordinates, codes and link tokens.
  app.addHook("onResponse", async (request, reply) => {
    const { method, routeOptions } = request;
    app.log.debug({ method, route: routeOptions.url, status: reply.statusCode, ms: reply.elapsedTime });
  });

  const gate = { throttle: await createThrottle(app, redis), backlog: createBacklog() };
  await mountSocket(app, deps, gate);
  // Scores stay below the threshold. A session of 200 players is half a megabyte, on a court's weak signal.
  await app.register(compress, {
    threshold: 8 * 1024,
    encodings: ["gzip"],
    zlibOptions: { level: 1, chunkSize: 256 * 1024 },
    globalDecompression: false
  });
  const routes = deps.features.flatMap((feature) => feature.routes);
  for (const route of [...routes, createOpenApiRoute(routes)]) mountRoute(app, deps, gate, route);
  await mountWebApp(app, deps.settings.WEB_DIR);
}
