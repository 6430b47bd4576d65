import { readCsv } from "./readCsv.ts";
import { readOsm } from "./readOsm.ts";
import type { SiteFile } from "./site.ts";

/** Goes by what the file holds, not by what it is called. */
export const readSiteFile = (text: string): SiteFile =>
  /^\s*[{[]/.test(text) ? readOsm(text) : readCsv(text);
