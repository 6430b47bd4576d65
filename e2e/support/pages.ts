import { readdirSync } from "node:fs";

/** Every page of the app, as its route file names it: "/session/[id]/results". */
export const listPages = () =>
  readdirSync(new URL("../../apps/mobile/app", import.meta.url), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !/(_layout|\+html)/.test(file))
    .map((file) => `/${file.replace(/\(\w+\)\//g, "").replace(/\/?(index)?\.tsx$/, "")}`)
    .sort();
