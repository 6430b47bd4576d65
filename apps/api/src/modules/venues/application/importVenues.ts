import { randomUUID } from "node:crypto";

import type { Deps } from "../../../deps.ts";
import { planImport, type ImportPlan } from "../domain/catalog/planImport.ts";
import { readCsv } from "../domain/catalog/readCsv.ts";
import type { SiteFile } from "../domain/catalog/site.ts";

const BATCH = 2000;

/** All of the file or none of it. */
export function importVenues(
  deps: Deps,
  file: SiteFile,
  onProgress?: (saved: number, total: number) => void
): Promise<ImportPlan> {
  return deps.transaction(async ({ stores: { catalog } }) => {
    const { revision } = await catalog.beginRevision();
    const plan = planImport(catalog.loadGazetteer(), await catalog.listStored(), file.sites, randomUUID);
    const changed = [...plan.added, ...plan.updated];
    for (let at = 0; at < changed.length; at += BATCH) {
      await catalog.save(changed.slice(at, at + BATCH), revision);
      onProgress?.(Math.min(at + BATCH, changed.length), changed.length);
    }
    return { ...plan, skipped: [...file.skipped, ...plan.skipped] };
  });
}

/** Once for each database, so that a restart never undoes an operator's import. */
export async function loadShippedVenues(deps: Deps): Promise<void> {
  if (deps.settings.VENUE_CATALOG === "none" || (await deps.stores.catalog.readState()).hasShipped) return;
  await deps.transaction(async (tx) => {
    const { catalog } = tx.stores;
    // Another server may have loaded it while this one waited for the lock.
    if ((await catalog.beginRevision()).hasShipped) return;
    await importVenues(tx, readCsv(catalog.readShippedVenues()));
    await catalog.markShipped();
  });
}
