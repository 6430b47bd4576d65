import type { Backlog } from "./backlog.ts";
import type { Throttle } from "./rateLimits.ts";

/** What a request or a socket message passes on its way in. */
export interface Gate {
  throttle: Throttle;
  backlog: Backlog;
}
