import assert from "node:assert/strict";
import { after, test } from "node:test";

import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer({ environment: { VENUE_CATALOG: "shipped" } });
after(server.close);

const PARK = "East Naples Community Park";
const geolocation = { latitude: 26.109437, longitude: -81.763219 };

test("with location granted, the nearest courts come first and the exact position stays on the phone", async () => {
  const phone = await open(server, { person: await server.signUp("Ann"), path: "/courts", geolocation });
  const sent = [];
  phone.page.on("request", (request) => sent.push(decodeURIComponent(request.url())));
  await phone.tap("Near me");
  await phone.see("never saved");
  await phone.context.grantPermissions(["geolocation"]);
  await phone.tap("Use my location");
  await phone.see("Near your location");
  await phone.tap(new RegExp(`^${PARK}.*0\\.\\d mi`));
  await phone.see("in a straight line");
  await phone.tap("Join");
  await phone.see("1 player has joined");

  assert.ok(sent.some((url) => url.includes("near=26.11,-81.76")));
  assert.deepEqual(
    sent.filter((url) => /26\.109|81\.763/.test(url)),
    []
  );
  assert.doesNotMatch(await phone.page.evaluate("JSON.stringify(localStorage)"), /26\.11\b|26\.109437/);

  await phone.tap("Back");
  await phone.tap("My venues", "tab");
  await phone.see(PARK);
  await phone.context.route(/\/(me\/venues|venues)\b/, (route) => route.abort());
  await phone.page.reload();
  await phone.tap("My venues", "tab");
  await phone.see(PARK);
});

test("with location denied, text search, a home point and the map still find courts", async () => {
  const phone = await open(server, { person: await server.signUp("Bo"), path: "/courts", permissions: [] });
  await phone.fill("Venue, town, state or ZIP", "napels fl");
  await phone.see("around Naples, FL");
  await phone.see(PARK);
  await phone.tap("Clear search");

  await phone.tap("Near me");
  await phone.tap("Use my location");
  await phone.see("You can use a home point");
  await phone.tap("Set a home point");
  await phone.fill("Town or ZIP code", "Boise");
  await phone.tap(/^Boise, ID/);
  await phone.see("Near your home point, Boise");

  await phone.tap("Map", "tab");
  await phone.tap("Zoom out");
  await phone.tap("Search this area");
  await phone.see("from the middle of the map");
  await phone.see(/^Boise, ID/);
});

test("a player is warned of a venue close by, adds another and edits it", async () => {
  const phone = await open(server, { person: await server.signUp("Cy"), path: "/venue/edit" });
  await phone.tap("Add venue");
  await phone.see("Paste the coordinates");
  await phone.fill("Name", "Test Club");
  await phone.fill("Coordinates or map link", "26.1095, -81.7632");
  await phone.see("Already listed nearby");
  await phone.tap("Add it anyway");
  await phone.see("Court count unknown");
  await phone.tap("Edit venue");
  await phone.fill("Number of courts, if you know", "3");
  await phone.tap("Save");
  await phone.see(/^3 courts$/);
});
