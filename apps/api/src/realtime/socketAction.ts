import type { SocketMessage } from "@pickleball/shared";
import type * as z from "zod";

import type { Deps } from "../deps.ts";
import type { RateLimit } from "../http/rateLimits.ts";

/** A message that a signed-in phone may send. A refusal goes back to it as `{ type: "error" }`. */
export interface SocketAction<Schema extends z.ZodType = z.ZodType> {
  type: string;
  schema: Schema;
  limit?: RateLimit;
  handle(deps: Deps, viewerId: string, message: z.output<Schema>): Promise<SocketMessage | void>;
}

export const defineSocketAction = <Schema extends z.ZodType>(action: SocketAction<Schema>): SocketAction =>
  action;
