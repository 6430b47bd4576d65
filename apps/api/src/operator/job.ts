import type { Db } from "../database/types.ts";
import type { Deps } from "../deps.ts";

/** Takes one line of output. A job with much to say waits for each. */
export type Say = (line: string) => unknown;

export interface Workplace {
  deps: Deps;
  db: Db;
}

/** An operator's work on the database. Its input is JSON, since it may run in the server's process. */
export type Job<Input> = (workplace: Workplace, input: Input, say: Say) => Promise<unknown>;
