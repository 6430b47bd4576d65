import { createTransport } from "nodemailer";

import type { Deps } from "./deps.ts";
import type { Settings } from "./settings.ts";

export function createMailer({ SMTP_URL, MAIL_FROM }: Settings): Deps["sendMail"] {
  if (!SMTP_URL) return async ({ to, subject }) => console.log(`Mail for ${to}: ${subject}`);
  const transport = createTransport(SMTP_URL);
  return async (mail) => void (await transport.sendMail({ ...mail, from: MAIL_FROM }));
}
