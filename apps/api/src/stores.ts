import type { Db } from "./database/types.ts";
import { createProfileStore } from "./modules/accounts/infrastructure/profileStore.ts";
import { createSignInStore } from "./modules/accounts/infrastructure/signInStore.ts";

export function createStores(db: Db) {
  return {
    profiles: createProfileStore(db),
    signIns: createSignInStore(db)
  };
}

export type Stores = ReturnType<typeof createStores>;
