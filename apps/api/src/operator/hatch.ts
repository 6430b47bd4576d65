// The embedded database takes one process, so a running server does the operator's jobs. It takes them on a
// loopback port, from whoever can read the key that it leaves in DATA_DIR.
import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readFile, rm, writeFile } from "node:fs/promises";
import { createServer, request, type IncomingMessage, type ServerResponse } from "node:http";
import type { AddressInfo } from "node:net";
import { join } from "node:path";
import { json } from "node:stream/consumers";

import { readLines, writeLine } from "../backup/lines.ts";
import { scrubFault } from "../http/problems.ts";
import { SetupError } from "../settings.ts";
import type { Say, Workplace } from "./job.ts";
import { jobs, type JobInput, type JobName } from "./jobs.ts";

const HOST = "127.0.0.1";
const DONE = "done";

const keyFileIn = (dataDir: string) => join(dataDir, "operator.json");

async function answerJob<Name extends JobName>(
  workplace: Workplace,
  asked: IncomingMessage,
  answer: ServerResponse
) {
  let outcome = DONE;
  try {
    const { name, input } = (await json(asked)) as { name: Name; input: JobInput<Name> };
    answer.flushHeaders();
    await jobs[name](workplace, input, (line) => writeLine(answer, line));
  } catch (error) {
    outcome =
      error instanceof SetupError ? error.message : `The server failed: ${JSON.stringify(scrubFault(error))}`;
  }
  // In a trailer, because a job can fail after its first lines have gone.
  answer.addTrailers({ outcome: encodeURIComponent(outcome) });
  answer.end();
}

/** Returns the function that closes it. */
export async function openHatch(workplace: Workplace) {
  const [key, keyFile] = [randomUUID(), keyFileIn(workplace.deps.settings.DATA_DIR)];
  const server = createServer((asked, answer) => {
    if (asked.headers.authorization !== key) return answer.writeHead(404).end();
    return answerJob(workplace, asked, answer.setHeader("transfer-encoding", "chunked"));
  });
  await once(server.listen(0, HOST), "listening");
  await writeFile(keyFile, JSON.stringify({ port: (server.address() as AddressInfo).port, key }), {
    mode: 0o600
  });
  return async () => {
    await rm(keyFile, { force: true });
    server.close().closeAllConnections();
  };
}

async function knock(dataDir: string, body: string) {
  const { port, key } = JSON.parse(await readFile(keyFileIn(dataDir), "utf8"));
  const asked = request({ host: HOST, port, method: "POST", agent: false, headers: { authorization: key } });
  // A line that breaks later is noticed by whoever reads the answer.
  const [answer] = await once(asked.on("error", () => {}).end(body), "response");
  return answer as IncomingMessage;
}

/** False when no server is there to take the job. */
export async function handOverJob(dataDir: string, name: JobName, input: unknown, say: Say) {
  const answer = await knock(dataDir, JSON.stringify({ name, input })).catch(() => undefined);
  if (answer?.statusCode !== 200) return false;
  try {
    for await (const line of readLines(answer)) await say(line);
  } catch (error) {
    if (error !== answer.errored) throw error;
  }
  const outcome = decodeURIComponent(answer.trailers.outcome ?? "The server stopped before it had finished.");
  if (outcome !== DONE) throw new SetupError(outcome);
  return true;
}
