import NetInfo from "@react-native-community/netinfo";
import { act, renderHook } from "@testing-library/react-native";
import { ImageManipulator } from "expo-image-manipulator";
import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { pickPhoto } from "@/platform/pickPhoto";
import { useScreenAwake } from "@/platform/useScreenAwake";
import { watchNetwork } from "@/platform/watchNetwork";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn()
}));
jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///photo.heic", width: 8064 }] })
}));
jest.mock("expo-image-manipulator", () => ({ SaveFormat: { JPEG: "jpeg" }, ImageManipulator: {} }));
jest.mock("expo-constants", () => ({ expoConfig: { extra: { hasFirebase: true } } }));
jest.mock("@react-native-firebase/crashlytics", () => ({
  getCrashlytics: () => "reporter",
  recordError: jest.fn()
}));

test("a photo is uploaded as a small JPEG", async () => {
  ImageManipulator.manipulate = (uri) => ({
    resize: ({ width }) => ({
      renderAsync: async () => ({
        saveAsync: async ({ format }) => ({ base64: `${uri} ${width} ${format}` })
      })
    })
  });
  expect(await pickPhoto()).toEqual({ base64: "file:///photo.heic 640 jpeg" });
});

test("a screen that closes leaves the next one awake", async () => {
  const first = renderHook(useScreenAwake);
  renderHook(useScreenAwake);
  await act(async () => first.unmount());
  const [[firstTag], [secondTag]] = activateKeepAwakeAsync.mock.calls;
  expect(deactivateKeepAwake.mock.calls).toEqual([[firstTag]]);
  expect(secondTag).not.toBe(firstTag);
});

test("watching the network calls no server", () => {
  watchNetwork(() => {});
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test("a release reports the promises that nobody caught", async () => {
  const HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  Object.assign(globalThis, { __DEV__: false, HermesInternal });
  jest.requireActual("@/platform/crashReports");
  const error = new Error("Lost");
  await new Promise(setImmediate);
  HermesInternal.enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, error);
  Object.assign(globalThis, { __DEV__: true });
  expect(jest.requireMock("@react-native-firebase/crashlytics").recordError).toHaveBeenCalledWith(
    "reporter",
    error
  );
});
