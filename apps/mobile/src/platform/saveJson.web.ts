import { downloadFile } from "./downloadFile";

export async function saveJson(value: unknown) {
  downloadFile(
    new File([JSON.stringify(value, null, 2)], "pickleball-my-data.json", { type: "application/json" })
  );
}

/** A browser keeps no copy besides the download itself. */
export function discardSavedJson() {}
