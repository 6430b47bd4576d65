import { test } from "node:test";

import { createMemoryWorld } from "./memoryWorld.ts";
import { simulateNight } from "./simulation.ts";

const SEED_COUNT = Number(process.env.SYNC_SEEDS ?? 30);

test("on a bad network every phone ends up agreeing, and every final is applied or shown to someone", async (t) => {
  const totals = { entries: 0, refused: 0, roundsAside: 0 };
  for (let seed = 0; seed < SEED_COUNT; seed++) {
    const { session, entered, refused } = await simulateNight(createMemoryWorld(), seed).catch((cause) => {
      throw new Error(`Seed ${seed}: ${cause.message}`, { cause });
    });
    totals.entries += entered.length;
    totals.refused += refused.length;
    totals.roundsAside += session.asideRounds.length;
  }
  t.diagnostic(JSON.stringify(totals));
});
