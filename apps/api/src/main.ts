import { existsSync } from "node:fs";

import { readCommandLine, UsageError } from "./commands/commandLine.ts";
import { readSettings, SetupError } from "./settings.ts";

try {
  const asked = readCommandLine(process.argv.slice(2));
  if ("answer" in asked) console.log(asked.answer);
  else {
    if (existsSync(".env")) process.loadEnvFile();
    const settings = readSettings(process.env);
    await (await asked.command.load()).run({ settings, args: asked.args, flags: asked.flags });
  }
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(error instanceof UsageError ? 2 : 1);
}
