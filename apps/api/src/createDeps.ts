import type { Db } from "./database/types.ts";
import type { Deps } from "./deps.ts";
import { MISSED, RECHECK, type Bus } from "./realtime/bus.ts";
import { createStores } from "./stores.ts";

type Services = Pick<Deps, "settings" | "features" | "now" | "sendMail" | "reportFault">;
type Task = (deps: Deps) => unknown;

export function createDeps(db: Db, bus: Bus, services: Services): Deps {
  const bind = (
    handle: Db,
    afterCommit: Deps["afterCommit"],
    send: Bus["publish"],
    transaction: Deps["transaction"]
  ): Deps => ({
    ...services,
    stores: createStores(handle),
    transaction,
    afterCommit,
    publish: (topic, message) => send(topic, JSON.stringify(message)),
    recheck: (topic) => send(topic, RECHECK),
    listen: bus.listen
  });

  const runTask = (task: Task) => void (async () => task(root))().catch(services.reportFault);

  const root: Deps = bind(db, runTask, bus.publish, async (work) => {
    const tasks: Task[] = [];
    const sent = new Map<string, Set<string>>();
    let isCommitting = false;
    function sendLater(topic: string, text: string) {
      const texts = sent.get(topic) ?? new Set();
      // Each repeat would be another refetch on every phone.
      if (texts.has(text)) return;
      sent.set(topic, texts.add(text));
      tasks.push(() => bus.publish(topic, text));
    }
    try {
      const result = await db.transaction(async (handle) => {
        const tx: Deps = bind(
          handle,
          (task) => tasks.push(task),
          sendLater,
          (inner) => inner(tx)
        );
        const outcome = await work(tx);
        isCommitting = true;
        return outcome;
      });
      tasks.forEach(runTask);
      return result;
    } catch (error) {
      // A commit whose answer was lost may have happened, and its retry would then tell nobody.
      if (isCommitting) for (const topic of sent.keys()) bus.publish(topic, MISSED);
      throw error;
    }
  });
  return root;
}
