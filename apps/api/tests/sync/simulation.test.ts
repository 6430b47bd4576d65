import { test } from "node:test";

import { createMemoryWorld } from "./memoryWorld.ts";
import { startServerWorld } from "./serverWorld.ts";
import { simulateNight } from "./simulation.ts";

const { SYNC_SEEDS, SYNC_FIRST_SEED = 0 } = process.env;

async function simulateNights(t, openWorld, usualCount) {
  const totals = { entries: 0, refused: 0, roundsAside: 0 };
  for (let night = 0; night < Number(SYNC_SEEDS ?? usualCount); night++) {
    const seed = Number(SYNC_FIRST_SEED) + night;
    const { session, entered, refused } = await simulateNight(openWorld(), seed).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
    totals.entries += entered.length;
    totals.refused += refused.length;
    totals.roundsAside += session.asideRounds.length;
  }
  t.diagnostic(JSON.stringify(totals));
}

test("on a bad network every phone ends up agreeing, and every final is applied or shown to someone", (t) =>
  simulateNights(t, createMemoryWorld, 30));

test("the same holds against the real server", async (t) => {
  const world = await startServerWorld();
  t.after(world.close);
  await simulateNights(t, () => world, 6);
});
