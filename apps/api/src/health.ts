import { setTimeout } from "node:timers/promises";
import type { FastifyInstance } from "fastify";
import type { Redis } from "ioredis";

import type { Db } from "./database/types.ts";

const PATIENCE_MS = 2000;

const check = (probe: Promise<unknown>) =>
  Promise.race([probe.then(() => "up"), setTimeout(PATIENCE_MS, "down", { ref: false })]).catch(() => "down");

/** Returns the function that turns readiness off, so that a proxy sends no more. */
export function mountHealth(app: FastifyInstance, db: Db, redis?: Redis) {
  let isStopping = false;

  async function assess() {
    const [database, cache] = await Promise.all([
      check(db.execute("select 1")),
      redis && check(redis.ping())
    ]);
    const checks = { database, redis: cache };
    if (isStopping)
      return { status: "stopping", code: "unavailable", message: "The server is stopping", checks };
    if (database === "down")
      return { status: "down", code: "unavailable", message: "The database does not answer", checks };
    // Every server loses Redis together, and each can still take scores: none should be taken out for it.
    return { status: cache === "down" ? "degraded" : "ok", checks };
  }

  app.get("/live", async () => ({ status: "ok" }));
  for (const path of ["/ready", "/health"])
    app.get(path, async (_request, reply) => {
      const state = await assess();
      return reply
        .code(state.code ? 503 : 200)
        .header("cache-control", "no-store")
        .send(state);
    });
  return () => void (isStopping = true);
}
