import rateLimit, { type RateLimitPluginOptions } from "@fastify/rate-limit";
import { Refusal } from "@pickleball/shared";
import type { FastifyInstance, FastifyRequest } from "fastify";
import type { Redis } from "ioredis";

const MOST_KEYS_PER_LIMIT = 50_000;

export interface RateLimit {
  /** Limits with one name share one count. */
  name: string;
  max: number;
  perSeconds: number;
}

/** Counts one use, or refuses it. Returns the function that takes the use back. */
export type Throttle = (limit: RateLimit, key: string, request: FastifyRequest) => Promise<() => unknown>;

export class TooManyRequests extends Refusal {
  readonly waitSeconds: number;

  constructor(waitSeconds: number) {
    const wait = waitSeconds > 90 ? `${Math.ceil(waitSeconds / 60)} minutes` : `${waitSeconds} seconds`;
    super("too_many", `Too many tries. Wait ${wait}, then try again.`);
    this.waitSeconds = waitSeconds;
  }
}

/** Counts in one store. The plugin gets a scope of its own, so that there can be several. */
async function openStore(app: FastifyInstance, options: RateLimitPluginOptions): Promise<Throttle> {
  let scope = app;
  await app.register(async (own) => {
    scope = own;
    await own.register(rateLimit, { global: false, ...options });
  });
  const counters = new Map<string, ReturnType<FastifyInstance["createRateLimit"]>>();
  // The plugin asks for the key as soon as it is called, before anything else can run.
  let currentKey = "";

  return async ({ name, max, perSeconds }, key, request) => {
    const rule = { max, timeWindow: perSeconds * 1000, cache: MOST_KEYS_PER_LIMIT };
    const counter = counters.get(name) ?? scope.createRateLimit({ ...rule, keyGenerator: () => currentKey });
    counters.set(name, counter);
    const count = (refund: boolean) => {
      currentKey = `${name}:${key}`;
      return counter(request, { refund });
    };
    const outcome = await count(false);
    if (!outcome.isAllowed && outcome.isExceeded) throw new TooManyRequests(outcome.ttlInSeconds);
    return () => count(true);
  };
}

/** Each server keeps its own count as well, so that the limits hold and play goes on while Redis is away. */
export async function createThrottle(app: FastifyInstance, redis?: Redis): Promise<Throttle> {
  const own = await openStore(app, {});
  if (!redis) return own;
  const shared = await openStore(app, { redis, skipOnError: true });
  return async (...use) => {
    const refunds = [await own(...use), await shared(...use)];
    return () => Promise.all(refunds.map((refund) => refund()));
  };
}
