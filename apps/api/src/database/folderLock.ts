import { open } from "node:fs/promises";
import { join } from "node:path";
// Pinned at 1.4: release 1.6 crashes Node 20 as it loads.
import { tryLock } from "fs-native-extensions";

import { SetupError } from "../settings.ts";

/**
 * Two processes on one embedded database lose data without a sign. The lock is the operating system's, so it
 * goes with its process: a restart after a crash has nothing to wait for.
 */
export async function lockFolder(folder: string): Promise<() => Promise<void>> {
  const file = await open(join(folder, "lock"), "a+");
  if (tryLock(file.fd)) return () => file.close();
  await file.close();
  throw new SetupError(`Another process is using ${folder}. Stop it first, or choose another DATA_DIR.`);
}
