import assert from "node:assert/strict";
import { after, test } from "node:test";
import { personTopic, SOCKET_SIGNED_OUT } from "@pickleball/shared";

import { features } from "../../src/features.ts";
import { listFields, withField, withoutLabel } from "../http/calls.ts";
import { listSpoilers } from "../http/spoilers.ts";
import { createClient } from "../support/client.ts";
import { foundClub } from "../support/club.ts";
import { startTestServer } from "../support/testServer.ts";
import { ask, WHO_MAY_SAY } from "./whoMaySay.ts";

const admitted = new Set();
const rooms = { routes: [], topics: { room: async (_deps, _id, viewerId) => admitted.has(viewerId) } };
const server = await startTestServer({ features: [...features, rooms] });
after(server.close);

test("a refused token closes the socket", async () => {
  assert.equal(await (await createClient(server.url, "wrong").connect()).closed, SOCKET_SIGNED_OUT);
});

test("a person hears their own topic and cannot join another's", async () => {
  const [ann, bo] = [await server.signUp("Ann"), await server.signUp("Bo")];
  const socket = await ann.connect();
  assert.equal((await socket.subscribe(personTopic(bo.id))).type, "error");
  server.deps.publish(personTopic(bo.id), { type: "forBo" });
  server.deps.publish(personTopic(ann.id), { type: "forAnn" });
  await socket.settle();
  assert.deepEqual(socket.unread, [{ type: "forAnn" }]);
});

test("nothing sent after a right is withdrawn gets through", async () => {
  const cy = await server.signUp("Cy");
  admitted.add(cy.id);
  const socket = await cy.connect();
  assert.equal((await socket.subscribe("room:1")).type, "subscribed");
  admitted.delete(cy.id);
  server.deps.recheck("room:1");
  server.deps.publish("room:1", { type: "secret" });
  assert.equal((await socket.next("error")).topic, "room:1");
  await socket.settle();
  assert.deepEqual(socket.unread, []);
});

test("a transaction that fails publishes nothing", async () => {
  const di = await server.signUp("Di");
  const socket = await di.connect();
  const failing = server.deps.transaction(async (tx) => {
    tx.publish(personTopic(di.id), { type: "undone" });
    throw new Error("rolled back");
  });
  await assert.rejects(failing);
  await socket.settle();
  assert.deepEqual(socket.unread, []);
});

test("a transaction sends a repeated message once", async () => {
  const ed = await server.signUp("Ed");
  const socket = await ed.connect();
  await server.deps.transaction(async (tx) => {
    for (const type of ["one", "two", "one"]) tx.publish(personTopic(ed.id), { type });
  });
  await socket.settle();
  assert.deepEqual(socket.unread, [{ type: "one" }, { type: "two" }]);
});

test("a malformed message gets an error and the socket carries on", async () => {
  const socket = await server.nobody.connect();
  for (const text of ["{", "null", '{"type":"nonsense"}', '{"type":"subscribe","topic":"a b"}']) {
    socket.socket.send(text);
    assert.equal((await socket.next("error")).code, "malformed");
  }
  assert.equal((await socket.subscribe("constructor:1")).type, "error");
});

test("no valid message with one value spoiled is answered with a fault", async () => {
  const club = await foundClub(server);
  for (const [name, [, fields]] of Object.entries(WHO_MAY_SAY)) {
    const socket = await club.host.connect();
    const build = () => ({ type: withoutLabel(name), ...fields(club) });
    for (const [path, value] of listFields(build())) {
      const badIds =
        path[0] === "topic"
          ? ["x", "__proto__", "0".repeat(80)].map((id) => value.replace(/:.*/, `:${id}`))
          : [];
      for (const spoiler of [...listSpoilers(value), ...badIds])
        assert.notEqual(
          (await ask(socket, withField(build(), path, spoiler))).code,
          "server_fault",
          `${name} ${path}`
        );
    }
  }
});

test("a message that is too large closes only its own socket", async () => {
  const [rude, polite] = [await server.nobody.connect(), await server.nobody.connect()];
  rude.socket.send(" ".repeat(16 * 1024 + 1));
  await rude.closed;
  await polite.settle();
});
