import { idSchema } from "@pickleball/shared";

import { writeBackup } from "../backup/writeBackup.ts";
import { describeReport } from "../modules/chat/domain/describeReport.ts";
import { SetupError } from "../settings.ts";
import { importSites } from "./importSites.ts";
import type { Job } from "./job.ts";

const backUp: Job<null> = ({ deps, db }, _input, say) => writeBackup(db, !deps.settings.DATABASE_URL, say);

const listReports: Job<null> = async ({ deps }, _input, say) => {
  const reports = await deps.stores.safety.listReports();
  say(reports.length === 0 ? "There are no reports." : reports.map(describeReport).join("\n\n"));
};

const closeReport: Job<string> = async ({ deps }, id, say) => {
  const isClosed = idSchema.safeParse(id).success && (await deps.stores.safety.removeReport(id));
  if (!isClosed) throw new SetupError(`No report has the id ${id}. The reports command lists them.`);
  say("The report is closed.");
};

const byName = { backUp, importSites, listReports, closeReport };

export type JobName = keyof typeof byName;
export type JobInput<Name extends JobName> = Parameters<(typeof byName)[Name]>[1];
export const jobs: { [Name in JobName]: Job<JobInput<Name>> } = byName;
