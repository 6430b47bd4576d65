import { randomUUID } from "node:crypto";
import { Refusal, type NewPasskey, type Passkey, type PasskeyAnswer } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { RelyingParty } from "../domain/relyingParty.ts";
import { hashSecret } from "../domain/secrets.ts";
import { readProfile } from "./profile.ts";
import { grantToken } from "./tokens.ts";

const CHALLENGE_LIFE_MS = 5 * 60_000;
const MAX_PASSKEYS = 20;

// Loaded on first use, which keeps its certificate parsers out of the server's start.
const loadWebAuthn = () => import("@simplewebauthn/server");

async function keepChallenge(deps: Deps, challenge: string, profileId: string | null) {
  const expiresAt = new Date(deps.now().getTime() + CHALLENGE_LIFE_MS).toISOString();
  await deps.stores.signIns.passkeys.addChallenge({ hash: hashSecret(challenge), profileId, expiresAt });
}

const expectations = (deps: Deps, party: RelyingParty, profileId: string | null) => ({
  expectedRPID: party.id,
  expectedOrigin: party.origins,
  expectedChallenge: (challenge: string) =>
    deps.stores.signIns.passkeys.useChallenge(hashSecret(challenge), profileId, deps.now().toISOString())
});

export async function listPasskeys(deps: Deps, profileId: string): Promise<Passkey[]> {
  const passkeys = await deps.stores.signIns.passkeys.list(profileId);
  return passkeys.map(({ id, name, createdAt, lastUsedAt }) => ({ id, name, createdAt, lastUsedAt }));
}

export async function offerNewPasskey(deps: Deps, party: RelyingParty, profileId: string) {
  const { displayName } = await readProfile(deps, profileId);
  const held = await deps.stores.signIns.passkeys.list(profileId);
  if (held.length >= MAX_PASSKEYS)
    throw new Refusal("conflict", `You have ${MAX_PASSKEYS} passkeys. Remove one first.`);
  const options = await (
    await loadWebAuthn()
  ).generateRegistrationOptions({
    rpName: "Pickleball Organizer",
    rpID: party.id,
    userID: new TextEncoder().encode(profileId),
    userName: (await deps.stores.profiles.findEmail(profileId)) ?? displayName,
    userDisplayName: displayName,
    excludeCredentials: held.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" }
  });
  await keepChallenge(deps, options.challenge, profileId);
  return options;
}

export async function addPasskey(deps: Deps, party: RelyingParty, profileId: string, made: NewPasskey) {
  const outcome = await (
    await loadWebAuthn()
  )
    .verifyRegistrationResponse({
      response: { ...made, clientExtensionResults: {} },
      ...expectations(deps, party, profileId)
    })
    .catch(() => null);
  if (!outcome?.verified) throw new Refusal("invalid", "That passkey couldn't be checked. Try again.");
  const { id: credentialId, publicKey, counter } = outcome.registrationInfo.credential;
  const passkey = {
    id: randomUUID(),
    name: made.name,
    createdAt: deps.now().toISOString(),
    lastUsedAt: null
  };
  await deps.stores.signIns.passkeys.add({
    ...passkey,
    profileId,
    credentialId,
    publicKey: Buffer.from(publicKey),
    counter
  });
  return passkey;
}

export async function removePasskey(deps: Deps, profileId: string, id: string) {
  if (!(await deps.stores.signIns.passkeys.remove(profileId, id)))
    throw new Refusal("not_found", "There is no such passkey");
}

/** Names no account and no passkey, so it shows nobody who is signed up. */
export async function offerPasskeySignIn(deps: Deps, party: RelyingParty) {
  const options = await (
    await loadWebAuthn()
  ).generateAuthenticationOptions({ rpID: party.id, userVerification: "required" });
  await keepChallenge(deps, options.challenge, null);
  return options;
}

export async function signInWithPasskey(deps: Deps, party: RelyingParty, answer: PasskeyAnswer) {
  const refusal = new Refusal(
    "signed_out",
    "That passkey doesn't work here. Sign in by email instead.",
    "passkey_refused"
  );
  const passkey = await deps.stores.signIns.passkeys.find(answer.id);
  if (!passkey) throw refusal;
  const outcome = await (
    await loadWebAuthn()
  )
    .verifyAuthenticationResponse({
      response: { ...answer, clientExtensionResults: {} },
      credential: { id: answer.id, publicKey: new Uint8Array(passkey.publicKey), counter: passkey.counter },
      ...expectations(deps, party, null)
    })
    .catch(() => null);
  if (!outcome?.verified) throw refusal;
  await deps.stores.signIns.passkeys.recordUse(
    passkey.id,
    outcome.authenticationInfo.newCounter,
    deps.now().toISOString()
  );
  return grantToken(deps, passkey.profileId);
}
