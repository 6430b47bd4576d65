import { existsSync } from "node:fs";

import { readSettings, SetupError, type Settings } from "../settings.ts";

/** Runs an entry point with the settings from the environment and `.env`. */
export async function runCommand(command: (settings: Settings) => Promise<unknown>) {
  try {
    if (existsSync(".env")) process.loadEnvFile();
    await command(readSettings(process.env));
  } catch (error) {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  }
}
