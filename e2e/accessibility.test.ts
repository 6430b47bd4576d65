import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import axe from "axe-core";

import { addSampleClub } from "../apps/api/src/demo/sampleClub.ts";
import { TEAM_NAMES } from "../apps/api/tests/modules/compete/support.ts";
import { createClient, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { enterFinal, guests, hostSession } from "./support/liveSession.ts";
import { FAKE_RECOGNIZER, saySomething } from "./support/voice.ts";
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

async function openWithAxe(person, path) {
  const phone = await open(server, { person, path, bypassCSP: true });
  await phone.page.evaluate(axe.source);
  return phone;
}

const assertViewAccessible = async ({ page }, view) => assert.deepEqual(await findFaults(page, view), []);

/** Checks what the taps lead to or, with none, the page and each of its tabs. */
async function assertAccessible(person, path, taps = []) {
  const phone = await openWithAxe(person, path);
  const { page } = phone;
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
// The draw is random, so the host may be on any court or sitting out.
const HOSTS_ROW = [["Players", "tab"], /^Sample Host/];
const SHEETS_AND_STEPS = {
  "/session/[id]": [
    [/^Score court/],
    ["Court 1 options"],
    ["Court 1 options", /Substitute/],
    ["Court 1 options", /Reassign court/],
    ["Court 1 options", /Forfeit/],
    [...HOSTS_ROW, /Swap places/],
    HOSTS_ROW,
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

test("each step of the tournament wizard has no serious accessibility fault", async () => {
  const phone = await openWithAxe(host, "/new-tournament");
  await phone.fill("Tournament name", "Spring Open");
  await phone.tap("Next");
  for (const name of TEAM_NAMES) {
    await phone.tap("Add team");
    await phone.fill("Team name", name);
    await phone.tap("Save team");
    await phone.seeNo("New team");
  }
  await assertViewAccessible(phone, "teams");
  await phone.tap("Next");
  await assertViewAccessible(phone, "times");
  await phone.tap("Next");
  await phone.see(/games in \d slots/);
  await assertViewAccessible(phone, "schedule");
});

test("a spoken score and the dispute that it starts have no serious accessibility fault", async () => {
  const [hana, pia] = [await server.signUp("Hana"), await server.signUp("Pia")];
  const players = [{ id: randomUUID(), profileId: pia.id }, ...guests(3)];
  const { path } = await hostSession(hana, { format: "single_court", players });
  const [hostPhone, phone] = [await openWithAxe(hana, path), await openWithAxe(pia, path)];
  await phone.see("Enter score");
  await phone.setOffline(true);
  await enterFinal(hostPhone, "Enter score", 8);
  await phone.page.evaluate(FAKE_RECOGNIZER);
  await phone.tap("Enter score");
  await saySomething(phone, "eleven six");
  await phone.see("11–6");
  await assertViewAccessible(phone, "voice");
  await phone.tap("Confirm");
  await phone.setOffline(false);
  await hostPhone.tap("Review");
  await assertViewAccessible(hostPhone, "dispute");
});

test("the standings of an event in play have no serious accessibility fault", async () => {
  const hana = await server.signUp("Hana");
  const session = await hostSession(
    hana,
    { format: "americano", courts: 2, players: guests(8) },
    { start: false }
  );
  const details = {
    title: "Club night",
    startsAt: new Date().toISOString(),
    capacity: 12,
    venueId: club.venue.id,
    visibility: "public"
  };
  const { code } = await ok(hana.post("/events", { sessionId: session.id, ...details }));
  await ok(hana.post(`/sessions/${session.id}/start`));
  const scorer = await open(server, { person: hana, path: session.path });
  await enterFinal(scorer, "Score court 1", 7);
  await session.until(({ rounds }) => rounds[0].games[0].status === "final");
  const phone = await openWithAxe(hana, `/event/${code}`);
  await phone.tap("Standings", "tab");
  await phone.see("Ann");
  await assertViewAccessible(phone, "standings");
});

test("lists of over 30 leagues and tournaments show more, with no serious accessibility fault", async () => {
  const ada = await server.signUp("Ada");
  const startsAt = "2099-03-06T15:00:00Z";
  const plan = { kind: "round_robin", courts: 2, slotMin: 20, teams: TEAM_NAMES.map((name) => ({ name })) };
  for (let n = 1; n <= 31; n++) {
    await ok(
      ada.post("/leagues", { name: `League ${n}`, season: "Spring", timeZone: "UTC", weekCount: 2, startsAt })
    );
    await ok(ada.post("/tournaments", { ...plan, name: `Open ${n}`, startsAt }));
  }
  const phone = await openWithAxe(ada, "/compete");
  await phone.page.getByRole("button", { name: "Show more: My tournaments" }).waitFor();
  await phone.page.getByRole("button", { name: "Show more: My leagues" }).scrollIntoViewIfNeeded();
  await assertViewAccessible(phone, "lists");
  for (const list of ["leagues", "tournaments"]) await phone.tap(`Show more: My ${list}`);
  await phone.seeNo("Show more");
  assert.equal(await phone.page.getByText(/^(League|Open) \d+$/).count(), 62);
});

test("the last step of the session wizard has no serious accessibility fault", async () => {
  const phone = await openWithAxe(await server.signUp("Hana"), "/new-session");
  await phone.tap(/^Americano/, "radio");
  for (const step of ["Next", "Next", /Paste a list/]) await phone.tap(step);
  await phone.fill("List of players", "Ann\nBo\nCy\nDi\nEd\nFlo\nGus\nHal");
  await phone.tap(/^Add \d/);
  await phone.tap("Next");
  await phone.see(/4 of 4/);
  await assertViewAccessible(phone, "review");
});
