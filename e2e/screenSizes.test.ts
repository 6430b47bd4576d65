import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { eventually, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { guests, hostSession } from "./support/liveSession.ts";

const open = await startBrowser();
const server = await startTestServer();
after(() => server.close());
const host = await server.signUp("Host");
const night = await hostSession(host, { format: "smart_open", courts: 3, players: guests(14) });

test("each tab of a session opens at its top", async () => {
  const phone = await open(server, { person: host, path: night.path });
  await phone.page.getByRole("button", { name: "Next round" }).scrollIntoViewIfNeeded();
  await phone.tap("Players", "tab");
  const first = await phone.page.getByRole("button", { name: "Add a late player" }).boundingBox();
  const tab = await phone.page.getByRole("tab", { name: "Players" }).boundingBox();
  assert.ok(first.y > tab.y + tab.height);
});

test("a tablet shows the standings beside the courts", async () => {
  const { page } = await open(server, {
    person: host,
    path: night.path,
    viewport: { width: 820, height: 1100 }
  });
  const court = await page.getByRole("group", { name: "Court 1" }).boundingBox();
  const standings = await page.getByRole("group", { name: "Standings" }).boundingBox();
  assert.ok(standings.x > court.x + court.width);
});

test("with long names and large text, the scoreboard still shows each partner and where to serve from", async () => {
  const players = [..."ABCD"].map((letter) => ({ id: randomUUID(), guestName: letter.padEnd(40, "m") }));
  const { path } = await hostSession(host, { format: "single_court", players });
  const phone = await open(server, { person: host, path, fontScale: 2 });
  await phone.tap("Open scoreboard");
  await phone.see("0-0-2");
  for (const text of ["serves from the right", ...players.map((it) => it.guestName)]) {
    const { x, width } = await phone.page.getByText(text).filter({ visible: true }).first().boundingBox();
    assert.ok(x >= 0 && x + width <= 360, text);
  }
});

test("a clubhouse screen scrolls by itself when the standings overflow", async () => {
  const { token } = await ok(host.put(`/sessions/${night.id}/link`));
  const { page } = await open(server, { path: `/watch/${token}`, viewport: { width: 1920, height: 1080 } });
  const lastRow = page.getByRole("button", { name: /games played/ }).nth(13);
  const isInView = async () => (await lastRow.boundingBox()).y < 1080;
  assert.equal(await isInView(), false);
  await page.clock.setSystemTime(Date.now() + 10_000);
  await eventually(isInView, "the last row");
});
