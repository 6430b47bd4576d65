import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { lineupIds } from "@pickleball/shared";

import { ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { enterFinal, guests, hostSession } from "./support/liveSession.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);
const host = await server.signUp("Hana");

async function openAsHost(settings, options?) {
  const session = await hostSession(host, settings, options);
  return { session, phone: await open(server, { person: host, path: session.path }) };
}
const nameIn = (session) => (id) => session.players.find((player) => player.id === id).name;

test("11–10 is refused with the reason, and 12–10 is saved", async () => {
  const { session, phone } = await openAsHost({ players: guests(2) });
  const press = (name) => phone.page.getByRole("button", { name }).first().click();
  await phone.tap("Enter score");
  await phone.page.getByRole("radio", { name: / won$/ }).first().click();
  await phone.tap("10", "radio");
  await press(/: less$/);
  await phone.tap("Save final");
  await phone.see("11–10 is not over yet: a game is won by 2");
  await press(/: more$/);
  await phone.tap("Save final");
  const { rounds } = await session.until((it) => it.rounds[0].status === "done");
  assert.deepEqual([rounds[0].games[0].scoreA, rounds[0].games[0].scoreB], [12, 10]);
});

test("with nine players on two courts, three rounds sit three different people", async () => {
  const settings = { format: "smart_open", courts: 2, players: guests(9) };
  const { session, phone } = await openAsHost(settings, { start: false });
  for (const action of ["Start", "Advance", "Advance"]) {
    await phone.tap(action);
    await enterFinal(phone, "Score court 1", 5);
    await enterFinal(phone, "Score court 2", 7);
  }
  await phone.tap("Players", "tab");
  await phone.see("Playing · 9");
  const countSat = (times) => phone.page.getByRole("button", { name: `sit-outs ${times},` }).count();
  assert.deepEqual([await countSat(0), await countSat(1)], [6, 3]);
  const { rounds } = await session.until((it) => it.rounds[2]?.status === "done");
  assert.equal(new Set(rounds.flatMap((round) => round.bench)).size, 3);
});

test("King of the Court moves court 2's winners up with no signal, and the server ends up the same", async () => {
  const { session, phone } = await openAsHost({ format: "king_court", courts: 3, players: guests(12) });
  await phone.see("Round 1");
  await phone.setOffline(true);
  const played = [];
  for (const round of [1, 2, 3]) {
    if (round > 1) {
      await phone.tap("Advance");
      await phone.see(`Round ${round}`);
      const topCourt = phone.page.getByRole("group", { name: "Court 1" });
      for (const name of played.at(-2).winners) await topCourt.getByText(name, { exact: true }).waitFor();
    }
    for (const court of [1, 2, 3]) {
      const lost = round * court;
      played.push({ winners: await enterFinal(phone, `Score court ${court}`, lost), score: [11, lost] });
    }
  }
  await phone.see("Waiting to sync");
  await phone.setOffline(false);
  const saved = await session.until((it) => it.rounds[2]?.status === "done");
  const games = saved.rounds.flatMap((round) => round.games);
  assert.deepEqual(
    games.map((game) => ({ winners: game.sideA.map(nameIn(saved)), score: [game.scoreA, game.scoreB] })),
    played
  );
});

test("a player's offline score reaches the host's standings, and the host settles a dispute", async (t) => {
  const player = await server.signUp("Pia");
  const own = { id: randomUUID(), profileId: (await ok(player.get("/me"))).id };
  const { session, phone } = await openAsHost({
    format: "americano",
    courts: 1,
    players: [own, ...guests(3)]
  });
  const playersPhone = await open(server, { person: player, path: session.path });
  await phone.tap("Standings", "tab");
  await playersPhone.see("Your game");
  await playersPhone.setOffline(true);
  const [winner] = await enterFinal(playersPhone, "Enter score", 6);
  await playersPhone.see("Waiting to sync");

  const reconnectedAt = performance.now();
  await playersPhone.setOffline(false);
  await phone.page.getByRole("button", { name: `1. ${winner}, games played 1, wins 1` }).waitFor();
  t.diagnostic(
    `From reconnecting to the host's standings: ${Math.round(performance.now() - reconnectedAt)} ms`
  );

  await phone.tap("Courts", "tab");
  await enterFinal(phone, /^Correct /, 8);
  await playersPhone.see(/You (won 11–8|lost 8–11)/);
  await enterFinal(playersPhone, /^Correct /, 9);
  await phone.tap("Review");
  await phone.tap("Use 11–8");
  await phone.seeNo("Different results were entered");
  await session.until(({ rounds }) => rounds[0].games[0].scoreB === 8);
});

test("the host substitutes, moves a game, adds a late player, skips a round and finishes", async () => {
  const { session, phone } = await openAsHost({ format: "smart_open", courts: 2, players: guests(9) });
  const before = await session.read();
  const [{ games, bench }] = before.rounds;
  const [outId, inId] = [games[0].sideA[0], bench[0]];

  await phone.tap("Court 1 options");
  await phone.tap("Substitute");
  await phone.tap(nameIn(before)(outId));
  await phone.tap(`${nameIn(before)(inId)} Off court`);
  await phone.tap("Court 1 options");
  await phone.tap("Reassign court");
  await phone.tap(/^Court 2 Swaps with/);
  await phone.tap("Session menu");
  await phone.tap("Add players");
  await phone.fill("Player name", "Zed");
  await phone.tap("Add to session");
  await phone.see("Joining next round");
  await phone.tap("Court 1 options");
  await phone.tap("Forfeit");
  await phone.tap(games[1].sideA.map(nameIn(before)).join(" & "));
  await phone.tap("Next round");
  await phone.see("1 game with no final score will be voided");
  await phone.tap("Void and advance");
  await phone.see("Round 2");
  await phone.tap("Session menu");
  await phone.tap("Finish session");
  await phone.tap("Finish");
  await phone.see("See results");

  const { rounds, players } = await session.until((it) => it.status === "finished");
  const [moved, forfeited] = games.map(({ id }) => rounds[0].games.find((game) => game.id === id));
  assert.deepEqual([moved.court, moved.sideA[0], moved.status], [2, inId, "void"]);
  assert.deepEqual([forfeited.court, forfeited.scoreA, forfeited.scoreB], [1, 0, 11]);
  assert.equal(players.find((it) => it.id === outId).active, false);
  assert.equal(players.find((it) => it.name === "Zed").active, true);
});

test("correcting a King of the Court winner offers a redraw, which moves the real winners up", async () => {
  const { session, phone } = await openAsHost({ format: "king_court", courts: 2, players: guests(8) });
  const before = await session.read();
  const realWinners = before.rounds[0].games[1].sideB;
  await enterFinal(phone, "Score court 1", 3);
  await enterFinal(phone, "Score court 2", 4);
  await phone.tap("Advance");
  await phone.see("Round 2");
  await phone.tap("Games", "tab");
  await phone.tap(/^Correct .*11–4$/);
  await phone.tap(`${realWinners.map(nameIn(before)).join(" & ")} won`, "radio");
  await phone.tap("Save final");
  await phone.tap("Redraw");
  await phone.see("Redraw round 2?");
  await phone.tap("Redraw");
  await phone.seeNo("A correction changed");
  await session.until(({ rounds }) =>
    realWinners.every((id) => rounds[1] && lineupIds(rounds[1].games[0]).includes(id))
  );
});

test("when a round is played both on an offline phone and on the server, the host chooses", async () => {
  const { session, phone } = await openAsHost({ format: "singles", courts: 1, players: guests(4) });
  await enterFinal(phone, "Enter score", 3);
  const { rounds } = await session.until((it) => it.rounds[0].status === "done");
  await phone.setOffline(true);
  await phone.tap(nameIn(await session.read())(rounds[0].bench[0]));
  await phone.tap("Rest");
  await phone.tap("Advance");
  await enterFinal(phone, "Enter score", 4);
  await ok(host.post(`/sessions/${session.id}/advance`, { afterRound: 1 }));
  const [rival] = (await session.read()).rounds[1].games;
  await ok(host.post(`/games/${rival.id}/score`, { scoreA: 11, scoreB: 9 }));

  await phone.setOffline(false);
  await phone.tap("Choose");
  await phone.tap("Use this draw");
  await phone.seeNo("was drawn twice");
  await session.until((it) => it.rounds[1].games[0].scoreB === 4);
});

test("the host swaps, rates, lets a player leave and return, drops a court, voids a game and cancels", async () => {
  const { session, phone } = await openAsHost({ format: "singles", courts: 2, players: guests(5) });
  const before = await session.read();
  const [{ games, bench }] = before.rounds;
  const [sitter, starter] = [bench[0], games[0].sideA[0]].map(nameIn(before));

  await phone.tap(sitter);
  await phone.tap("4.5", "radio");
  await phone.tap("Swap places");
  await phone.tap(`${starter} Court 1`);
  await phone.tap(starter);
  await phone.tap("Leave");
  await phone.tap("Players", "tab");
  await phone.see("Left · 1");
  await phone.tap(new RegExp(`^${starter}, games`));
  await phone.tap("Return to play");
  await phone.see("Playing · 5");
  await phone.tap("Session menu");
  await phone.tap("Courts and settings");
  await phone.tap("Courts: less");
  await phone.tap("Auto-advance", "switch");
  await phone.tap("Save");
  await phone.tap("Courts", "tab");
  await phone.tap("Court 2 options");
  await phone.tap("Void this game");
  await phone.tap("Void game");
  await enterFinal(phone, "Enter score", 2);
  await phone.see("Round 2");
  await phone.tap("Session menu");
  await phone.tap("Cancel session");
  await phone.see("Cancel the session?");
  await phone.tap("Cancel session");

  const { rounds, players } = await session.until((it) => it.status === "cancelled");
  assert.deepEqual(rounds[0].games[0].sideA, bench);
  assert.deepEqual([rounds[0].games[1].status, rounds[1].games.length], ["void", 1]);
  assert.equal(players.find((it) => it.name === sitter).skill, 4.5);
});
