import { EventEmitter } from "node:events";

/** Carries a message, already turned into JSON, to everyone who listens on its topic. */
export interface Bus {
  publish(topic: string, text: string): void;
  /** Returns the function that stops listening. */
  listen(topic: string, listener: (text: string) => void): () => void;
  listTopics(): string[];
  close(): Promise<void>;
}

/** Never forwarded to a phone: it makes each socket on the topic prove again that it may be there. */
export const RECHECK = "recheck";

/** Never forwarded either: a message on the topic may have been lost, so each socket on it must catch up. */
export const MISSED = "missed";

export function createLocalBus(): Bus {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    publish: (topic, text) => void emitter.emit(topic, text),
    listen(topic, listener) {
      emitter.on(topic, listener);
      return () => emitter.off(topic, listener);
    },
    listTopics: () => emitter.eventNames().map(String),
    close: async () => void emitter.removeAllListeners()
  };
}
