import assert from "node:assert/strict";
import { rmSync } from "node:fs";
import { join as joinPath } from "node:path";
import { after, test } from "node:test";

import { join, postNewEvent, signUpMany } from "../apps/api/tests/modules/events/support.ts";
import { ok } from "../apps/api/tests/support/client.ts";
import { makeScratchFolder, startTestServer } from "../apps/api/tests/support/testServer.ts";
import { signInByEmail, startBrowser, webUrlOf } from "./support/browser.ts";

const folder = makeScratchFolder();
const cameraFile = joinPath(folder, "camera.mjpeg");
const open = await startBrowser([
  "--use-fake-device-for-media-stream",
  `--use-file-for-fake-video-capture=${cameraFile}`
]);
const server = await startTestServer();
after(() => server.close().finally(() => rmSync(folder, { recursive: true })));
const [host, ann] = [await server.signUp("Hana"), await server.signUp("Ann")];

test("a host posts an event, a player joins by code and checks in, and the desk counts them", async () => {
  const session = await ok(host.post("/sessions", { format: "americano", courts: 1 }));
  const desk = await open(server, { person: host, path: `/session/${session.id}/event` });
  await desk.fill("Title", "Friday social");
  await desk.tap("Post event");
  await desk.see("A public event needs a venue");
  await desk.tap(/Code only/, "radio");
  await desk.tap("Post event");
  await desk.see("0 of 4 joined");
  const code = desk.page.url().split("/").at(-1);
  await desk.tap("Check-in desk");
  await desk.see("0 checked in");

  const phone = await open(server, { person: ann });
  await phone.tap("Join by code");
  await phone.fill("Event code", "000000");
  await phone.tap("Find event");
  await phone.see("No event with that code");
  await phone.fill("Event code", code.toLowerCase());
  await phone.tap("Find event");
  await phone.tap("Join");
  await phone.see("1 of 4 joined");
  await phone.tap("Check in");
  await desk.see("1 checked in");

  await desk.fill("Find a name, or add a walk-in", "Walter");
  await desk.tap("Add walk-in");
  await desk.see("2 checked in");
  await desk.tap("Ann", "switch");
  await desk.tap("Mark as no-show: Ann");
  await phone.see("marked you as a no-show");
});

test("a fifth player who opens the link, signs in and taps Join sees Event full, in their own time zone", async () => {
  const event = await postNewEvent(host, { startsAt: "2099-07-01T23:00:00Z" });
  for (const person of await signUpMany(server, 4)) await ok(join(person, event));
  const phone = await open(server, { path: `/event/${event.code}`, timezoneId: "America/Chicago" });
  await signInByEmail(phone, server, ann.email);
  await phone.see(/Jul 1, 6:00\sPM CDT/);
  await phone.tap("Join");
  await phone.see("Event full");
});

test("the QR on the host's screen opens the event through a camera, with no other server involved", async () => {
  const event = await postNewEvent(host, { title: "Scanned night" });
  const poster = await open(server, {
    person: host,
    path: `/event/${event.code}`,
    viewport: { width: 640, height: 800 }
  });
  await poster.page.getByLabel("QR code for this event").waitFor();
  await poster.page.screenshot({ path: cameraFile, type: "jpeg" });

  const phone = await open(server, { person: ann, permissions: ["camera"] });
  const requests = [];
  phone.context.on("request", (request) => requests.push(request.url()));
  await phone.tap("Scan QR");
  await phone.see("Scanned night");
  assert.deepEqual(
    requests.filter((url) => url.startsWith("http") && !url.startsWith(webUrlOf(server))),
    []
  );
});
