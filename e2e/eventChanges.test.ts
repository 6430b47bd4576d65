import assert from "node:assert/strict";
import { after, test } from "node:test";

import { join, postNewEvent } from "../apps/api/tests/modules/events/support.ts";
import { ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser, webUrlOf } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);
const [host, ann, zoe] = await Promise.all(["Hana", "Ann", "Zoë"].map((name) => server.signUp(name)));

test("a host moves an event and then cancels it, and a player who joined learns of both", async () => {
  const event = await postNewEvent(host);
  await ok(join(ann, event));
  const player = await open(server, { person: ann, timezoneId: "UTC" });
  await player.see("Friday social");
  const phone = await open(server, { person: host, path: `/event/${event.code}`, timezoneId: "UTC" });
  await phone.tap("Edit event");
  await phone.fill("Title", "Saturday social");
  await phone.tap("Back");
  await phone.tap("Keep editing");
  await phone.fill("Starts", "2099-07-04T09:30");
  await phone.tap("Capacity: more");
  await phone.tap("Save");
  await player.see("New start time");
  await player.see("Saturday social");
  await player.see(/Jul 4, 9:30\sAM/);
  await phone.see("1 of 5 joined");

  await phone.tap("Edit event");
  await phone.tap("Cancel event");
  await phone.tap("Cancel the event");
  await player.see("Event cancelled");
  await player.seeNo("Saturday social");
});

test("Copy link gives the event's address, and the desk finds a name whatever its accents", async () => {
  const event = await postNewEvent(host);
  for (const person of [ann, zoe]) await ok(join(person, event));
  const permissions = ["clipboard-read", "clipboard-write"];
  const phone = await open(server, { person: host, path: `/event/${event.code}`, permissions });
  await phone.tap("Copy link");
  await phone.see("Link copied");
  const link = await phone.page.evaluate("navigator.clipboard.readText()");
  assert.equal(link, `${webUrlOf(server)}/event/${event.code}`);

  await phone.tap("Check-in desk");
  await phone.fill("Find a name, or add a walk-in", "zoe");
  await phone.seeNo(/^Ann$/);
  await phone.tap("Zoë", "switch");
  await phone.see("1 checked in");
});

test("a joined event shows once on Home, and still opens after a restart with no signal", async () => {
  const bo = await server.signUp("Bo");
  const venue = await ok(host.post("/venues", { name: "Test Club", lat: 40, lng: -100 }));
  await ok(bo.put(`/venues/${venue.id}/membership`));
  const here = { venueId: venue.id, visibility: "public" };
  await ok(join(bo, await postNewEvent(host, { ...here, title: "Joined night" })));
  await postNewEvent(host, { ...here, title: "Other night" });
  const phone = await open(server, { person: bo });
  await phone.see("Other night");
  await phone.page.waitForFunction(() => JSON.stringify(localStorage).includes("Joined night"));
  await phone.page.getByText("Joined night").nth(1).waitFor({ state: "detached" });
  await phone.see("Joined night");

  await phone.page.waitForFunction(() => navigator.serviceWorker.controller);
  await phone.setOffline(true);
  await phone.page.reload();
  await phone.tap(/Joined night/);
  await phone.see("Event code");
  await phone.tap("Check in");
  await phone.see("No connection");
});
