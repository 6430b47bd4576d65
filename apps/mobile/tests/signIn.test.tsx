import { screen, waitFor } from "expo-router/testing-library";
import * as SecureStore from "expo-secure-store";

import { ANN, fill, openApp, refuse, see, tap } from "./support/openApp";

test("signing in keeps the token in the keychain and asks a new person for a profile", async () => {
  await openApp({
    profile: null,
    routes: {
      "POST /auth/email": {},
      "POST /auth/verify": { token: "fresh" },
      "GET /me": { ...ANN, displayName: "" }
    }
  });
  await fill("Email", "ann@example.com");
  await tap("Email me a code");
  await fill("Code", "123456");
  await tap("Sign in");
  await see("Set up your profile");
  expect(await SecureStore.getItemAsync("token")).toBe("fresh");
});

test("a refused token returns to Sign-in and leaves the keychain", async () => {
  await openApp({ routes: { "GET /me": refuse(401, "signed_out", "Sign in to carry on") } });
  await screen.findByLabelText("Email");
  await waitFor(async () => expect(await SecureStore.getItemAsync("token")).toBeNull());
});

test("with no signal the app opens on the cached profile, under a banner", async () => {
  await openApp();
  await see(/You're offline/);
  expect(screen.queryByLabelText("Email")).toBeNull();
});
