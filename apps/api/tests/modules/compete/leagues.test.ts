import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { createLeague, memberOf, playOut, startWeek } from "./support.ts";

const server = await startTestServer();
after(() => server.close());
const [ada, ben, cy] = [await server.signUp("Ada"), await server.signUp("Ben"), await server.signUp("Cy")];

const readTable = async (person, path) => (await ok(person.get(`${path}/standings`))).items;
const statusOf = async (call) => (await call).status;

test("weeks keep their time on the clock when daylight saving starts", async () => {
  const league = await createLeague(ada, [], { weekCount: 2 });
  await ok(ada.patch(`${league.path}/weeks/2`, { startsAt: "2027-03-11T01:00:00Z" }));
  await ok(ada.post(`${league.path}/weeks`, { week: 3 }));
  const { weeks, weekday } = await ok(ada.post(`${league.path}/weeks`, { week: 3 }));
  assert.equal(weekday, 2);
  assert.deepEqual(
    weeks.map((week) => week.startsAt.slice(5, 16)),
    ["03-03T00:00", "03-11T01:00", "03-16T23:00"]
  );
});

test("standings are the sum of the weeks, and follow a corrected score live", async () => {
  const league = await createLeague(ada, [[ben]]);
  const first = await playOut(ada, await startWeek(ada, league, 1), 11, 5);
  const second = await playOut(ada, await startWeek(ada, league, 2), 9, 11);
  async function checkSum() {
    const weekly = [
      ...(await readTable(ada, `/sessions/${first.id}`)),
      ...(await readTable(ada, `/sessions/${second.id}`))
    ];
    const table = await readTable(ben, league.path);
    for (const row of table) {
      const [a, b] = weekly.filter((it) => it.id === row.id);
      for (const key of ["wins", "losses", "pointsFor", "pointsAgainst"])
        assert.equal(row[key], a[key] + b[key]);
    }
    return table.map((row) => row.wins);
  }
  assert.deepEqual(await checkSum(), [3, 3, 3, 3]);
  const socket = await ben.connect();
  await socket.subscribe(`league:${league.id}`);
  await ok(ada.post(`/games/${first.rounds[0].games[0].id}/score`, { scoreA: 2, scoreB: 11 }));
  await socket.next((message) => message.tags?.includes("League"));
  assert.deepEqual(await checkSum(), [4, 3, 3, 2]);
});

test("roster edits leave history alone, and a cancelled week counts nowhere", async () => {
  const league = await createLeague(ada);
  await playOut(ada, await startWeek(ada, league, 1), 11, 5);
  const before = await readTable(ada, league.path);
  await ok(ada.delete(`${league.path}/teams/${league.teams[3].id}`));
  const sessionId = await startWeek(ada, league, 2);
  const { rounds, teams } = await ok(ada.get(`/sessions/${sessionId}`));
  assert.equal(teams.length, 3);
  await ok(ada.post(`/games/${rounds[0].games[0].id}/score`, { scoreA: 11, scoreB: 0 }));
  await ok(ada.post(`${league.path}/weeks/2/cancel`));
  assert.deepEqual(await readTable(ada, league.path), before);
  assert.equal(await statusOf(ada.post(`${league.path}/weeks/2/start`)), 409);
  assert.equal(await statusOf(ada.post(`${league.path}/weeks/1/cancel`)), 409);
  await ok(ada.patch(`${league.path}/weeks/2`, { startsAt: "2027-04-01T00:00:00Z" }));
  assert.notEqual(await startWeek(ada, league, 2), sessionId);
});

test("two admins who start a week at once get one session", async () => {
  const league = await createLeague(ada, [], { adminIds: [ben.id] });
  const [one, other] = await Promise.all([startWeek(ada, league, 1), startWeek(ben, league, 1)]);
  assert.equal(one, other);
});

test("members read, only admins change, and strangers see nothing", async () => {
  const league = await createLeague(ada, [[ben]]);
  const team = `${league.path}/teams/${league.teams[0].id}`;
  const changes = (person) => [
    person.patch(league.path, { name: "Mine" }),
    person.put(team, { name: "Mine" }),
    person.delete(team),
    person.post(`${league.path}/weeks`, { week: 7 }),
    person.patch(`${league.path}/weeks/1`, { startsAt: "2027-04-01T00:00:00Z" }),
    person.post(`${league.path}/weeks/1/start`),
    person.post(`${league.path}/weeks/1/cancel`)
  ];
  for (const call of changes(ben)) assert.equal(await statusOf(call), 403);
  for (const call of [...changes(cy), cy.get(league.path), cy.get(`${league.path}/standings`)]) {
    assert.equal(await statusOf(call), 404);
  }
  assert.equal((await (await cy.connect()).subscribe(`league:${league.id}`)).type, "error");
  const twice = await ada.put(`${league.path}/teams/${randomUUID()}`, {
    name: "New",
    members: [memberOf(ben)]
  });
  assert.match(twice.body.message, /only one team/);
});

test("the right to correct a week goes with being an admin", async () => {
  const league = await createLeague(ada);
  const { rounds } = await playOut(ada, await startWeek(ada, league, 1), 11, 5);
  await ok(ada.patch(league.path, { adminIds: [cy.id] }));
  const correct = (person) => person.post(`/games/${rounds[0].games[0].id}/score`, { scoreA: 3, scoreB: 11 });
  assert.deepEqual([await statusOf(correct(ada)), await statusOf(correct(cy))], [404, 200]);
  assert.equal(await statusOf(cy.patch(league.path, { adminIds: [] })), 422);
});

test("a deleted admin's league passes on, with its standings unchanged and no trace of them", async () => {
  const leaver = await server.signUp("Zelda");
  const league = await createLeague(leaver, [[leaver], [ben], [cy]]);
  const { id, rounds } = await playOut(leaver, await startWeek(leaver, league, 1), 11, 5);
  const before = await readTable(ben, league.path);
  assert.match(JSON.stringify(await ok(leaver.get("/me/data"))), /"isAdmin":true,"team":"Dinkers"/);
  const [duty] = (await ok(leaver.get("/me/duties"))).items;
  assert.deepEqual(
    duty.candidates.map((it) => it.displayName),
    ["Ben", "Cy"]
  );

  await ok(leaver.delete("/me", { successors: { [league.id]: cy.id } }));
  const left = [await ok(ben.get(league.path)), await ok(ben.get(`/sessions/${id}`))];
  assert.deepEqual(left[0].adminIds, [cy.id]);
  assert.doesNotMatch(JSON.stringify(left), new RegExp(`Zelda|${leaver.id}`));
  assert.deepEqual(await readTable(ben, league.path), before);
  await ok(cy.post(`/games/${rounds[0].games[0].id}/score`, { scoreA: 3, scoreB: 11 }));
});
