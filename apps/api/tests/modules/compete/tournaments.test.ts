import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { memberOf, playOut } from "./support.ts";

const server = await startTestServer();
after(() => server.close());
const [ada, ben] = [await server.signUp("Ada"), await server.signUp("Ben")];

const plan = (kind, count, members = []) => ({
  ...{
    id: randomUUID(),
    name: "Spring Open",
    kind,
    courts: 2,
    startsAt: "2027-03-06T09:00:00Z",
    slotMin: 20
  },
  teams: Array.from({ length: count }, (_, index) => ({
    id: randomUUID(),
    name: `Seed ${index + 1}`,
    members: index === 0 ? members : []
  }))
});

test("the preview leaves undecided teams null, and refuses three teams with the reason", async () => {
  const input = plan("single_elim", 6);
  const { items, endsAt } = await ok(ada.post("/tournaments/preview", input));
  assert.deepEqual([items.length, items[2].teamA, items[2].teamB], [5, input.teams[0].id, null]);
  assert.equal(endsAt, "2027-03-06T10:00:00.000Z");
  const { status, body } = await ada.post("/tournaments/preview", plan("round_robin", 3));
  assert.equal(status, 400);
  assert.match(body.message, /at least 4 teams/);
});

test("a tournament is published once, hidden from strangers, and played to its places", async () => {
  const input = plan("single_elim", 6);
  const { id, sessionId } = await ok(ada.post("/tournaments", input));
  assert.equal((await ok(ada.post("/tournaments", input))).id, id);
  assert.equal((await ben.get(`/tournaments/${id}`)).status, 404);
  await ok(ada.post(`/sessions/${sessionId}/start`));
  await playOut(ada, sessionId, 11, 7);
  const { items } = await ok(ada.get(`/sessions/${sessionId}/standings`));
  assert.deepEqual(
    items.map((row) => row.rank),
    [1, 2, 3, 3, 5, 5]
  );
  assert.equal((await ok(ada.get(`/tournaments/${id}`))).status, "finished");
});

test("a corrected semi-final changes the stored final", async () => {
  const input = plan("single_elim", 4);
  const { sessionId } = await ok(ada.post("/tournaments", input));
  const { games } = (await ok(ada.post(`/sessions/${sessionId}/start`))).rounds[0];
  for (const { id } of games) await ok(ada.post(`/games/${id}/score`, { scoreA: 11, scoreB: 7 }));
  await ok(ada.post(`/games/${games[0].id}/score`, { scoreA: 7, scoreB: 11 }));
  const [final] = (await ok(ada.get(`/sessions/${sessionId}`))).rounds[1].games;
  assert.deepEqual([final.teamA, final.teamB], [input.teams[3].id, input.teams[1].id]);
});

test("a tournament is in its host's download, and passes to a player when they go", async () => {
  const leaver = await server.signUp("Zelda");
  const { id, sessionId } = await ok(leaver.post("/tournaments", plan("round_robin", 4, [memberOf(ben)])));
  assert.match(
    JSON.stringify(await ok(leaver.get("/me/data"))),
    new RegExp(`"tournaments":\\[\\{"id":"${id}"`)
  );
  await ok(leaver.delete("/me"));
  await ok(ben.post(`/sessions/${sessionId}/start`));
  assert.equal((await playOut(ben, sessionId, 11, 7)).rounds.length, 3);
});

test("before a deletion, a tournament is listed as a tournament and by its name", async () => {
  const cy = await server.signUp("Cy");
  await ok(cy.post("/tournaments", plan("round_robin", 4)));
  const { items } = await ok(cy.get("/me/duties"));
  assert.deepEqual(
    items.map(({ kind, title, withoutSuccessor }) => [kind, title, withoutSuccessor]),
    [["tournament", "Spring Open", "The tournament is cancelled"]]
  );
});
