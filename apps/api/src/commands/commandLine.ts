import { resolve } from "node:path";
import { parseArgs } from "node:util";

import manifest from "../../../../package.json" with { type: "json" };
import { SetupError } from "../settings.ts";
import { commands } from "./catalog.ts";

export class UsageError extends SetupError {}

const usageOf = (name: string) => `${name} ${commands[name]?.usage ?? ""}`.trim();

const describeCommands = () =>
  [
    `Usage: ${manifest.name} [COMMAND]`,
    "",
    ...Object.entries(commands).map(([name, { summary }]) => `  ${usageOf(name).padEnd(26)}${summary}`),
    "",
    `  ${"-h, --help".padEnd(26)}Show this, or a command's usage`,
    `  ${"-v, --version".padEnd(26)}Show the version`,
    "",
    "Settings come from the environment or from .env in the current folder. The main ones are",
    "PORT (3000), DATA_DIR (./data), DATABASE_URL, REDIS_URL, SMTP_URL and PUBLIC_URL.",
    "The exit code is 0 when done, 1 when it failed, and 2 for a wrong command line."
  ].join("\n");

const describeCommand = (name: string) =>
  `Usage: ${manifest.name} ${usageOf(name)}\n${commands[name]?.summary}.`;

function refuseWord(name: string, word?: string) {
  const hint = name === "serve" ? "\nSettings come from the environment, as in PORT=8080." : "";
  return new UsageError(`${name} does not take "${word}".\n${describeCommand(name)}${hint}`);
}

/** The command to run, or the text that answers --help or --version. */
export function readCommandLine(words: string[]) {
  const { positionals, tokens } = parseArgs({ args: words, strict: false, tokens: true });
  const flags = tokens.flatMap((token) =>
    token.kind === "option" ? words.slice(token.index, token.index + 1) : []
  );
  const [name = "serve", ...args] = positionals;
  const wantsHelp = flags.includes("--help") || flags.includes("-h");
  if (flags.includes("--version") || flags.includes("-v")) return { answer: manifest.version };
  if (name === "help" || (wantsHelp && positionals.length === 0)) return { answer: describeCommands() };

  const command = Object.hasOwn(commands, name) ? commands[name] : undefined;
  if (!command && tokens[0]?.kind === "option") throw refuseWord("serve", flags[0]);
  if (!command) throw new UsageError(`There is no command "${name}".\n\n${describeCommands()}`);
  if (wantsHelp) return { answer: describeCommand(name) };

  const parts = command.usage?.split(" ") ?? [];
  const slots = parts.filter((part) => !part.startsWith("[--"));
  const [strayFlag, missing] = [flags.find((flag) => !parts.includes(`[${flag}]`)), slots[args.length]];
  const stray = strayFlag ?? args[slots.length];
  if (stray !== undefined) throw refuseWord(name, stray);
  if (missing && !missing.startsWith("["))
    throw new UsageError(`${missing} is missing.\n${describeCommand(name)}`);
  return { command, args, flags };
}

/** npm runs this project's scripts from its root, wherever the command was typed. */
export function resolveTypedPath(path: string) {
  const { npm_package_name, INIT_CWD = "" } = process.env;
  return resolve(npm_package_name === manifest.name ? INIT_CWD : "", path);
}
