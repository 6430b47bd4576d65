import { randomUUID } from "node:crypto";
import { Redis } from "ioredis";

import { SetupError } from "../settings.ts";
import { createLocalBus, RECHECK, type Bus } from "./bus.ts";

const CHANNEL = "pickleball";

/** While Redis is away, commands fail at once instead of piling up, and it is dialled again until it answers. */
export async function connectRedis(url: string) {
  const redis = new Redis(url, { lazyConnect: true, enableOfflineQueue: false, commandTimeout: 1000 });
  redis.on("error", () => {});
  await redis.connect().catch(() => {
    redis.disconnect();
    throw new SetupError("Can't reach Redis at REDIS_URL");
  });
  return redis;
}

/** This server's own sockets hear a message directly, so they carry on while Redis is away. */
export async function createRedisBus(publisher: Redis): Promise<Bus> {
  const local = createLocalBus();
  const self = randomUUID();
  const subscriber = publisher.duplicate({ enableOfflineQueue: true });
  subscriber.on("error", () => {});
  subscriber.on("message", (_channel, envelope) => {
    const [origin, topic = "", text = ""] = envelope.split("\n");
    if (origin !== self) local.publish(topic, text);
  });
  await subscriber.subscribe(CHANNEL);
  // A right may have been withdrawn on another server while the line was down.
  subscriber.on("ready", () =>
    local.listTopics().forEach((topic) => topic.includes(":") && local.publish(topic, RECHECK))
  );

  return {
    ...local,
    publish(topic, text) {
      local.publish(topic, text);
      publisher.publish(CHANNEL, [self, topic, text].join("\n")).catch(() => {});
    },
    async close() {
      subscriber.disconnect();
      await local.close();
    }
  };
}
