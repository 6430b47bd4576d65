import assert from "node:assert/strict";
import { after, test } from "node:test";

import { eventually, ok } from "../apps/api/tests/support/client.ts";
import { startTestServer } from "../apps/api/tests/support/testServer.ts";
import { startBrowser } from "./support/browser.ts";

const open = await startBrowser();
const server = await startTestServer();
after(server.close);
const ann = await server.signUp("Ann", { homeLat: 40, homeLng: -100 });
const west = await ok(ann.post("/venues", { name: "West", lat: 40.01, lng: -100.02 }));
await ok(ann.post("/venues", { name: "East", lat: 40.01, lng: -100 }));

/** Opens the map, and gives a way to read where the West pin is and how far East is from it. */
async function openMap() {
  const phone = await open(server, { person: ann, path: "/courts" });
  await phone.see("West");
  await phone.tap("Map", "tab");
  const find = (name) => phone.page.getByRole("button", { name, exact: true }).boundingBox();
  async function measure() {
    const [pin, other] = [await find("West"), await find("East")];
    return { x: pin.x + pin.width / 2, y: pin.y + pin.height / 2, apart: other.x - pin.x };
  }
  const before = await measure();
  const seeAt = (wanted) =>
    eventually(async () =>
      Object.entries(await measure()).every(([key, px]) => Math.abs(px - wanted[key]) < 4)
    );
  return { phone, before, seeAt };
}

test("the wheel zooms around the pointer", async () => {
  const { phone, before, seeAt } = await openMap();
  await phone.page.mouse.move(before.x, before.y);
  await phone.page.mouse.wheel(0, 200);
  await phone.see("Search this area");
  await seeAt({ ...before, apart: before.apart / 2 });
});

test("two fingers zoom around their middle, and one drags", async () => {
  const { phone, before, seeAt } = await openMap();
  const devtools = await phone.context.newCDPSession(phone.page);
  async function swipe(steps) {
    for (const [index, touchPoints] of steps.entries())
      await devtools.send("Input.dispatchTouchEvent", {
        type: index ? "touchMove" : "touchStart",
        touchPoints
      });
    await devtools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }
  const { x, y } = before;
  await swipe([100, 80, 50].map((reach) => [-reach, reach].map((dy, id) => ({ id, x, y: y + dy }))));
  await seeAt({ x, y, apart: before.apart / 2 });
  await swipe([0, 20, 40].map((moved) => [{ x: x + moved, y: y + 60 + moved }]));
  await seeAt({ x: x + 40, y: y + 40, apart: before.apart / 2 });

  await phone.tap("West");
  await phone.tap(/^West.*Court count unknown/);
  await phone.see("in a straight line");
});

test("Directions hands over the venue's position and not the player's", async () => {
  const phone = await open(server, { person: ann, path: `/venue/${west.id}` });
  await phone.page.evaluate("void (window.open = (url) => void (window.handedOver = url))");
  await phone.tap("Directions");
  assert.equal(
    await phone.page.evaluate("window.handedOver"),
    "https://www.google.com/maps/dir/?api=1&destination=40.01,-100.02"
  );
});

test("a tablet shows the list and the map together", async () => {
  const phone = await open(server, { person: ann, path: "/courts", viewport: { width: 1024, height: 768 } });
  await phone.see("Court count unknown");
  await phone.tap("Zoom out");
});

test("the home point is changed and cleared from Profile", async () => {
  const bo = await server.signUp("Bo");
  const phone = await open(server, { person: bo, path: "/profile" });
  await phone.tap(/^Home point/);
  await phone.fill("Town or ZIP code", "Boise");
  await phone.tap(/^Boise, ID/);
  await phone.tap(/^Home point\s*Boise/);
  await phone.tap("Clear home point");
  await eventually(async () => (await ok(bo.get("/me"))).homeLat === null);
});
