import type { Db } from "./database/types.ts";
import { createProfileStore } from "./modules/accounts/infrastructure/profileStore.ts";
import { createSignInStore } from "./modules/accounts/infrastructure/signInStore.ts";
import { createCatalogStore } from "./modules/venues/infrastructure/catalogStore.ts";
import { createVenueStore } from "./modules/venues/infrastructure/venueStore.ts";

export function createStores(db: Db) {
  return {
    profiles: createProfileStore(db),
    catalog: createCatalogStore(db),
    venues: createVenueStore(db),
    signIns: createSignInStore(db)
  };
}

export type Stores = ReturnType<typeof createStores>;
