import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";

import { chooseServerUrl } from "@/platform/chooseServerUrl";
import { reportCrash, setCrashReportUser } from "@/platform/crashReports";
import { personStorage } from "@/platform/personStorage";

import { ANN, openApp, refuse, see, tap } from "./support/openApp";

jest.mock("@/platform/crashReports", () => ({ setCrashReportUser: jest.fn(), reportCrash: jest.fn() }));

const LEAGUE = {
  id: "league",
  kind: "league",
  title: "Tuesday ladder",
  candidates: [
    { id: "bo", displayName: "Bo" },
    { id: "cy", displayName: "Cy" }
  ],
  withoutSuccessor: "The league stays readable"
};

test("deleting hands a league to the chosen successor and leaves nothing on the phone", async () => {
  const calls = await openApp({
    path: "/delete-account",
    routes: { "GET /me/duties": { items: [LEAGUE] }, "DELETE /me": {} }
  });
  await personStorage(ANN.id).write("remembered:draft", "Ann's draft");
  await tap(/Bo takes over/);
  await tap("Cy", "radio");
  expect(setCrashReportUser).toHaveBeenLastCalledWith(ANN.id);
  await tap("Delete my account");
  await tap("Delete for good");
  await see("Account deleted");
  expect(calls.find((call) => call.route === "DELETE /me").body).toEqual({ successors: { league: "cy" } });
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
  expect(await SecureStore.getItemAsync("token")).toBeNull();
  expect(setCrashReportUser).toHaveBeenLastCalledWith(null);
});

test("a deletion that fails says why and keeps the person signed in", async () => {
  await openApp({
    path: "/delete-account",
    routes: { "DELETE /me": refuse(500, "server_fault", "Our fault") }
  });
  await tap("Delete my account");
  await tap("Delete for good");
  await see("Our fault");
  expect(await SecureStore.getItemAsync("token")).toBe("token");
});

test("with no signal a person can sign out of this device, but not everywhere", async () => {
  await openApp({ path: "/profile" });
  await tap("Sign out");
  await tap(/Everywhere/, "radio");
  const confirm = () => fireEvent.press(screen.getAllByRole("button", { name: "Sign out" }).at(-1));
  confirm();
  await screen.findAllByText(/No connection/);
  expect(await SecureStore.getItemAsync("token")).toBe("token");
  await tap("This device", "radio");
  confirm();
  await screen.findByLabelText("Email");
  await waitFor(async () => expect(await AsyncStorage.getAllKeys()).toEqual([]));
});

test("a screen that throws is reported, and offers another try", async () => {
  await openApp({ path: "/passkeys", routes: { "GET /me/passkeys": { items: null } } });
  await see("Something went wrong");
  expect(screen.getByRole("button", { name: "Try again" })).toBeTruthy();
  expect(reportCrash).toHaveBeenCalledWith(expect.any(TypeError));
});

test("a plan is active once it is taken", async () => {
  await openApp({ path: "/subscription" });
  await tap("Get");
  await see("Active");
});

test("a release build takes only an HTTPS server, and a development build finds the developer's machine", () => {
  const release = (configuredUrl) => chooseServerUrl({ isDevelopment: false, configuredUrl });
  expect(["https://club.test/", "http://club.test", undefined].map(release)).toEqual([
    "https://club.test",
    "",
    ""
  ]);
  expect(chooseServerUrl({ isDevelopment: true, bundlerHost: "laptop.test:8081" })).toBe(
    "http://laptop.test:3000"
  );
});
