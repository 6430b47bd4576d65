import { screen } from "expo-router/testing-library";

import { fill, openApp, refuse, see, tap } from "./support/openApp";

jest.mock("expo-camera", () => {
  const deny = async () => ({ granted: false });
  return { CameraView: () => null, useCameraPermissions: () => [null, deny] };
});

test("with the camera denied, a code can still be typed", async () => {
  await openApp({
    path: "/join?scan=1",
    routes: { "GET /events/ACD234": refuse(410, "event_ended", "This event has ended") }
  });
  await see(/Camera access is off/);
  await fill("Event code", "acd 234");
  await tap("Find event");
  await see("This event has ended");
});

test("with no signal, looking for an event fails visibly and keeps the code", async () => {
  await openApp({ path: "/join" });
  await fill("Event code", "ACD234");
  await tap("Find event");
  await see(/No connection/);
  expect(screen.getByDisplayValue("ACD234")).toBeTruthy();
});
