import { spawn, spawnSync } from "node:child_process";
import { randomUUID } from "node:crypto";
import { once } from "node:events";

import { eventually } from "./client.ts";
import { findFreePort } from "./freePort.ts";

const { TEST_REDIS_URL } = process.env;

/** Keys and a channel of one's own on the Redis at TEST_REDIS_URL, if that is set. */
export const shareOfRedis = () => TEST_REDIS_URL && `${TEST_REDIS_URL}?keyPrefix=${randomUUID()}:`;

export const lacksRedis = () => spawnSync("redis-server", ["--version"]).status !== 0 && "needs redis-server";

/** A Redis that a test may stop and start. */
export async function startOwnRedis() {
  const port = await findFreePort();
  let child, exited;
  const redis = {
    url: `redis://127.0.0.1:${port}`,
    async start() {
      child = spawn("redis-server", ["--port", port, "--bind", "127.0.0.1", "--save", ""]);
      exited = once(child, "close");
      let output = "";
      child.stdout.on("data", (data) => (output += data));
      await eventually(() => output.includes("Ready to accept"));
    },
    stop() {
      child.kill("SIGKILL");
      return exited;
    }
  };
  await redis.start();
  return redis;
}
