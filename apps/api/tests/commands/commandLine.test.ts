import assert from "node:assert/strict";
import { test } from "node:test";

import { commands } from "../../src/commands/catalog.ts";
import { readCommandLine, UsageError } from "../../src/commands/commandLine.ts";
import { runCommand } from "./support.ts";

const read = (line) => readCommandLine(line.split(" ").filter(Boolean));

test("with no command it serves, and flags may stand anywhere", () => {
  assert.equal(read("").command, commands.serve);
  for (const line of ["restore --replace a.gz", "restore a.gz --replace"])
    assert.deepEqual(read(line), { command: commands.restore, args: ["a.gz"], flags: ["--replace"] });
  assert.deepEqual(read("backup -").args, ["-"]);
  assert.deepEqual(read("backup -- --odd-name").args, ["--odd-name"]);
});

test("help lists every command, and each has its own", () => {
  for (const name of Object.keys(commands)) {
    assert.match(read("--help").answer, new RegExp(`^  ${name} `, "m"));
    assert.match(read(`${name} -h`).answer, new RegExp(`^Usage: pickleball-organizer ${name}`));
  }
  assert.match(read("--version").answer, /^\d+\.\d+\.\d+$/);
});

test("a wrong command line names its fault", () => {
  const faults = {
    bakup: /no command "bakup"/,
    constructor: /no command/,
    restore: /FILE is missing/,
    "restore a.gz --replace=no": /does not take "--replace=no"/,
    "backup a.gz b.gz": /does not take "b.gz"/,
    "--port 8080": /does not take "--port".*PORT=8080/s
  };
  for (const [line, message] of Object.entries(faults))
    assert.throws(
      () => read(line),
      (error) => error instanceof UsageError && message.test(error.message),
      line
    );
});

test("a wrong command line exits with 2, and help needs no valid settings", async () => {
  const runs = await Promise.all([runCommand(["bakup"]), runCommand(["--help"], { PORT: "many" })]);
  assert.deepEqual(
    runs.map(({ code }) => code),
    [2, 0]
  );
});
