import { resolve } from "node:path";
import * as z from "zod";

import { shippedPath } from "./paths.ts";

const NPM_FOLDER = /[\\/](node_modules|_npx)[\\/]/;

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.trim().split(/[\s,]+/))
    .pipe(z.array(item));

const wholeNumber = (most: number) => {
  const error = `must be a whole number from 0 to ${most}`;
  return z.coerce.number({ error }).int({ error }).min(0, { error }).max(most, { error });
};

const serviceUrl = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `must look like ${example}, with any / ? # or @ in a password percent-encoded` });

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: wholeNumber(65535).default(3000),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: serviceUrl(/^postgres(ql)?$/, "postgres://user:password@host:5432/database").optional(),
  REDIS_URL: serviceUrl(/^rediss?$/, "redis://host:6379").optional(),
  SMTP_URL: serviceUrl(/^smtps?$/, "smtps://user:password@host").optional(),
  MAIL_FROM: z.string().default("Pickleball Organizer <no-reply@localhost>"),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/, error: "must be an address such as https://play.example.org" })
    .transform((url) => new URL(url).origin)
    .optional(),
  TLS_CERT_FILE: z.string().optional(),
  TLS_KEY_FILE: z.string().optional(),
  TRUST_PROXY: listOf(
    z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.enum(["loopback", "uniquelocal"])], {
      error: "must be the proxy's address or range, such as 10.0.0.0/8, or loopback or uniquelocal"
    })
  ).optional(),
  DRAIN_SECONDS: wholeNumber(300).optional(),
  DEV_MODE: z.stringbool().default(false),
  IOS_APP_ID: z
    .string()
    .regex(/^\w{10}\..+/, "must be the team id, a dot and the bundle id")
    .optional(),
  ANDROID_PACKAGE: z.string().default("org.pickleballorganizer.app"),
  ANDROID_CERT_SHA256: listOf(
    z
      .string()
      .toUpperCase()
      .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, "must be a SHA-256 fingerprint such as AB:CD:…")
  ).default([]),
  WEB_DIR: z.string().default(shippedPath("apps/mobile/dist")),
  VENUE_CATALOG: z.enum(["shipped", "none"]).default("shipped"),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info")
});

export type Settings = ReturnType<typeof readSettings>;

/** A fault that the operator can fix. It is printed as one message, without a stack. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>) {
  const given = Object.fromEntries(
    Object.entries(environment).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []))
  );
  const parsed = environmentSchema.safeParse(given);
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
    throw new SetupError(["These settings need fixing:", ...faults].join("\n"));
  }
  const { DATABASE_URL, DRAIN_SECONDS, TRUST_PROXY } = parsed.data;
  const [DATA_DIR, WEB_DIR] = [resolve(parsed.data.DATA_DIR), resolve(parsed.data.WEB_DIR)];
  if (!DATABASE_URL && NPM_FOLDER.test(DATA_DIR))
    throw new SetupError(
      `npm deletes what is in ${DATA_DIR}. Start from another folder, or set DATA_DIR to one.`
    );
  // Only a proxy needs time to notice that the server is stopping.
  return { ...parsed.data, DATA_DIR, WEB_DIR, DRAIN_SECONDS: DRAIN_SECONDS ?? (TRUST_PROXY ? 3 : 0) };
}
