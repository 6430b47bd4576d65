import type { Db } from "./database/types.ts";
import type { Deps } from "./deps.ts";
import { RECHECK, type Bus } from "./realtime/bus.ts";
import { createStores } from "./stores.ts";

type Services = Pick<Deps, "settings" | "features" | "now" | "sendMail" | "reportFault">;
type Task = (deps: Deps) => unknown;

export function createDeps(db: Db, bus: Bus, services: Services): Deps {
  const bind = (handle: Db, afterCommit: Deps["afterCommit"], transaction: Deps["transaction"]): Deps => ({
    ...services,
    stores: createStores(handle),
    transaction,
    afterCommit,
    publish: (topic, message) => afterCommit(() => bus.publish(topic, JSON.stringify(message))),
    recheck: (topic) => afterCommit(() => bus.publish(topic, RECHECK)),
    listen: bus.listen
  });

  const runTask = (task: Task) => void (async () => task(root))().catch(services.reportFault);

  const root: Deps = bind(db, runTask, async (work) => {
    const tasks: Task[] = [];
    const result = await db.transaction((handle) => {
      const tx: Deps = bind(
        handle,
        (task) => tasks.push(task),
        (inner) => inner(tx)
      );
      return work(tx);
    });
    tasks.forEach(runTask);
    return result;
  });
  return root;
}
