import { createPostgresDatabase } from "./apps/api/tests/support/testDatabase.ts";
import { makeScratchFolder } from "./apps/api/tests/support/testServer.ts";
import { openPostgres } from "./apps/api/src/database/postgres.ts";
import { openEmbedded } from "./apps/api/src/database/embedded.ts";
import { setStage, listCalls } from "./bench/routes/stage.ts";
import { timeCall } from "./bench/routes/timeCall.ts";
import { rmSync } from "node:fs";
const [size, only = "."] = process.argv.slice(2);
const pg = process.env.TEST_DATABASE_URL && (await createPostgresDatabase());
const dir = makeScratchFolder();
console.time("fill");
const stage = await setStage(pg ? await openPostgres(pg.url) : await openEmbedded(dir), size);
console.timeEnd("fill");
for (const [name, call] of listCalls(stage))
  if (new RegExp(only).test(name)) {
    try {
      const r = await timeCall(stage, name, call);
      console.log(r.ms.toFixed(1), r.queries + "q", (r.bytes / 1000).toFixed(1) + "k", name);
    } catch (e) {
      console.log("FAIL", name, e.message.slice(0, 200));
    }
  }
await stage.server.close();
if (pg) await pg.drop();
rmSync(dir, { recursive: true });
process.exit();
