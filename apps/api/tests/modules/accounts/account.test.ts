import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { after, test } from "node:test";
import { SOCKET_SIGNED_OUT } from "@pickleball/shared";
import sharp from "sharp";

import { signInCodes } from "../../../src/modules/accounts/infrastructure/tables.ts";
import { ok } from "../../support/client.ts";
import { startTestServer } from "../../support/testServer.ts";

const server = await startTestServer();
after(server.close);

const statusOf = async (call) => (await call).status;

test("signing out ends one token, or all of them with their sockets", async () => {
  const first = await server.signUp("Ann");
  const second = await server.signUp("Ann", { email: first.email });
  const third = await server.signUp("Ann", { email: first.email });
  const { closed } = await third.connect();
  await ok(first.post("/auth/sign-out"));
  assert.deepEqual([await statusOf(first.get("/me")), await statusOf(second.get("/me"))], [401, 200]);
  await ok(second.post("/auth/sign-out", { everywhere: true }));
  assert.equal(await closed, SOCKET_SIGNED_OUT);
  assert.equal(await statusOf(third.get("/me")), 401);
});

test("a photo is redrawn without its location, and its old address dies with it", async () => {
  const bo = await server.signUp("Bo");
  const original = await sharp({ create: { width: 900, height: 600, channels: 3, background: "teal" } })
    .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "47/1 36/1 0/1" } })
    .jpeg()
    .toBuffer();
  assert.ok((await sharp(original).metadata()).exif);
  const upload = () => ok(bo.put("/me/photo", { base64: original.toString("base64") }));
  const { photoUrl } = await upload();
  const { width, height, exif } = await sharp(
    await (await fetch(server.url + photoUrl)).arrayBuffer()
  ).metadata();
  assert.deepEqual([width, height, exif], [320, 320, undefined]);

  const replaced = await upload();
  assert.equal(await statusOf(bo.get(photoUrl)), 404);
  assert.equal((await ok(bo.delete("/me/photo"))).photoUrl, null);
  assert.equal(await statusOf(bo.get(replaced.photoUrl)), 404);
});

test("what is not a photo is refused", async () => {
  const cy = await server.signUp("Cy");
  for (const file of ["", "hello", '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])
    assert.equal(await statusOf(cy.put("/me/photo", { base64: btoa(file) })), 422);
});

test("a search by name shows no address and no home point", async () => {
  const di = await server.signUp("Dilys", { skill: 4, homeLat: 47.6, homeLng: -122.3 });
  const { items } = await ok(di.get("/people?q=dilys"));
  assert.deepEqual(items, [{ id: di.id, displayName: "Dilys", skill: 4, photoUrl: null }]);
});

test("a club of a hundred signs in at once from one address", async () => {
  const club = await Promise.all(Array.from({ length: 100 }, (_, n) => server.signUp(`Player ${n}`)));
  assert.equal(new Set(club.map(({ id }) => id)).size, 100);
});

test("the answer is the same for an address with an account and one without, whose code is then purged", async () => {
  const ask = (email) => ok(server.nobody.post("/auth/email", { email }));
  assert.deepEqual(await ask((await server.signUp("Ed")).email), await ask("stranger@example.com"));
  assert.equal(await server.db.$count(signInCodes), 2);
  server.skipMinutes(11);
  await server.deps.stores.signIns.purgeExpired(server.deps.now().toISOString());
  assert.equal(await server.db.$count(signInCodes), 0);
});

test("a passkey is its owner's alone, and an answer that isn't signed gets no token", async () => {
  const [owner, stranger] = [await server.signUp("Flo"), await server.signUp("Gus")];
  const id = randomUUID();
  const key = { credentialId: "AAAA", publicKey: Buffer.from("key"), counter: 0, name: "Phone" };
  await server.deps.stores.signIns.passkeys.add({
    id,
    profileId: owner.id,
    createdAt: new Date().toISOString(),
    ...key
  });
  assert.deepEqual((await ok(stranger.get("/me/passkeys"))).items, []);
  assert.equal(await statusOf(stranger.delete(`/me/passkeys/${id}`)), 404);

  const response = {
    clientDataJSON: "e30",
    authenticatorData: "AA",
    signature: "AA",
    attestationObject: "AA"
  };
  const unsigned = { id: "AAAA", rawId: "AAAA", type: "public-key", response };
  assert.equal(await statusOf(server.nobody.post("/auth/passkey", unsigned)), 401);
  assert.equal(await statusOf(stranger.post("/me/passkeys", unsigned)), 422);
  await ok(owner.delete(`/me/passkeys/${id}`));
});
