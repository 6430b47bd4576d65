import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { startServer } from "../../src/server.ts";
import { readSettings } from "../../src/settings.ts";
import { createClient, signUpAt } from "./client.ts";
import { openTestDatabase } from "./testDatabase.ts";
import { shareOfRedis } from "./testRedis.ts";

export const makeScratchFolder = () => mkdtempSync(join(tmpdir(), "pickleball-"));

/** The real server on a loopback port, with an empty database, a mailbox and a clock that can be moved. */
export async function startTestServer({ environment = {}, ...replacements } = {}) {
  const DATA_DIR = makeScratchFolder();
  const settings = readSettings({
    PORT: "0",
    LOG_LEVEL: "error",
    VENUE_CATALOG: "none",
    DATA_DIR,
    REDIS_URL: shareOfRedis(),
    ...environment
  });
  const mailbox = [];
  let aheadMs = 0;
  const server = await startServer(settings, {
    now: () => new Date(Date.now() + aheadMs),
    ...(!settings.SMTP_URL && { sendMail: async (mail) => void mailbox.push(mail) }),
    ...replacements,
    database: replacements.database ?? (await openTestDatabase())
  });
  const readCode = (email) => mailbox.findLast((mail) => mail.to === email).subject.match(/\d{6}/)[0];

  return {
    ...server,
    mailbox,
    readCode,
    nobody: createClient(server.url),
    signUp: (displayName, profile?) => signUpAt(server.url, readCode, displayName, profile),
    skipMinutes: (minutes) => void (aheadMs += minutes * 60_000),
    close: () => server.close().finally(() => rmSync(DATA_DIR, { recursive: true, force: true }))
  };
}
