import assert from "node:assert/strict";
import { after, test } from "node:test";

import { features } from "../../src/features.ts";
import { ok } from "../support/client.ts";
import { foundClub } from "../support/club.ts";
import { CALLS, listFields, ROUTE_CALLS, startUnlimitedServer, withField, withoutLabel } from "./calls.ts";
import { OK } from "./rights.ts";
import { BAD_BODIES, BAD_CURSORS, listSpoilers } from "./spoilers.ts";

// Slow but thorough: an accepted call, such as a start, can't then shield the code from the next bad value.
const { FRESH_CLUBS } = process.env;

const server = await startUnlimitedServer();
after(server.close);
const routes = features.flatMap((feature) => feature.routes);

test("the OpenAPI document has every route", async () => {
  const { paths } = await ok(server.nobody.get("/openapi.json"));
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  assert.deepEqual(paths["/auth/verify"].post.requestBody.content["application/json"].schema.required, [
    "email",
    "code"
  ]);
});

function listSpoilings(call, input) {
  const spoilings = listFields(input).flatMap(([path, value]) =>
    listSpoilers(value).map((spoiler) => [path, spoiler])
  );
  const cursors = call.method === "GET" ? BAD_CURSORS.map((cursor) => [["query", "cursor"], cursor]) : [];
  return [...spoilings.filter(([path]) => path.join() !== "query"), ...cursors];
}

test("no valid call with one value spoiled is answered with a fault", async (t) => {
  let club = await foundClub(server);
  const faults = [];
  let sent = 0;
  for (const call of CALLS) {
    for (const [path, spoiler] of listSpoilings(call, await call.build(club, club.host))) {
      const { status, outcome } = await call.send(
        club.host,
        withField(await call.build(club, club.host), path, spoiler)
      );
      // A phone would send such a command for ever, with its whole queue stuck behind it.
      const blocksQueue = call.isCommand && status !== 200 && status !== 400;
      if (status >= 500 || blocksQueue)
        faults.push(`${call.name} ${path} ${JSON.stringify(spoiler).slice(0, 60)}: ${status}`);
      const isSpent = FRESH_CLUBS && outcome === OK && call.method !== "GET";
      if (isSpent || (status === 401 && call.rights.nobody === 401)) club = await foundClub(server);
      sent++;
    }
    // What was accepted must not break a later read, and must not stand in the way of the next call.
    if (call.method === "GET") continue;
    const { status } = await club.host.get("/me/data");
    if (status >= 500) faults.push(`${call.name} left data that can't be read`);
    if (status === 401 || call.isCommand || /sessions|games/.test(call.name)) club = await foundClub(server);
  }
  t.diagnostic(`${sent} calls`);
  assert.deepEqual(faults, []);
});

test("a body that is broken, too deep, too large or of another type is refused", async () => {
  const club = await foundClub(server);
  for (const call of ROUTE_CALLS) {
    const input = await call.build(club, club.host);
    if (!input.body) continue;
    const url = call.address(input);
    const limit = routes.find(
      ({ method, path }) => withoutLabel(call.name) === `${method} ${path}`
    ).maxBodyBytes;
    const send = (type, payload) =>
      server.app.inject({
        method: call.method,
        url,
        payload,
        headers: { authorization: `Bearer ${club.host.token}`, "content-type": type }
      });
    assert.equal(
      (await send("application/json", " ".repeat((limit ?? 256 * 1024) + 1))).statusCode,
      413,
      call.name
    );
    for (const [type, text] of BAD_BODIES) {
      const { statusCode } = await send(type, text);
      assert.ok(
        [400, 415].includes(statusCode),
        `${call.name} ${type} ${text.slice(0, 20)} gave ${statusCode}`
      );
    }
  }
});
