import { startTestServer } from "./apps/api/tests/support/testServer.ts";
import { createClient, ok } from "./apps/api/tests/support/client.ts";
import { fillClub } from "./bench/support/fillClub.ts";
for (const size of ["usual", "tenfold"]) {
  const server = await startTestServer();
  console.time(size);
  const c = await fillClub(server, size);
  console.timeEnd(size);
  console.log(process.cpuUsage());
  const h = createClient(server.url, c.host.token);
  for (const p of [
    "/sessions",
    "/events?list=mine",
    `/leagues/${c.league.id}/standings`,
    "/conversations",
    "/me/duties",
    "/me/data"
  ]) {
    console.time(p);
    const b = await ok(h.get(p));
    console.timeEnd(p);
    console.log(JSON.stringify(b).length);
  }
  await server.close();
}
