import { Refusal } from "@pickleball/shared";
import type { FastifyInstance, FastifyRequest } from "fastify";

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

export function createThrottle(app: FastifyInstance): Throttle {
  const counters = new Map<string, ReturnType<FastifyInstance["createRateLimit"]>>();
  // The plugin asks for the key as soon as it is called, before anything else can run.
  let currentKey = "";

  return async ({ name, max, perSeconds }, key, request) => {
    const counter =
      counters.get(name) ??
      app.createRateLimit({ max, timeWindow: perSeconds * 1000, keyGenerator: () => currentKey });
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
