import type { Duty } from "@pickleball/shared";

import type { Deps } from "./deps.ts";
import type { Route } from "./http/route.ts";
import type { Transition } from "./modules/sessions/domain/sessionSave.ts";
import type { SocketAction } from "./realtime/socketAction.ts";

/** What a feature holds about a person. Account deletion and "Download my data" ask every feature. */
export interface PersonalData {
  /** What the person runs, and who could take each over. */
  listDuties?(deps: Deps, profileId: string): Promise<Duty[]>;
  /** Named sections of the download. */
  gather(deps: Deps, profileId: string): Promise<Record<string, unknown>>;
  /** Runs in the one deleting transaction. `chosen` maps a duty's id to the successor that the person picked. */
  erase(tx: Deps, profileId: string, chosen: Record<string, string>): Promise<void>;
}

/** For a feature that builds on sessions. */
export interface SessionHooks {
  /** Lets in someone who neither hosts nor plays, to read and to listen. */
  maySee?(deps: Deps, sessionId: string, viewerId: string): Promise<boolean>;
  /** Those who are due to play but not yet players, longest-standing first. They can take over from a host. */
  listExpected?(deps: Deps, sessionIds: string[]): Promise<{ sessionId: string; profileId: string }[]>;
  /** Runs in the transaction of every saved change but a running score, with the sessions locked. */
  changed?(tx: Deps, changes: Transition[]): Promise<void>;
}

export interface Feature {
  routes: Route[];
  /** Who may subscribe to `kind:id`, by kind. `viewerId` is null for a spectator. */
  topics?: Record<string, (deps: Deps, id: string, viewerId: string | null) => Promise<boolean>>;
  socketActions?: SocketAction[];
  personalData?: PersonalData;
  sessionHooks?: SessionHooks;
  /** Runs before the server listens. It may return what to run at shutdown. */
  start?(deps: Deps): Promise<(() => unknown) | void>;
}
