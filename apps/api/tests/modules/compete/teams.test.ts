import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { createLeague, TEAM_NAMES } from "./support.ts";

const server = await startTestServer();
after(() => server.close());
const [ada, bo] = [await server.signUp("Ada"), await server.signUp("Bo")];

const namesIn = (team) => team.members.map((member) => member.name);

test("a league's team names its league and its accounts, and can be sent as memberIds", async () => {
  const { id, path, teams } = await createLeague(ada, [[ada]]);
  assert.deepEqual(teams[0], { ...teams[0], leagueId: id, tournamentId: null, memberIds: [ada.id] });

  const save = async (team) => (await ok(ada.put(`${path}/teams/${team.id}`, team))).teams.at(-1);
  const added = await save({ id: randomUUID(), name: "Late", memberIds: [bo.id] });
  assert.deepEqual([added.memberIds, namesIn(added)], [[bo.id], ["Bo"]]);
  assert.deepEqual((await save({ ...added, members: [] })).memberIds, []);
});

test("a tournament's team names its tournament and its accounts", async () => {
  const teams = TEAM_NAMES.map((name, index) => ({ name, memberIds: index === 0 ? [bo.id] : [] }));
  const plan = { kind: "round_robin", courts: 2, startsAt: "2099-03-06T15:00:00Z", slotMin: 20 };
  const { id } = await ok(ada.post("/tournaments", { ...plan, name: "Open", teams }));
  const [first] = (await ok(bo.get(`/tournaments/${id}`))).teams;
  assert.deepEqual(first, { ...first, leagueId: null, tournamentId: id, memberIds: [bo.id] });
  assert.deepEqual(namesIn(first), ["Bo"]);
});
