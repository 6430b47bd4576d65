import { access, constants, mkdir } from "node:fs/promises";

import { openDatabase } from "./database/open.ts";
import { SetupError, type Settings } from "./settings.ts";

async function checkDataDir(folder: string) {
  try {
    await mkdir(folder, { recursive: true, mode: 0o700 });
    await access(folder, constants.W_OK);
  } catch (error) {
    throw new SetupError(
      `DATA_DIR must be a folder that this user can write to. ${(error as Error).message}`
    );
  }
}

export async function openCheckedDatabase(settings: Settings) {
  if (!settings.DATABASE_URL) await checkDataDir(settings.DATA_DIR);
  return openDatabase(settings);
}
