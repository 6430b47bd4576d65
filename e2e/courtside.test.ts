import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { eventually, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";
import { FAKE_RECOGNIZER, saySomething } from "./support/voice.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);

async function startGame() {
  const [host, ann] = [await server.signUp("Host"), await server.signUp("Ann")];
  const id = randomUUID();
  const players = [{ profileId: ann.id }, ...["Bo", "Cy", "Di"].map((guestName) => ({ guestName }))];
  await ok(
    host.post("/sessions", {
      id,
      format: "single_court",
      players: players.map((player) => ({ id: randomUUID(), ...player }))
    })
  );
  await ok(host.post(`/sessions/${id}/start`));
  const readGame = async () => (await ok(host.get(`/sessions/${id}`))).rounds[0].games[0];
  const waitForFinal = () =>
    eventually(() => readGame().then((game) => game.status === "final" && [game.scoreA, game.scoreB]));
  return { host, ann, path: `/session/${id}`, readGame, waitForFinal };
}

async function openScoreSheet(person, path) {
  const phone = await open(server, { person, path });
  await phone.page.evaluate(FAKE_RECOGNIZER);
  await phone.tap("Enter score");
  return { ...phone, say: (words) => saySomething(phone, words) };
}

test("a player's spoken score is shown for confirmation, then stored, and the host sees it", async () => {
  const { host, ann, path, readGame, waitForFinal } = await startGame();
  const hostPhone = await open(server, { person: host, path });
  const phone = await openScoreSheet(ann, path);
  await phone.say("nice shot");
  await phone.see("Please repeat");
  await phone.say("eleven six");
  await phone.see("11–6");
  await phone.tap("Swap");
  await phone.see("6–11");
  await phone.tap("Swap");
  assert.equal((await readGame()).status, "scheduled");
  await phone.tap("Confirm");
  assert.deepEqual(await waitForFinal(), [11, 6]);
  await hostPhone.see("Advance");
});

test("with the microphone denied the mic goes and a message says why", async () => {
  const { host, path } = await startGame();
  const phone = await openScoreSheet(host, path);
  await phone.say(null);
  await phone.see("The microphone is off");
  await phone.seeNo("Hold to say the score");
});

test("the scoreboard calls the score, undoes a rally, survives a reload and saves the final", async () => {
  const { host, path, waitForFinal } = await startGame();
  const phone = await open(server, { person: host, path });
  await phone.tap("Open scoreboard");
  async function win(side, call) {
    await phone.page
      .getByRole("button", { name: /won the rally/ })
      .nth(side)
      .click();
    await phone.see(call);
  }
  await win(0, "1-0-2");
  await phone.see("serves from the left");
  await win(1, "0-1-1");
  await phone.tap("Undo");
  await phone.see("1-0-2");
  await phone.page.reload();
  await phone.see("1-0-2");
  for (let points = 2; points <= 6; points++) await win(0, `${points}-0-2`);
  await phone.see("Change ends");
  for (let points = 7; points <= 10; points++) await win(0, `${points}-0-2`);
  await phone.see("Game point");
  await win(0, "Save it, or undo");
  await phone.tap("Save 11–0");
  assert.deepEqual(await waitForFinal(), [11, 0]);
});
