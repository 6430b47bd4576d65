import { personTopic, Refusal } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { hashSecret, makeToken } from "../domain/secrets.ts";

const TOKEN_LIFE_MS = 90 * 24 * 60 * 60_000;
const PURGE_EVERY_MS = 10 * 60_000;

export async function grantToken(deps: Deps, profileId: string) {
  const token = makeToken();
  const expiresAt = new Date(deps.now().getTime() + TOKEN_LIFE_MS).toISOString();
  await deps.stores.signIns.addToken({ hash: hashSecret(token), profileId, expiresAt });
  return { token };
}

export async function signOut(deps: Deps, profileId: string, token: string, everywhere: boolean) {
  await deps.stores.signIns.revokeTokens(profileId, everywhere ? undefined : hashSecret(token));
  deps.recheck(personTopic(profileId));
}

/** An unused code holds an email address, perhaps of someone who never signed up, so it is not kept. */
export async function keepPurgingExpired(deps: Deps) {
  const purge = () => deps.stores.signIns.purgeExpired(deps.now().toISOString());
  await purge();
  const timer = setInterval(() => purge().catch(deps.reportFault), PURGE_EVERY_MS);
  return () => clearInterval(timer);
}

export function findBearer(deps: Deps, token: string) {
  return deps.stores.signIns.findToken(hashSecret(token), deps.now().toISOString());
}

export async function identifyBearer(deps: Deps, token: string) {
  const bearer = token && (await findBearer(deps, token));
  if (!bearer) throw new Refusal("signed_out", "Sign in to carry on");
  return bearer;
}
