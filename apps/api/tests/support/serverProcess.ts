import { spawn } from "node:child_process";
import { once } from "node:events";

import { shippedPath } from "../../src/paths.ts";
import { createClient, eventually, signUpAt } from "./client.ts";

/** The server as an operator runs it: its own process, on files or PostgreSQL, with codes on the console. */
export async function spawnServer(environment, words = []) {
  const child = spawn(process.execPath, ["--import", "tsx", "apps/api/src/main.ts", ...words], {
    cwd: shippedPath(""),
    env: { PATH: process.env.PATH, PORT: "0", VENUE_CATALOG: "none", ...environment }
  });
  const exited = once(child, "close");
  let output = "";
  let running = true;
  exited.then(() => (running = false));
  for (const stream of [child.stdout, child.stderr]) stream.on("data", (data) => (output += data));

  const findUrl = () => output.match(/ready at (\S+)/)?.[1];
  await eventually(() => findUrl() || !running, "the server to start", 120_000);
  const url = findUrl();
  if (!url) throw new Error(output);

  const findCode = (email) =>
    output
      .split("\n")
      .findLast((line) => line.includes(email))
      ?.match(/\d{6}$/)?.[0];
  const readCode = (email) => eventually(() => findCode(email), `a code for ${email}`);
  return {
    url,
    pid: child.pid,
    readCode,
    readOutput: () => output,
    isRunning: () => running,
    nobody: createClient(url),
    signUp: (displayName, profile?) => signUpAt(url, readCode, displayName, profile),
    close(signal = "SIGTERM") {
      child.kill(signal);
      return exited;
    }
  };
}
