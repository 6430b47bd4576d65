import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { eventually, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { enterFinal, guests, hostSession } from "./support/liveSession.ts";

const open = await startBrowser();
const server = await startTestServer();
after(() => server.close());
const host = await server.signUp("Host");

const NIGHTS = [
  { format: "single_court", players: guests(3), roundLimit: 2 },
  { format: "smart_open", players: guests(5), roundLimit: 2 },
  { format: "americano", players: guests(4), roundLimit: 2 },
  { format: "king_court", players: guests(6), roundLimit: 2 },
  { format: "singles", players: guests(3), roundLimit: 2 }
];

for (const night of NIGHTS) {
  test(`${night.format} is played from its draft to its results`, async (t) => {
    const { path } = await hostSession(host, { ...night, courts: 1 }, { start: false });
    const phone = await open(server, { person: host, path });
    t.after(() => phone.context.close());
    await phone.tap("Start");
    await enterFinal(phone, "Enter score", 4);
    await phone.tap("Advance");
    await phone.see("Round 2 of 2");
    await enterFinal(phone, "Enter score", 6);
    await phone.see("That was the last round.");
    await phone.tap("See results");
    await phone.see(/2 games/);
    await phone.see(/^(Winner|Joint winners)$/);
  });
}

test("a team rally ends by itself after its six games", async () => {
  const teamIds = [1, 2, 3, 4].map(() => randomUUID());
  const players = guests(8).map((player, index) => ({ ...player, teamId: teamIds[index % 4] }));
  const { path } = await hostSession(host, { format: "team_rally", courts: 2, autoAdvance: true, players });
  const phone = await open(server, { person: host, path });
  for (const round of [1, 2, 3]) {
    await phone.see(`Round ${round}`);
    for (const court of [1, 2]) await enterFinal(phone, `Score court ${court}`, round + court);
  }
  await phone.tap("See results");
  await phone.see(/6 games/);
});

test("a member from outside the session comes on as a substitute", async () => {
  const member = await server.signUp("Priya Nair");
  const { path, until } = await hostSession(host, { format: "smart_open", players: guests(4) });
  const phone = await open(server, { person: host, path });
  await phone.tap("Court 1 options");
  await phone.tap("Substitute");
  await phone.tap("Ann");
  await phone.fill("Name", "priya");
  await phone.tap(/^Priya Nair/);
  await until(({ players }) => players.some((it) => it.profileId === member.id));
  await (await open(server, { person: member, path })).see("Your game");
});

test("a long bench is cut short, and a typed name finds the player rather than adding a guest", async () => {
  const players = Array.from({ length: 30 }, (_, index) => ({ guestName: `Guest ${index + 10}` }));
  const { path, read, until } = await hostSession(host, { format: "smart_open", players });
  const before = await read();
  const [{ games, bench }] = before.rounds;
  const outgoing = before.players.find(({ id }) => id === games[0].sideA[0]);
  const incoming = before.players.findLast(({ id }) => bench.includes(id));
  const phone = await open(server, { person: host, path });
  for (const step of ["Court 1 options", "Substitute"]) await phone.tap(step);
  await phone.see("Who comes off?");
  await phone.tap(outgoing.name);
  await phone.see("Type a name to find any of 6 more.");
  await phone.fill("Name", incoming.name.toUpperCase());
  await phone.page.getByRole("button", { name: `${incoming.name} Off court` }).waitFor();
  await phone.tap("Bring on");
  const after = await until(({ rounds }) => rounds[0].games[0].sideA.includes(incoming.id));
  assert.equal(after.players.length, 30);
});

test("Share hands the browser's share sheet a picture, without the round that was never played", async () => {
  const { id, path, read } = await hostSession(host, { format: "single_court", players: guests(4) });
  const [game] = (await read()).rounds[0].games;
  const final = { id: randomUUID(), scoreA: 11, scoreB: 5, enteredAt: new Date().toISOString() };
  await ok(host.post(`/games/${game.id}/score`, final));
  await ok(host.post(`/sessions/${id}/advance`, { afterRound: 1 }));
  await ok(host.post(`/sessions/${id}/finish`));
  const phone = await open(server, { person: host, path: `${path}/results` });
  await phone.see("Round 1");
  assert.equal(await phone.page.getByText("Round 2").count(), 0);
  await phone.page.evaluate(
    "navigator.canShare = () => true; navigator.share = async ({ files }) => void (document.title = files[0].type); 0"
  );
  await phone.tap("Share");
  await eventually(async () => (await phone.page.title()) === "image/png", "the share sheet");
});

test("when time is up the game on court still counts, and the host can play on", async () => {
  const { path, until } = await hostSession(host, {
    format: "americano",
    players: guests(5),
    timeLimitMin: 15
  });
  server.skipMinutes(16);
  const phone = await open(server, { person: host, path });
  await phone.see(/Time is up/);
  await phone.tap("Next round");
  await phone.see("Finish the session?");
  await phone.tap("Not now");
  await enterFinal(phone, "Enter score", 8);
  await phone.see("Time ran out.");
  await phone.tap("Play on");
  await phone.tap("Time limit: more");
  await phone.tap("Save");
  await phone.tap("Advance");
  await until(({ status, rounds }) => status === "live" && rounds.length === 2);
});
