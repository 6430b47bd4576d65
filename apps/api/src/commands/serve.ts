import { setTimeout as sleep } from "node:timers/promises";
import { createTransport } from "nodemailer";

import { openHatch } from "../operator/hatch.ts";
import { startServer } from "../server.ts";
import type { Invocation } from "./catalog.ts";

const MOST_CLOSING_SECONDS = 15;
const FIRST_PARENT = process.ppid;

/** npm and npx pass a signal only to the shell that they started, which dies and would leave the server behind. */
function followNpmShell(stop: () => unknown) {
  if (!/^[^&]*pickleball-organizer[^&]*$/.test(process.env.npm_lifecycle_script ?? "")) return;
  setInterval(() => process.ppid !== FIRST_PARENT && stop(), 100).unref();
}

/** A second signal changes nothing: under npm, one Ctrl-C arrives twice. */
export function stopOnSignal(close: () => Promise<unknown>, mostSeconds = MOST_CLOSING_SECONDS) {
  let isStopping = false;
  async function stop() {
    if (isStopping) return;
    isStopping = true;
    const isClean = await Promise.race([close().then(() => true), sleep(mostSeconds * 1000, false)]);
    if (!isClean) console.error(`Still busy after ${mostSeconds} seconds, so stopping at once.`);
    process.exit(isClean ? 0 : 1);
  }
  process.on("SIGINT", stop).on("SIGTERM", stop);
  followNpmShell(stop);
}

/** Passkeys need a host name, so the loopback address is shown by its name. */
export const announceReady = (url: string) =>
  console.log(`Pickleball Organizer is ready at ${url.replace("127.0.0.1", "localhost")}`);

/** Only a warning: those who are signed in can play without mail. */
function tryMailServer(url: string) {
  createTransport(url)
    .verify()
    .catch((error: Error) =>
      console.error(`Sign-in codes can't be sent until the mail server at SMTP_URL works: ${error.message}`)
    );
}

export async function run({ settings }: Invocation) {
  const { DATABASE_URL, DATA_DIR, DRAIN_SECONDS, SMTP_URL } = settings;
  const server = await startServer(settings);
  const closeHatch = DATABASE_URL ? undefined : await openHatch(server);
  stopOnSignal(async () => {
    server.drain();
    await sleep(DRAIN_SECONDS * 1000);
    await closeHatch?.();
    await server.close();
  }, DRAIN_SECONDS + MOST_CLOSING_SECONDS);

  if (SMTP_URL) tryMailServer(SMTP_URL);
  if (!DATABASE_URL) console.log(`Data is kept in ${DATA_DIR}`);
  announceReady(server.url);
}
