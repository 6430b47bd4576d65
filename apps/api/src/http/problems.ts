import { Refusal, REFUSAL_STATUS, type Problem } from "@pickleball/shared";

import { isOutage } from "../database/outage.ts";

interface Coded {
  code?: string;
  statusCode?: number;
  message?: string;
  cause?: Coded;
}

// Two requests that race can each pass their checks; the database's constraints then stop the second.
const CONSTRAINT_MESSAGES: Record<string, string> = {
  "23503": "Something that this refers to no longer exists",
  "23505": "That id is already in use"
};

/** The status and body for any error. A fault of ours is reported, and its details are not shown. */
export function describeError(error: unknown, reportFault: (error: unknown) => void): [number, Problem] {
  if (error instanceof Refusal)
    return [REFUSAL_STATUS[error.kind], { code: error.code, message: error.message }];

  const { statusCode = 500, message = "", cause } = error as Coded;
  if (statusCode < 500)
    return [statusCode, { code: statusCode === 413 ? "too_large" : "malformed", message }];

  const clash = CONSTRAINT_MESSAGES[cause?.code ?? ""];
  if (clash) return [409, { code: "conflict", message: clash }];

  reportFault(error);
  if (isOutage(error))
    return [503, { code: "database_away", message: "The server is having trouble. Try again in a moment." }];
  return [500, { code: "server_fault", message: "Something went wrong on our side. Try again." }];
}

/** A query's or a mail server's error message quotes people's data, so only kinds, codes and frames are kept. */
export function scrubFault(error: unknown): object {
  if (!(error instanceof Error)) return { kind: typeof error };
  const frames = error.stack?.slice(error.stack.indexOf(error.message) + error.message.length);
  return {
    kind: error.constructor.name,
    code: (error as Coded).code,
    frames: frames?.match(/(?<=^ {4}at ).*/gm)?.slice(0, 8),
    cause: error.cause ? scrubFault(error.cause) : undefined
  };
}
