import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

const DOWNLOAD_NAME = "pickleball-my-data.json";

export async function saveJson(value: unknown) {
  const file = new File(Paths.cache, DOWNLOAD_NAME);
  file.write(JSON.stringify(value, null, 2));
  await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
}

/** The receiving app may read the file after the share sheet closes, so it stays until its owner leaves. */
export function discardSavedJson() {
  const file = new File(Paths.cache, DOWNLOAD_NAME);
  if (file.exists) file.delete();
}
