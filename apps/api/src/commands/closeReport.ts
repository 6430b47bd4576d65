import { runJob } from "../operator/runJob.ts";
import type { Invocation } from "./catalog.ts";

export const run = ({ settings, args: [id = ""] }: Invocation) =>
  runJob(settings, "closeReport", id, console.log);
