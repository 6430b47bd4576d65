import { Refusal } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import { hashSecret, makeToken } from "../domain/secrets.ts";

const TOKEN_LIFE_MS = 90 * 24 * 60 * 60_000;

export async function grantToken(deps: Deps, profileId: string) {
  const token = makeToken();
  const expiresAt = new Date(deps.now().getTime() + TOKEN_LIFE_MS).toISOString();
  await deps.stores.signIns.addToken({ hash: hashSecret(token), profileId, expiresAt });
  return { token };
}

export function findBearer(deps: Deps, token: string) {
  return deps.stores.signIns.findToken(hashSecret(token), deps.now().toISOString());
}

export async function identifyBearer(deps: Deps, token: string) {
  const bearer = token && (await findBearer(deps, token));
  if (!bearer) throw new Refusal("signed_out", "Sign in to carry on");
  return bearer;
}
