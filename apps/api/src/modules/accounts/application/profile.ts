import { Refusal, wholePage, type ProfileChange } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";

const MAX_MATCHES = 20;

export async function readProfile(deps: Deps, profileId: string) {
  const profile = await deps.stores.profiles.find(profileId);
  if (!profile) throw new Refusal("signed_out", "Sign in to carry on");
  return profile;
}

export async function changeProfile(deps: Deps, profileId: string, change: ProfileChange) {
  await deps.stores.profiles.change(profileId, change);
  return readProfile(deps, profileId);
}

export async function searchPeople(deps: Deps, name: string) {
  return wholePage(await deps.stores.profiles.search(name, MAX_MATCHES));
}
