import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { guests, hostSession } from "./support/liveSession.ts";

const open = await startBrowser();
const server = await startTestServer();
after(() => server.close());
const host = await server.signUp("Host");

const goBack = (phone) => phone.page.evaluate("history.back()");

test("a half-typed name is not lost to either Back without a question", async () => {
  const phone = await open(server, { person: host });
  await phone.tap("Quick start");
  await phone.fill("Player name", "Ann");
  for (const leave of [() => phone.tap("Back"), () => goBack(phone)]) {
    await leave();
    await phone.tap("Keep editing");
    assert.equal(await phone.page.getByLabel("Player name").inputValue(), "Ann");
    assert.match(phone.page.url(), /quick-start$/);
  }
  await goBack(phone);
  await phone.tap("Discard");
  await phone.see("New session");
  await phone.page.waitForURL("/");
});

test("the browser's Back goes a step back in the wizard, and leaves from the first", async () => {
  const phone = await open(server, { person: host });
  await phone.tap("New session");
  await phone.tap("Next");
  await phone.see("Step 2 of 4");
  await goBack(phone);
  await phone.see("Step 1 of 4");
  await goBack(phone);
  await phone.see("Quick start");
});

test("the browser's Back closes a sheet, which asks first if something was typed in it", async () => {
  const { path } = await hostSession(host, { format: "smart_open", players: guests(5) });
  const phone = await open(server, { person: host });
  await phone.tap(/Smart open play/);
  await phone.tap("Players", "tab");
  await phone.tap("Add a late player");
  await phone.fill("Player name", "Zed");
  await goBack(phone);
  await phone.tap("Discard");
  await phone.page.getByRole("dialog").waitFor({ state: "detached" });
  assert.equal(new URL(phone.page.url()).pathname, path);
});

test("text follows the browser's font size, up to twice the usual", async () => {
  for (const [fontScale, size] of [
    [1.5, "24px"],
    [3, "32px"]
  ] as const) {
    const { page } = await open(server, { person: host, fontScale });
    assert.equal(
      await page.getByText("New session", { exact: true }).evaluate((it) => getComputedStyle(it).fontSize),
      size
    );
  }
});
