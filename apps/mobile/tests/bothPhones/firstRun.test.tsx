import { router } from "expo-router";
import { act, screen } from "expo-router/testing-library";
import { AccessibilityInfo, BackHandler, Modal, Platform } from "react-native";

import { ANN, fill, openApp, refuse, see, tap } from "../support/openApp";

const routes = {
  "POST /auth/email": {},
  "POST /auth/verify": { token: "fresh" },
  "GET /me": ANN,
  "GET /events/ACD234": refuse(410, "event_ended", "This event has ended")
};

async function signIn() {
  await fill("Email", "ann@example.com");
  await tap("Email me a code");
  await fill("Code", "123456");
  await tap("Sign in");
}

test("a link that starts the app leads to its event after signing in", async () => {
  await openApp({ path: "/event/ACD234", profile: null, routes });
  await signIn();
  await see("This event has ended");
});

test("a link that arrives on the sign-in screen is followed after it", async () => {
  await openApp({ profile: null, routes });
  await screen.findByLabelText("Email");
  act(() => router.navigate("/event/ACD234"));
  await signIn();
  await see("This event has ended");
});

test("a screen reader is told why a form was refused", async () => {
  await openApp({ path: "/join", routes });
  await fill("Event code", "ACD234");
  await tap("Find event");
  await see("This event has ended");
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("This event has ended");
});

test("a question over a sheet closes with it, and iOS shows both in one Modal", async () => {
  await openApp({ path: "/quick-start" });
  await fill("Player name", "Bo, Cy");
  await tap("Start");
  await tap("Session menu");
  await tap("Add players");
  await fill("Player name", "Di");
  await tap("Close");
  await see("Discard your changes?");
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.select({ ios: 1, android: 2 }));
  await tap("Discard");
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(0);
});

test("the system's Back goes back one step, not out of the screen", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await openApp({ profile: null, routes });
  await fill("Email", "ann@example.com");
  await tap("Email me a code");
  await screen.findByLabelText("Code");
  act(() => void expect(listen.mock.lastCall[1]()).toBe(true));
  await screen.findByLabelText("Email");
});
