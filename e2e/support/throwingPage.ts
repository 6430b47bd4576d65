// A test file that must fail: pageErrors.test.ts runs it.
import { after, test } from "node:test";

import { startTestServer } from "../../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

test("a page throws", async () => {
  const { page } = await open(server, { path: "/openapi.json" });
  await Promise.all([
    page.waitForEvent("pageerror"),
    page.evaluate("setTimeout(() => { throw new Error('On purpose'); })")
  ]);
});
