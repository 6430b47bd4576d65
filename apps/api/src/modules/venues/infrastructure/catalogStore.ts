import { getTableColumns, gt, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";

import { selectRows } from "../../../database/rows.ts";
import type { Db } from "../../../database/types.ts";
import type { StoredVenue } from "../domain/catalog/mergeSites.ts";
import { VenueIndex } from "../domain/search/venueIndex.ts";
import { loadGazetteer, readShippedVenues } from "./shippedCatalog.ts";
import { venueCatalog, venues } from "./tables.ts";
import { venueColumns } from "./venueStore.ts";

const { revision: _revision, ...storedColumns } = getTableColumns(venues);

const TAKE_NEW_VALUES = Object.fromEntries(
  Object.keys(getTableColumns(venues)).map((field) => [field, sql.raw(`excluded.${toSnakeCase(field)}`)])
);

export function createCatalogStore(db: Db) {
  let index: VenueIndex | undefined;
  let indexedRevision = 0;
  let catchingUp: Promise<unknown> = Promise.resolve();

  async function readState() {
    const [state] = await db.select().from(venueCatalog);
    return state ?? { revision: 0, hasShipped: false };
  }

  async function catchUp(target: VenueIndex, revision: number) {
    if (revision <= indexedRevision) return;
    const changed = await db.select(venueColumns).from(venues).where(gt(venues.revision, indexedRevision));
    for (const venue of changed) target.put(venue);
    indexedRevision = revision;
  }

  return {
    loadGazetteer,
    readShippedVenues,
    readState,

    /** The index is only a cache: each use checks the revision, so it follows any process that writes. */
    async readIndex() {
      const target = (index ??= new VenueIndex());
      const { revision } = await readState();
      if (revision > indexedRevision) {
        const caughtUp = catchingUp.then(() => catchUp(target, revision));
        catchingUp = caughtUp.catch(() => {});
        await caughtUp;
      }
      return target;
    },

    /** Holds off other writers until the transaction ends, and gives the revision to save under. */
    async beginRevision() {
      await db
        .insert(venueCatalog)
        .values({ id: 1, revision: 1 })
        .onConflictDoUpdate({
          target: venueCatalog.id,
          set: { revision: sql`${venueCatalog.revision} + 1` }
        });
      return readState();
    },

    async markShipped() {
      await db.update(venueCatalog).set({ hasShipped: true });
    },

    listStored: (): Promise<StoredVenue[]> => db.select(storedColumns).from(venues).orderBy(venues.id),

    async save(changed: StoredVenue[], revision: number) {
      const rows = changed.map((venue) => ({ ...venue, revision }));
      await db
        .insert(venues)
        .select(selectRows(venues, rows))
        .onConflictDoUpdate({ target: venues.id, set: TAKE_NEW_VALUES });
    }
  };
}
