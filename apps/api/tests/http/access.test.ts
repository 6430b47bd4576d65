import assert from "node:assert/strict";
import { subscribe } from "node:diagnostics_channel";
import { after, test } from "node:test";
import { outboxCommandSchema } from "@pickleball/shared";

import { foundClub } from "../support/club.ts";
import { CALLS, startUnlimitedServer, withoutLabel } from "./calls.ts";
import { OK, ROLES } from "./rights.ts";
import { assertNoLeak, readClub } from "./secrets.ts";
import { WHO_MAY } from "./whoMay.ts";
import { WHO_MAY_COMMAND } from "./whoMayCommand.ts";

// Fastify's own list, so that a route mounted outside of a feature is seen too.
const routes = [];
subscribe("fastify.initialization", ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) =>
    routes.push(...[method].flat().map((each) => `${each} ${url}`))
  )
);
const server = await startUnlimitedServer();
after(server.close);
const untouched = await foundClub(server);
const namesIn = (table) => new Set(Object.keys(table).map(withoutLabel));

test("every route has a row in whoMay.ts, and every command one in whoMayCommand.ts", () => {
  const covered = new Set([...namesIn(WHO_MAY), "GET /socket", "GET /*"]);
  assert.ok(routes.includes("GET /me"));
  assert.deepEqual(
    routes.filter((route) => !route.startsWith("HEAD") && !covered.has(route)),
    []
  );
  const types = outboxCommandSchema.options.map((command) => command.shape.type.value);
  assert.deepEqual(namesIn(WHO_MAY_COMMAND), new Set(types));
});

async function checkAnswer(call, club, role) {
  const input = await call.build(club, club[role]);
  const { outcome, body } = await call.send(club[role], input);
  assert.equal(outcome, call.rights[role], `${call.name} as ${role}: ${JSON.stringify(body)}`);
  assertNoLeak(club, role, body, input);
}

test("whoever may not make a call is refused, learns nothing and changes nothing", async () => {
  const before = await readClub(untouched);
  for (const call of CALLS)
    for (const role of ROLES.filter((it) => call.rights[it] !== OK)) await checkAnswer(call, untouched, role);
  assert.deepEqual(await readClub(untouched), before);
});

for (const call of CALLS) {
  const allowed = ROLES.filter((role) => call.rights[role] === OK);
  test(`${call.name} is open to: ${allowed.join(", ")}`, async () => {
    const club = call.method === "GET" ? untouched : await foundClub(server);
    for (const role of allowed) await checkAnswer(call, club, role);
  });
}
