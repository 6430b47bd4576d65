import type { Deps } from "../deps.ts";
import { RECHECK } from "./bus.ts";

interface Outlet {
  send(text: string): void;
  mayStay(topic: string): Promise<boolean>;
  onDropped(topic: string): void;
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

  async function confirm(topic: string) {
    const allowed = await outlet.mayStay(topic).catch(deps.reportFault);
    if (allowed || !stops.has(topic)) return;
    remove(topic);
    outlet.onDropped(topic);
  }

  function receive(topic: string, text: string) {
    if (text === RECHECK) hold(() => confirm(topic));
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
    clear: () => [...stops.keys()].forEach(remove)
  };
}
