import { DrizzleQueryError } from "drizzle-orm";

/** No connection could be had. It is no Refusal, since a refused command is final and this one must be retried. */
export class DatabaseUnreachable extends Error {}

// A lost connection, a deadlock, no room, a shutdown, and a standby that is not yet promoted.
const PASSING_STATE = /^(08|40|53|57|25006)/;

/** Whether the database failed for a reason of its own, so that the same request may work later. */
export function isOutage(error: unknown): boolean {
  if (error instanceof DatabaseUnreachable) return true;
  if (!(error instanceof DrizzleQueryError) || !error.cause) return false;
  const { cause } = error;
  if ("severity" in cause && "code" in cause) return PASSING_STATE.test(String(cause.code));
  // What is not the database's own answer comes from the line to it, unless the query could not be written.
  return !(cause instanceof TypeError || cause instanceof RangeError);
}
