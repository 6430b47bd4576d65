import { ACCOUNT_DELETED, personTopic, type Duty } from "@pickleball/shared";

import type { Deps } from "../../../deps.ts";
import type { PersonalData } from "../../../feature.ts";
import { listPasskeys } from "./passkeys.ts";
import { readProfile } from "./profile.ts";

const DEADLOCK = "40P01";
const MAX_TRIES = 4;

const listHolders = (deps: Deps) => deps.features.flatMap((feature) => feature.personalData ?? []);

export const accountPersonalData: PersonalData = {
  async gather(deps, profileId) {
    const { profiles, signIns } = deps.stores;
    const photo = await profiles.findPhoto("profileId", profileId);
    return {
      profile: { ...(await readProfile(deps, profileId)), email: await profiles.findEmail(profileId) },
      photo: photo ? `data:image/jpeg;base64,${photo.toString("base64")}` : null,
      passkeys: await listPasskeys(deps, profileId),
      signIns: await signIns.listTokens(profileId)
    };
  },
  erase: (tx, profileId) => tx.stores.profiles.remove(profileId)
};

export async function listAllDuties(deps: Deps, profileId: string): Promise<Duty[]> {
  const duties = await Promise.all(
    listHolders(deps).map((holder) => holder.listDuties?.(deps, profileId) ?? [])
  );
  return duties.flat();
}

export async function gatherAllData(deps: Deps, profileId: string): Promise<Record<string, unknown>> {
  const sections = await Promise.all(listHolders(deps).map((holder) => holder.gather(deps, profileId)));
  return Object.assign({ exportedAt: deps.now().toISOString() }, ...sections);
}

export const readAccountStanding = async (deps: Deps, profileId: string) => ({
  exists: Boolean(await deps.stores.profiles.find(profileId))
});

/** All or nothing. Features let go in the reverse of the order in which they build on each other. */
function eraseEverywhere(deps: Deps, profileId: string, successors: Record<string, string>) {
  return deps.transaction(async (tx) => {
    await tx.stores.profiles.lock(profileId);
    tx.publish(personTopic(profileId), { type: ACCOUNT_DELETED });
    tx.recheck(personTopic(profileId));
    for (const holder of listHolders(tx).reverse()) await holder.erase(tx, profileId, successors);
  });
}

/** Deletion locks the person before their sessions, and a score the other way round, so it may have to start again. */
export async function deleteAccount(deps: Deps, profileId: string, successors: Record<string, string>) {
  for (let tries = 1; ; tries++) {
    try {
      return await eraseEverywhere(deps, profileId, successors);
    } catch (error) {
      if (tries === MAX_TRIES || (error as { cause?: { code?: string } }).cause?.code !== DEADLOCK)
        throw error;
    }
  }
}
