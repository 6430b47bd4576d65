import { resolve } from "node:path";
import * as z from "zod";

import { shippedPath } from "./paths.ts";

const listOf = (item: z.ZodType<string, string>) =>
  z
    .string()
    .transform((text) => text.trim().split(/[\s,]+/))
    .pipe(z.array(item));

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must start with postgres://" }).optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: "must start with redis:// or rediss://" }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" }).optional(),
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

export type Settings = z.infer<typeof environmentSchema>;

/** A fault that the operator can fix. It is printed as one message, without a stack. */
export class SetupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const parsed = environmentSchema.safeParse(given);
  if (!parsed.success) {
    const faults = parsed.error.issues.map((issue) => `  ${issue.path.join(".")}: ${issue.message}`);
    throw new SetupError(["These settings need fixing:", ...faults].join("\n"));
  }
  return { ...parsed.data, DATA_DIR: resolve(parsed.data.DATA_DIR), WEB_DIR: resolve(parsed.data.WEB_DIR) };
}
