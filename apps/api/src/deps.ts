import type { SocketMessage } from "@pickleball/shared";

import type { Feature } from "./feature.ts";
import type { Settings } from "./settings.ts";
import type { Stores } from "./stores.ts";

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** What every use case is a function of. */
export interface Deps {
  stores: Stores;
  settings: Settings;
  features: readonly Feature[];
  now(): Date;
  sendMail(mail: Mail): Promise<void>;
  /** Logs a fault without its message's contents, which may hold personal data. */
  reportFault(error: unknown): void;
  /**
   * Runs `work` in one transaction; one inside another joins it. Use only the `tx` that it is given: on the
   * embedded database the outer `deps` would wait for ever.
   */
  transaction<Result>(work: (tx: Deps) => Promise<Result>): Promise<Result>;
  /** Runs `task` once the transaction has committed, or now outside of one. Nobody waits for it. */
  afterCommit(task: (deps: Deps) => unknown): void;
  /** Sends to every socket on the topic, on every server, after the commit. */
  publish<Message extends SocketMessage>(topic: string, message: Message): void;
  /** Drops the sockets that may no longer be on the topic. On a person's topic it checks their tokens. */
  recheck(topic: string): void;
  /** Hears what any server publishes on the topic. Returns the function that stops listening. */
  listen(topic: string, listener: (text: string) => void): () => void;
}
