import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { guests, hostSession } from "./support/liveSession.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

test("a live session leads Home, above more than a page of newer drafts, and each draft can be reached", async () => {
  const person = await server.signUp("Host");
  await hostSession(person, { theme: "Tonight", players: guests(4) });
  for (let week = 1; week <= 35; week++)
    await hostSession(person, { theme: `Week ${week}` }, { start: false });

  const phone = await open(server, { person });
  const titles = () => phone.page.getByText(/^(Tonight|Week \d+)$/).allInnerTexts();
  await phone.see("Tonight");
  await phone.see("Week 35");
  assert.deepEqual(await titles(), ["Tonight", "Week 35", "Week 34"]);
  const { y, height } = await phone.page.getByRole("button", { name: "Quick start" }).boundingBox();
  assert.ok(y + height < phone.page.viewportSize().height - 60, "Quick start shows above the tab bar");

  await phone.tap("More sessions");
  await phone.see("Week 10");
  await phone.tap("More sessions");
  await phone.see(/^Week 1$/);
  assert.equal((await titles()).length, 36);
  await phone.seeNo("More sessions");
});
