import Fastify, { LogController } from "fastify";

import { createDeps } from "./createDeps.ts";
import type { Database } from "./database/types.ts";
import type { Deps } from "./deps.ts";
import { features } from "./features.ts";
import { mountHealth } from "./health.ts";
import { mountApi } from "./http/mountApi.ts";
import { scrubFault } from "./http/problems.ts";
import { mountSecurityHeaders, planTransit } from "./http/transit.ts";
import { listen, stopListening } from "./listening.ts";
import { createMailer } from "./mailer.ts";
import { openCheckedDatabase } from "./openCheckedDatabase.ts";
import { createLocalBus } from "./realtime/bus.ts";
import { connectRedis, createRedisBus } from "./realtime/redisBus.ts";
import type { Settings } from "./settings.ts";

// Enough for a photo on a weak signal. Without it, a stalled upload is held for ever.
const MOST_UPLOAD_MS = 180_000;
const MAX_BODY_BYTES = 256 * 1024;

type Replacements = Partial<Pick<Deps, "now" | "sendMail" | "features"> & { database: Database }>;

export async function startServer(settings: Settings, { database: given, ...services }: Replacements = {}) {
  const transit = planTransit(settings);
  const database = given ?? (await openCheckedDatabase(settings));
  const redis = settings.REDIS_URL ? await connectRedis(settings.REDIS_URL) : undefined;
  const bus = redis ? await createRedisBus(redis) : createLocalBus();
  const app = Fastify({
    ...transit,
    logger: { level: settings.LOG_LEVEL, base: null },
    logController: new LogController({ disableRequestLogging: true }),
    requestTimeout: MOST_UPLOAD_MS,
    bodyLimit: MAX_BODY_BYTES
  });
  const deps = createDeps(database.db, bus, {
    settings,
    features,
    now: () => new Date(),
    sendMail: createMailer(settings),
    reportFault: (error) => app.log.error({ fault: scrubFault(error) }),
    ...services
  });

  const stops: (() => unknown)[] = [];
  async function close() {
    await stopListening(app);
    for (const stop of stops) await stop();
    await bus.close();
    redis?.disconnect();
    await database.close();
  }

  try {
    await mountSecurityHeaders(app, settings);
    const drain = mountHealth(app, database.db, redis);
    await mountApi(app, deps, redis);
    for (const feature of deps.features) {
      const stop = await feature.start?.(deps);
      if (stop) stops.unshift(stop);
    }
    const url = await listen(app, settings);
    return { url, app, deps, db: database.db, drain, close };
  } catch (error) {
    await close();
    throw error;
  }
}
