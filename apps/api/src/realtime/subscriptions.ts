import type { Deps } from "../deps.ts";
import { MISSED, RECHECK } from "./bus.ts";

interface Outlet {
  send(text: string): void;
  mayStay(topic: string): Promise<boolean>;
  onDropped(topic: string): void;
  /** A right could not be checked, which is not the same as having lost it. */
  onUnsure(): void;
  onMissed(): void;
}

/** One socket's topics. While its right to one is being checked again, what arrives is held back. */
export function createSubscriptions(deps: Deps, outlet: Outlet) {
  const stops = new Map<string, () => void>();
  let held: Promise<void> | null = null;

  function hold(step: () => Promise<void> | void) {
    const turn = (held ?? Promise.resolve()).then(step).then(() => {
      if (held === turn) held = null;
    });
    held = turn;
  }

  function remove(topic: string) {
    stops.get(topic)?.();
    stops.delete(topic);
  }

  const clear = () => [...stops.keys()].forEach(remove);

  async function confirm(topic: string) {
    try {
      if ((await outlet.mayStay(topic)) || !stops.has(topic)) return;
      remove(topic);
      outlet.onDropped(topic);
    } catch (error) {
      deps.reportFault(error);
      clear();
      outlet.onUnsure();
    }
  }

  function receive(topic: string, text: string) {
    if (text === RECHECK) hold(() => confirm(topic));
    else if (text === MISSED) outlet.onMissed();
    else if (held) hold(() => (stops.has(topic) ? outlet.send(text) : undefined));
    else outlet.send(text);
  }

  return {
    count: () => stops.size,
    /** Listens first and checks second, so that a right withdrawn in between is not missed. */
    async add(topic: string) {
      remove(topic);
      stops.set(
        topic,
        deps.listen(topic, (text) => receive(topic, text))
      );
      receive(topic, RECHECK);
      await held;
      return stops.has(topic);
    },
    recheck: (topic: string) => receive(topic, RECHECK),
    remove,
    clear
  };
}
