import { startTestServer } from "./apps/api/tests/support/testServer.ts";
import { addSampleClub } from "./apps/api/src/demo/sampleClub.ts";
const s = await startTestServer();
console.time();
const c = await addSampleClub(s);
console.timeEnd();
console.log(
  c.finished.status,
  c.openPlay.rounds.length,
  c.venue,
  (await c.host.call("GET", "/sessions")).items.map((i) => [i.theme, i.status])
);
await s.close();
