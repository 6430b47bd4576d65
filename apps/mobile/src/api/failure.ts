import type { Problem } from "@pickleball/shared";

/** A request that did not succeed. The status is 0 when no answer came. */
export interface Failure extends Problem {
  status: number;
}

export const NO_CONNECTION: Failure = {
  status: 0,
  code: "offline",
  message: "No connection. Try again when you have a signal."
};

/** A sentence for a person, from a Failure, a Refusal or a plain string. */
export function explainFailure(error: unknown): string {
  if (typeof error === "string") return error;
  return (error as Partial<Problem> | undefined)?.message ?? "Something went wrong. Try again.";
}
