import { randomUUID } from "node:crypto";
import { Redis } from "ioredis";

import { SetupError } from "../settings.ts";
import { createLocalBus, MISSED, type Bus } from "./bus.ts";

// While Redis is away, this is how stale a phone may get about what happens on other servers.
const CATCH_UP_EVERY_MS = 30_000;
const REDIAL_MS = 500;
const EVERY_TOPIC = "*";

/** While Redis is away, commands fail at once instead of piling up, and it is dialled again until it answers. */
export async function connectRedis(url: string) {
  const redis = new Redis(url, {
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: 1000,
    retryStrategy: () => REDIAL_MS
  });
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
  // Channels ignore the prefix that keeps one installation's keys from another's.
  const channel = `${publisher.options.keyPrefix ?? ""}pickleball`;
  const tellOthers = (topic: string, text: string) =>
    void publisher.publish(channel, [self, topic, text].join("\n")).catch(() => {});
  const catchUp = () => local.listTopics().forEach((topic) => local.publish(topic, MISSED));

  const subscriber = publisher.duplicate({ enableOfflineQueue: true });
  subscriber.on("error", () => {});
  subscriber.on("message", (_channel, envelope) => {
    const [origin, topic = "", text = ""] = envelope.split("\n");
    if (origin === self) return;
    if (topic === EVERY_TOPIC) catchUp();
    else local.publish(topic, text);
  });
  await subscriber.subscribe(channel);

  // Redis keeps nothing for a line that is down: this server missed what others said, and they what it said.
  subscriber.on("ready", catchUp);
  publisher.on("ready", () => tellOthers(EVERY_TOPIC, MISSED));
  const whileAway = setInterval(() => subscriber.status === "ready" || catchUp(), CATCH_UP_EVERY_MS);

  return {
    ...local,
    publish(topic, text) {
      local.publish(topic, text);
      tellOthers(topic, text);
    },
    async close() {
      clearInterval(whileAway);
      subscriber.disconnect();
      await local.close();
    }
  };
}
