import { resolve } from "node:path";
import * as z from "zod";

import { shippedPath } from "./paths.ts";

const environmentSchema = z.object({
  HOST: z.string().default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default("data"),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: "must start with postgres://" }).optional(),
  REDIS_URL: z.url({ protocol: /^rediss?$/, error: "must start with redis:// or rediss://" }).optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: "must start with smtp:// or smtps://" }).optional(),
  MAIL_FROM: z.string().default("Pickleball Organizer <no-reply@localhost>"),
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
