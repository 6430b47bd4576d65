import { once } from "node:events";
import { createServer } from "node:net";

/** For a service that must come back at the same address after a restart. */
export async function findFreePort() {
  for (;;) {
    // Below the range that the system hands out, so that nobody takes it while the service is down.
    const port = 20_000 + Math.floor(Math.random() * 12_000);
    const probe = createServer().listen(port, "127.0.0.1");
    if (!(await once(probe, "listening").catch(() => null))) continue;
    await once(probe.close(), "close");
    return port;
  }
}
