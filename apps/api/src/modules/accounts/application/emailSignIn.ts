import { randomUUID } from "node:crypto";
import { Refusal } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { hashSecret, makeSignInCode } from "../domain/secrets.ts";
import { grantToken } from "./tokens.ts";

const CODE_LIFE_MIN = 10;
const MAX_TRIES = 5;

export async function sendSignInCode(deps: Deps, email: string) {
  const code = makeSignInCode();
  const expiresAt = new Date(deps.now().getTime() + CODE_LIFE_MIN * 60_000).toISOString();
  await deps.stores.signIns.replaceCode({ email, codeHash: hashSecret(code), tries: 0, expiresAt });
  const text = `Your Pickleball Organizer code is ${code}. It works once, for ${CODE_LIFE_MIN} minutes.\n\nIf you didn't ask for it, ignore this message.`;
  await deps
    .sendMail({ to: email, subject: `Your sign-in code is ${code}`, text })
    .catch((error: unknown) => {
      deps.reportFault(error);
      throw new Refusal("unavailable", "We couldn't send the code. Check the address and try again.");
    });
}

export async function redeemSignInCode(deps: Deps, { email, code }: { email: string; code: string }) {
  const now = deps.now().toISOString();
  const sent = await deps.stores.signIns.tryCode(email);
  if (!sent || sent.expiresAt <= now || sent.tries > MAX_TRIES)
    throw new Refusal("signed_out", "That code no longer works. Ask for a new one.", "code_expired");

  return deps.transaction(async (tx) => {
    if (!(await tx.stores.signIns.useCode(email, hashSecret(code))))
      throw new Refusal("signed_out", "That code isn't right. Check it and try again.", "code_wrong");
    return grantToken(tx, await tx.stores.profiles.ensure({ id: randomUUID(), email, createdAt: now }));
  });
}
