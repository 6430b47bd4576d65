import assert from "node:assert/strict";
import { after, test } from "node:test";
import axe from "axe-core";

import { addSampleClub } from "../apps/api/src/demo/sampleClub.ts";
import { createClient } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { listPages } from "./support/pages.ts";

const open = await startBrowser();
const server = await startTestServer();
after(() => server.close());
const club = await addSampleClub(server);
const [host, player] = [club.host, club.player].map(({ token }) => createClient(server.url, token));

const { event, group, openPlay, singleCourt, finished } = club;
const ADDRESSES = {
  "/chat/[id]": `/chat/${group.conversationId}`,
  "/event/[code]": `/event/${event.code}`,
  "/event/[code]/desk": `/event/${event.code}/desk`,
  "/event/[code]/edit": `/event/${event.code}/edit`,
  "/group/[id]": `/group/${group.id}`,
  "/league/[id]": `/league/${club.league.id}`,
  "/session/[id]": `/session/${openPlay.id}`,
  "/session/[id]/event": `/session/${openPlay.id}/event`,
  "/session/[id]/results": `/session/${finished.id}/results`,
  "/session/[id]/scoreboard": `/session/${singleCourt.id}/scoreboard?game=${singleCourt.rounds.at(-1).games[0].id}`,
  "/tournament/[id]": `/tournament/${club.tournament.id}`,
  "/venue/[id]": `/venue/${club.venue.id}`,
  "/watch/[token]": `/watch/${club.watchToken}`
};

async function settle(page) {
  await page.getByRole("heading").filter({ visible: true }).first().waitFor();
  await page.getByRole("progressbar").filter({ visible: true }).first().waitFor({ state: "detached" });
  // Long lists fill in between frames, and sheets slide.
  for (let before, now = ""; now !== before; await page.waitForTimeout(100))
    [before, now] = [now, await page.evaluate("document.body.innerHTML + document.getAnimations().length")];
}

/** What axe finds serious or critical, in light and in dark, and whether the page scrolls sideways. */
async function findFaults(page, view) {
  const faults = [];
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    const { violations } = await page.evaluate("axe.run({ resultTypes: ['violations'] })");
    for (const { id, impact, nodes } of violations)
      if (["serious", "critical"].includes(impact))
        faults.push(`${view}, ${colorScheme}: ${id} (${nodes.length}) ${nodes[0].html.slice(0, 200)}`);
  }
  if (await page.evaluate("document.documentElement.scrollWidth > innerWidth"))
    faults.push(`${view}: too wide`);
  return faults;
}

/** Checks what the taps lead to or, with none, the page and each of its tabs. */
async function assertAccessible(person, path, taps = []) {
  const phone = await open(server, { person, path, bypassCSP: true });
  const { page } = phone;
  await page.evaluate(axe.source);
  for (const step of taps) await (Array.isArray(step) ? phone.tap(...step) : phone.tap(step));
  const faults = await findFaults(page, path);
  const tabs = taps.length ? [] : await page.locator("[role=tab]:not([href]):visible").all();
  for (const tab of tabs.slice(1)) {
    await tab.click();
    faults.push(...(await findFaults(page, await tab.innerText())));
  }
  await phone.context.close();
  assert.deepEqual(faults, []);
}

for (const page of listPages())
  test(`${page} has no serious accessibility fault`, () => {
    const path = ADDRESSES[page] ?? page;
    assert.doesNotMatch(path, /\[/, "Give this page an address in the sample club");
    return assertAccessible(host, path);
  });

test("signing in has no serious accessibility fault", () => assertAccessible(undefined, "/"));

for (const page of ["/session/[id]", "/event/[code]", "/league/[id]"])
  test(`${page} has no serious accessibility fault for a player`, () =>
    assertAccessible(player, ADDRESSES[page]));

const MENU = "Session menu";
const SHEETS_AND_STEPS = {
  "/session/[id]": [
    ["Score court 1"],
    ["Court 1 options"],
    ["Court 1 options", /Substitute/],
    ["Court 1 options", /Reassign court/],
    ["Court 1 options", /Forfeit/],
    ["Sample Host", /Swap places/],
    ["Sample Host"],
    [["Standings", "tab"], "How is this ordered?"],
    [MENU],
    ...[/Add players/, /Courts and settings/, /Spectator link/, /Finish session/].map((item) => [MENU, item])
  ],
  "/new-session": [
    ["Next"],
    ["Next", "Next"],
    ["Next", "Next", /Paste a list/],
    ["Next", "Next", /From a group/]
  ],
  "/session/[id]/event": [[/Choose a venue/]],
  "/event/[code]/desk": [["Add walk-in"]],
  "/league/[id]": [["Edit league"], ["Change week 3"], [["Rosters", "tab"], /Add team/]],
  "/group/[id]": [["Rename group"], [/Add members/], [/Sample Friend/]],
  "/courts": [["Change"]],
  "/profile": [[/Home point/], [/Sign out/]],
  "/delete-account": [[/takes over/]]
};

for (const [page, ways] of Object.entries(SHEETS_AND_STEPS))
  for (const taps of ways)
    test(`${page}, after ${taps.join(", ")}, has no serious accessibility fault`, () =>
      assertAccessible(host, ADDRESSES[page] ?? page, taps));
