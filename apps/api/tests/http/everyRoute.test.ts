import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";

import { features } from "../../src/features.ts";
import { ok } from "../support/client.ts";
import { startTestServer } from "../support/testServer.ts";

const server = await startTestServer();
after(server.close);
const routes = features.flatMap((feature) => feature.routes);
const fillPath = (route, value) => route.path.replace(/:\w+/g, value);

test("the OpenAPI document has every route", async () => {
  const { paths } = await ok(server.nobody.get("/openapi.json"));
  assert.equal(Object.values(paths).flatMap(Object.keys).length, routes.length);
  assert.deepEqual(paths["/auth/verify"].post.requestBody.content["application/json"].schema.required, [
    "email",
    "code"
  ]);
});

test("a route for the signed-in refuses a caller with no token", async () => {
  for (const route of routes.filter(({ access }) => access === "signedIn"))
    assert.equal(
      (await server.nobody.call(route.method, fillPath(route, randomUUID()))).status,
      401,
      route.path
    );
});

test("no route answers malformed input with a fault of its own", async () => {
  const queries = [
    "",
    "?cursor=x%00&limit=-1&q=%00%00&near=a,b",
    "?cursor=x",
    "?cursor=99999999999999999999"
  ];
  for (const route of routes) {
    const person = await server.signUp("Ann");
    const isRead = route.method === "GET";
    for (const id of route.path.includes(":") ? [randomUUID(), "x%00"] : [""])
      for (const junk of isRead ? queries : [{}, [], "text", { id: 1, name: "\0" }]) {
        const path = fillPath(route, id) + (isRead ? junk : "");
        const { status } = await person.call(route.method, path, isRead ? undefined : junk);
        assert.ok(status < 500, `${route.method} ${path} ${JSON.stringify(junk)} gave ${status}`);
      }
  }
});
