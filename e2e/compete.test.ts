import assert from "node:assert/strict";
import { after, test } from "node:test";

import { createLeague, playOut, startWeek, TEAM_NAMES } from "../apps/api/tests/modules/compete/support.ts";
import { eventually, ok } from "../apps/api/tests/support/client.ts";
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

test("after a restart with no signal a tournament opens and is scored, and the server gets the result", async () => {
  const ada = await server.signUp("Ada");
  const plan = { kind: "single_elim", courts: 2, startsAt: "2099-03-06T15:00:00Z", slotMin: 20 };
  const teams = TEAM_NAMES.map((name) => ({ name }));
  const { id } = await ok(ada.post("/tournaments", { ...plan, name: "Spring Open", teams }));
  const phone = await open(server, { person: ada, path: "/compete" });
  await phone.tap(/Spring Open/);
  await phone.see("Start play");
  await eventually(() => phone.page.evaluate(`JSON.stringify(localStorage).includes("${gains}")`));

  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.tap("Start play");
  await beat(phone, gains, dinkers);
  await beat(phone, lobsters, kitchen);
  await beat(phone, gains, lobsters);
  await phone.see("See results");
  await phone.tap("Back");
  await phone.see(`Winner: ${gains}`);
  await phone.setOffline(false);
  await eventually(async () => (await ok(ada.get(`/tournaments/${id}`))).status === "finished");
  assert.equal((await ok(ada.get(`/sessions/${id}/standings`))).items[0].name, gains);
});

test("a half-made league or team is not dropped without a question", async () => {
  const phone = await open(server, { person: await server.signUp("Ada"), path: "/compete" });
  await phone.tap("New league");
  await phone.fill("League name", "Club League");
  await phone.tap("Back");
  await phone.tap("Keep editing");
  await phone.tap("Create league");
  await phone.tap("Add team");
  await phone.fill("Team name", dinkers);
  await phone.tap("Close");
  await phone.tap("Keep editing");
  await phone.tap("Save team");
  await phone.see("No players named");
});

test("a player who is taken off the roster stops seeing the league", async () => {
  const [ada, bo] = [await server.signUp("Ada"), await server.signUp("Bo")];
  const league = await createLeague(ada, [[bo]]);
  const phone = await open(server, { person: bo, path: `/league/${league.id}` });
  await phone.see(lobsters);
  await ok(ada.delete(`${league.path}/teams/${league.teams[0].id}`));
  await phone.see("No such league");
});
