import fastifyStatic from "@fastify/static";
import { Refusal } from "@pickleball/shared";
import type { FastifyInstance } from "fastify";

// Built files carry a hash of their contents in their name.
const HASHED_NAME = /[.-][0-9a-f]{32}\b/;

/** Serves the web build. Any other address that a browser opens is one of the app's own pages. */
export async function mountWebApp(app: FastifyInstance, root: string) {
  await app.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, path) =>
      response.setHeader("cache-control", HASHED_NAME.test(path) ? "max-age=31536000, immutable" : "no-cache")
  });
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === "GET" && request.headers.accept?.includes("text/html");
    if (isPage) return reply.sendFile("index.html");
    throw new Refusal("not_found", "There is nothing at this address");
  });
}
