import { ctx as routeFiles } from "expo-router/_ctx";

const GAP_MS = 30;

/** Runs each page's code ahead of time, one at a time, so that the first tap towards it doesn't have to. */
export function warmPages([file, ...rest] = routeFiles.keys()) {
  if (!file) return;
  setTimeout(() => {
    routeFiles(file);
    warmPages(rest);
  }, GAP_MS);
}
