import { runJob } from "../operator/runJob.ts";
import type { Invocation } from "./catalog.ts";

export const run = ({ settings }: Invocation) => runJob(settings, "listReports", null, console.log);
