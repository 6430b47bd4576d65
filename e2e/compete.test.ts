import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createLeague, playOut, startWeek, TEAM_NAMES } from "../apps/api/tests/modules/compete/support.ts";
import { ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(() => server.close());

async function addTeam(phone, name, player?) {
  await phone.tap("Add team");
  await phone.fill("Team name", name);
  if (player) await phone.fill("Player name", player);
  await phone.tap("Save team");
  await phone.seeNo("New team");
}

/** Enters 11–5 on the live screen. */
async function beat(phone, winner, loser) {
  await phone.tap(new RegExp(`^Score (${winner} against ${loser}|${loser} against ${winner}),`));
  await phone.tap(`${winner} won`, "radio");
  await phone.tap("5", "radio");
  await phone.tap("Save final");
  await phone.seeNo("Save final");
}

async function publish(kind) {
  const phone = await open(server, { person: await server.signUp("Ada"), path: "/compete" });
  await phone.tap("New tournament");
  await phone.fill("Tournament name", "Spring Open");
  await phone.tap(new RegExp(kind), "radio");
  await phone.tap("Next");
  for (const name of TEAM_NAMES.slice(0, 3)) await addTeam(phone, name);
  await phone.tap("Next");
  await phone.see("A tournament needs at least 4 teams");
  await addTeam(phone, TEAM_NAMES[3]);
  await phone.tap("Next");
  await phone.tap("Next");
  await phone.see(kind === "Round robin" ? "6 games in 3 slots" : "3 games in 2 slots");
  await phone.tap("Publish");
  await phone.tap("Start play");
  return phone;
}

const [dinkers, lobsters, kitchen, gains] = TEAM_NAMES;

test("an admin creates a league, adds its teams and plays a week", async () => {
  const phone = await open(server, { person: await server.signUp("Ada"), path: "/compete" });
  await phone.tap("New league");
  await phone.fill("League name", "Club League");
  await phone.tap("Create league");
  await addTeam(phone, dinkers, "Sam");
  await addTeam(phone, lobsters, "Kim");
  await phone.see("Kim");
  await phone.tap("Weekly sessions", "tab");
  await phone.tap("Start week 1");
  await beat(phone, lobsters, dinkers);
  await phone.see("See results");
  await phone.tap("Back");
  await phone.see("Start week 2");
  await phone.tap("Standings", "tab");
  await phone.see("+6");
});

test("a league with two completed weeks shows the sum of both", async () => {
  const ada = await server.signUp("Ada");
  const league = await createLeague(ada);
  const weekly = [];
  for (const [week, lost] of [
    [1, 5],
    [2, 8]
  ]) {
    const { id } = await playOut(ada, await startWeek(ada, league, week), 11, lost);
    weekly.push(...(await ok(ada.get(`/sessions/${id}/standings`))).items);
  }
  const phone = await open(server, { person: ada, path: `/league/${league.id}` });
  await phone.tap("Standings", "tab");
  await phone.see("Pts");
  for (const name of TEAM_NAMES) {
    const [a, b] = weekly.filter((row) => row.name === name);
    const sum = (key) => a[key] + b[key];
    const label = await phone.page.getByRole("button", { name: `. ${name},` }).getAttribute("aria-label");
    const shown = label.replace("−", "-").match(/-?\d+/g).slice(1).map(Number);
    assert.deepEqual(shown, ["played", "wins", "pointDifference", "pointsFor"].map(sum));
  }
});

test("a single elimination is built in the wizard and played to its winner", async () => {
  const phone = await publish("Single elimination");
  await beat(phone, gains, dinkers);
  await beat(phone, lobsters, kitchen);
  await phone.see(/Single elimination · Round 2/);
  await beat(phone, gains, lobsters);
  await phone.see("See results");
  await phone.tap("Back");
  await phone.see(`Winner: ${gains}`);
});

test("a round robin is built in the wizard and played to its winner", async () => {
  const phone = await publish("Round robin");
  await beat(phone, lobsters, dinkers);
  await beat(phone, kitchen, gains);
  await beat(phone, kitchen, dinkers);
  await beat(phone, lobsters, gains);
  await beat(phone, dinkers, gains);
  await beat(phone, kitchen, lobsters);
  await phone.see("See results");
  await phone.tap("Back");
  await phone.see(`Winner: ${kitchen}`);
});
