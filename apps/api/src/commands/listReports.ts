import { openDatabase } from "../database/open.ts";
import { describeReport } from "../modules/chat/domain/describeReport.ts";
import { createSafetyStore } from "../modules/chat/infrastructure/safetyStore.ts";
import { runCommand } from "./runCommand.ts";

await runCommand(async (settings) => {
  const database = await openDatabase(settings);
  const reports = await createSafetyStore(database.db).listReports().finally(database.close);
  console.log(reports.length === 0 ? "There are no reports." : reports.map(describeReport).join("\n\n"));
});
