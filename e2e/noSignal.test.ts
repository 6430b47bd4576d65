import assert from "node:assert/strict";
import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { enterFinal, guests, hostSession } from "./support/liveSession.ts";

// A copy, so that a test can put out a new release.
const webDir = await mkdtemp(join(tmpdir(), "pickleball-web-"));
await cp("apps/mobile/dist", webDir, { recursive: true });
after(() => rm(webDir, { recursive: true }));
const server = await startTestServer({ environment: { WEB_DIR: webDir } });
const openPhone = await startBrowser();
after(server.close);

async function openNight() {
  const host = await server.signUp("Hana");
  const night = await hostSession(host, { format: "americano", courts: 3, players: guests(12) });
  const phone = await openPhone(server, { person: host, path: night.path });
  await phone.see("Score court 1");
  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  // Only the service worker's copy may help from here on.
  await (await phone.context.newCDPSession(phone.page)).send("Network.clearBrowserCache");
  const haveFinals = (count) =>
    night.until(({ rounds }) => rounds[0].games.filter((game) => game.status === "final").length === count);
  return { night, phone, haveFinals };
}

async function putOutRelease(name) {
  const edit = async (file, change) => {
    const path = join(webDir, file);
    await writeFile(path, change(await readFile(path, "utf8")));
    for (const packed of [".gz", ".br"]) await rm(path + packed, { force: true });
  };
  await edit("index.html", (page) => page.replace(/<html[^>]*/, `<html data-release="${name}"`));
  await edit("service-worker.js", (code) => code.replace(/index\.html",revision:"/, `$&${name}`));
}

test("with no signal, a reload and a cold start open the running session, and its scores arrive later", async () => {
  const { phone, haveFinals } = await openNight();
  await phone.setOffline(true);
  await enterFinal(phone, "Score court 1", 4);

  const answer = await phone.page.reload();
  assert.match(answer.headers()["content-security-policy"], /script-src 'self' 'wasm-unsafe-eval';/);
  await enterFinal(phone, "Score court 2", 5);

  const tab = await phone.openTab("/");
  await phone.page.close();
  await tab.tap(/Americano/);
  await tab.see("2 entries waiting to sync");
  await tab.setOffline(false);
  await haveFinals(2);
});

test("results can be shared with no signal", async () => {
  const { night, phone } = await openNight();
  await enterFinal(phone, "Score court 1", 4);
  await phone.setOffline(true);
  await phone.page.goto(`${night.path}/results`);
  const saving = phone.page.waitForEvent("download");
  await phone.tap(/^Share/);
  assert.match((await saving).suggestedFilename(), /\.png$/);
});

test("the service worker keeps only the app's files, and leaves other addresses to the server", async () => {
  const { phone } = await openNight();
  const kept = await phone.page.evaluate(async () => {
    const lists = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys())
    );
    return lists.flat().map((request) => new URL(request.url).pathname);
  });
  assert.ok(kept.includes("/index.html"));
  for (const path of kept) await readFile(join(webDir, path));
  assert.equal((await phone.page.goto("/health")).fromServiceWorker(), false);
});

test("two tabs with no signal keep each other's scores", async () => {
  const { night, phone, haveFinals } = await openNight();
  const tab = await phone.openTab(night.path);
  await tab.see("Score court 1");
  await phone.setOffline(true);
  await enterFinal(phone, "Score court 1", 4);
  await enterFinal(tab, "Score court 2", 5);
  await enterFinal(phone, "Score court 3", 6);
  await tab.see("3 entries waiting to sync");

  const last = await phone.openTab("/");
  await Promise.all([phone.page.close(), tab.page.close()]);
  await last.page.reload();
  await last.setOffline(false);
  await haveFinals(3);
});

test("a new release waits for a tap or a reload, and takes over with the queue whole", async () => {
  const { phone, haveFinals } = await openNight();
  await phone.context.route("**/sync", (route) => route.abort());
  await enterFinal(phone, "Score court 1", 4);

  const ways = { tapped: () => phone.tap(/A new version is ready/), reloaded: () => phone.page.reload() };
  for (const [name, takeOver] of Object.entries(ways)) {
    await putOutRelease(name);
    await phone.page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")));
    await phone.see("A new version is ready");
    const release = phone.page.locator(`html[data-release=${name}]`);
    assert.equal(await release.count(), 0);
    await takeOver();
    await release.waitFor();
    await phone.see("1 entry waiting to sync");
  }
  await phone.context.unroute("**/sync");
  await haveFinals(1);
});
