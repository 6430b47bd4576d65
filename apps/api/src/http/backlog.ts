import { Refusal } from "@pickleball/shared";

export const MAX_BACKLOG = 250;
export const MAX_WAIT_MS = 1000;

/**
 * The work in hand. More is refused only while the backlog is both long and old: a burst that is being worked off
 * is not old, and one slow request is not long.
 */
export function createBacklog() {
  // A set keeps its order, so the first job is the oldest.
  const jobs = new Set<{ since: number }>();

  function isFull() {
    if (jobs.size < MAX_BACKLOG) return false;
    const [oldest] = jobs;
    return oldest !== undefined && performance.now() - oldest.since > MAX_WAIT_MS;
  }

  return {
    admit() {
      if (isFull()) throw new Refusal("unavailable", "The server is busy. Try again in a moment.", "busy");
    },
    async track<Result>(work: () => Promise<Result>) {
      const job = { since: performance.now() };
      jobs.add(job);
      try {
        return await work();
      } finally {
        jobs.delete(job);
      }
    }
  };
}

export type Backlog = ReturnType<typeof createBacklog>;
