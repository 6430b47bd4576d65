import assert from "node:assert/strict";
import { mkdtemp, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { after, test } from "node:test";

import { eventually, ok } from "../apps/api/tests/support/client.ts";
import { spawnServer } from "../apps/api/tests/support/serverProcess.ts";
import { startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const DATA_DIR = await mkdtemp(join(tmpdir(), "hosting-"));
let server = await spawnServer({ DATA_DIR });
after(async () => {
  await server.close();
  await rm(DATA_DIR, { recursive: true });
});

async function addGuests(phone, names) {
  for (const name of names) {
    await phone.fill("Player name", name);
    await phone.tap("Add");
  }
}

async function scoreGame(phone, action, losersPoints) {
  await phone.tap(action);
  await phone.tap(/ won$/, "radio");
  await phone.tap(losersPoints, "radio");
  await phone.tap("Save final");
}

async function startWizard(format) {
  const phone = await open(server, { person: await server.signUp("Host") });
  await phone.tap("New session");
  await phone.tap(format, "radio");
  await phone.tap("Next");
  await phone.tap("Next");
  await phone.tap("Paste a list");
  return phone;
}

test("four friends start in six taps, share their sheet offline, and find it after a restart", async () => {
  const person = await server.signUp("Host");
  const phone = await open(server, { person });
  await phone.tap("Quick start");
  await addGuests(phone, ["Ann", "Bo", "Cy", "Di"]);
  await phone.tap("Start");
  await scoreGame(phone, "Enter score", "7");
  await phone.tap("Advance");
  await scoreGame(phone, "Enter score", "9");
  await phone.tap("Session menu");
  await phone.tap("Finish session");
  await phone.tap("Finish");
  await eventually(
    async () => (await ok(person.get("/sessions?state=past"))).items.length === 1,
    "the finish"
  );

  await phone.setOffline(true);
  await phone.tap("See results");
  const [download] = await Promise.all([phone.page.waitForEvent("download"), phone.tap("Share")]);
  const image = await readFile(await download.path());
  assert.equal(image.toString("latin1", 1, 4), "PNG");
  assert.ok(image.readUInt32BE(20) > image.readUInt32BE(16), "the picture holds the whole sheet");
  assert.ok(image.readUInt32BE(16) >= 1200, "the picture is sharp on a plain monitor");

  await server.close("SIGKILL");
  server = await spawnServer({ DATA_DIR, PORT: new URL(server.url).port });
  const other = await open(server, { person, path: "/history" });
  await other.tap(/Ann, Bo, Cy, Di/);
  await other.see(/2 games/);
  await other.page
    .getByRole("button", { name: /^1\. .*wins 2, point difference \+6, points scored 22/ })
    .waitFor();

  await other.tap("Home");
  await other.tap(/Same people as last time/);
  await other.tap("Start");
  await other.see("Enter score");
});

test("a fifth player on a single court is refused", async () => {
  const phone = await open(server, { person: await server.signUp("Host"), path: "/quick-start" });
  await addGuests(phone, ["Ann", "Bo", "Cy", "Di", "Ed"]);
  await phone.see("A single-court session is limited to 4 players");
  assert.equal(await phone.page.getByRole("button", { name: /^Remove/ }).count(), 4);
});

test("a pasted list becomes a themed night that a spectator follows until the link is revoked", async () => {
  const phone = await startWizard(/Americano/);
  await phone.fill(
    "List of players",
    "Who's in?\n1. Ann 3.5\n2. Bo\n\nCy, Di, Ed, Flo, Gus, Hal, Ivy\nMaybe"
  );
  await phone.tap("Maybe", "checkbox");
  await phone.see("Ann · skill 3.5");
  await phone.tap("Add 9 players");
  await phone.tap("Next");
  await phone.fill("Theme (optional)", "Glow night");
  await phone.tap("Play 9");
  await phone.see("8 games each");
  await phone.tap("Start");

  await phone.tap("Session menu");
  await phone.tap("Spectator link");
  await phone.tap("Make a link");
  const spectator = await open(server, { path: await phone.page.getByText(/\/watch\//).innerText() });
  await spectator.see("Americano · Live · Round 1 of 9");
  await phone.tap("Close");
  await scoreGame(phone, "Score court 1", "4");
  await spectator.see(/^Final$/);
  await phone.tap("Session menu");
  await phone.tap("Spectator link");
  await phone.tap("Revoke link");
  await spectator.see("This link is not shared");
});

test("a team rally names its teams in the last of four steps", async () => {
  const phone = await startWizard(/Team rally/);
  await phone.fill("List of players", "Ann, Bo, Cy, Di, Ed, Flo, Gus, Hal");
  await phone.tap("Add 8 players");
  await phone.tap("Next");
  await phone.fill("Name of team 1", "Dinkers");
  await phone.tap("Ed", "checkbox");
  await phone.tap("Hal", "checkbox");
  await phone.see("Step 4 of 4");
  await phone.tap("Start");
  await phone.see("Dinkers");
  await phone.see("Ann & Hal");
});
