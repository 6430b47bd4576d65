import { groupBy } from "@pickleball/shared";

import { importVenues, loadShippedVenues } from "../modules/venues/application/importVenues.ts";
import type { SiteFile, Skipped } from "../modules/venues/domain/catalog/site.ts";
import type { Job } from "./job.ts";

const MOST_EXAMPLES = 5;

const counted = (count: number) => count.toLocaleString("en-US");

export const describeSkipped = (skipped: Skipped[]) =>
  [...groupBy(skipped, (row) => row.cause)].map(([cause, rows]) => {
    const examples = rows.slice(0, MOST_EXAMPLES).map((row) => row.where);
    return `Skipped ${counted(rows.length)}, ${cause}: ${examples.join(", ")}${rows.length > MOST_EXAMPLES ? ", …" : ""}`;
  });

export const importSites: Job<SiteFile> = async ({ deps }, file, say) => {
  await loadShippedVenues(deps);
  const { added, updated, unchanged, skipped } = await importVenues(deps, file, (saved, total) =>
    say(`Saved ${counted(saved)} of ${counted(total)} venues`)
  );
  for (const line of describeSkipped(skipped)) say(line);
  say(
    `${counted(added.length)} added, ${counted(updated.length)} updated, ${counted(unchanged)} unchanged, ${counted(skipped.length)} skipped`
  );
};
