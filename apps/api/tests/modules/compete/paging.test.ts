import assert from "node:assert/strict";
import { after, test } from "node:test";

import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";
import { TEAM_NAMES } from "./support.ts";

const server = await startTestServer();
after(server.close);
const host = await server.signUp("Host");
const NAMES = ["A", "B", "C", "D", "E"];
const startsAt = "2027-03-02T18:00:00.000Z";

async function readPages(path, cursor = "") {
  const { items, nextCursor } = await ok(host.get(`${path}?limit=2${cursor}`));
  return [items, ...(nextCursor ? await readPages(path, `&cursor=${nextCursor}`) : [])];
}

test("leagues come in pages, the most recently joined first", async () => {
  for (const name of NAMES) {
    await ok(host.post("/leagues", { name, season: "Spring", startsAt, timeZone: "UTC", weekCount: 1 }));
  }
  const pages = await readPages("/leagues");
  assert.deepEqual(
    pages.map((page) => page.map(({ name }) => name).join("")),
    ["ED", "CB", "A"]
  );
});

test("tournaments that start at the same time are each on exactly one page", async () => {
  const plan = { kind: "round_robin", teams: TEAM_NAMES.map((name) => ({ name })), courts: 2, slotMin: 20 };
  for (const name of NAMES) await ok(host.post("/tournaments", { ...plan, name, startsAt }));
  const pages = await readPages("/tournaments");
  assert.deepEqual(
    pages.map((page) => page.length),
    [2, 2, 1]
  );
  assert.deepEqual(
    pages
      .flat()
      .map(({ name }) => name)
      .sort(),
    NAMES
  );
});
