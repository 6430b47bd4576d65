import type { Session } from "@pickleball/shared";

import type { CommandLog } from "./entries.ts";

export interface Transition {
  before: Session;
  after: Session;
}

export interface SessionSave extends Transition {
  dueAt: string | null;
  log: CommandLog;
}
