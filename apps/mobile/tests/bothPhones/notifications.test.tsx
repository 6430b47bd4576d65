import AsyncStorage from "@react-native-async-storage/async-storage";
import * as Notifications from "expo-notifications";
import { act, screen } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";

import { askToNotify, raiseNotification } from "@/platform/notifications";

import { openApp, see } from "../support/openApp";

const device = jest.mocked(Notifications);
const SESSION_ID = "00000000-0000-4000-8000-00000000000a";
const COURT_CALL = { id: "1", kind: "next_court", title: "Court 2", body: "With Bo", sessionId: SESSION_ID };

/** What the system reports when the notification that was raised for `notice` is tapped. */
async function tapOn(notice) {
  AppState.currentState = "background";
  await raiseNotification(notice);
  AppState.currentState = "active";
  return { notification: { request: device.scheduleNotificationAsync.mock.lastCall[0] } };
}

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

test("leave is asked for once, though Android says denied before it has ever asked", async () => {
  const status = Platform.select({ ios: "undetermined", android: "denied" });
  device.getPermissionsAsync.mockResolvedValue({ status, granted: false, canAskAgain: true });
  await askToNotify();
  await askToNotify();
  expect(device.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("a court call sounds while the app is away, on Android through its own channel", async () => {
  AppState.currentState = "active";
  await raiseNotification(COURT_CALL);
  AppState.currentState = "background";
  await raiseNotification(COURT_CALL);

  const channelId = device.setNotificationChannelAsync.mock.calls[0]?.[0];
  expect(channelId).toBe(Platform.select({ android: "sessions" }));
  expect(device.scheduleNotificationAsync.mock.calls).toMatchObject([
    [{ content: { title: "Court 2", sound: true }, trigger: channelId ? { channelId } : null }]
  ]);
});

test("a tap that started the app opens its session, once", async () => {
  device.getLastNotificationResponse.mockReturnValueOnce(await tapOn(COURT_CALL));
  await openApp();
  await see("Not on this phone yet");
  expect(screen).toHavePathname(`/session/${SESSION_ID}`);
  expect(device.clearLastNotificationResponse).toHaveBeenCalled();
});

test.each([
  ["session", COURT_CALL, `/session/${SESSION_ID}`],
  ["event", { ...COURT_CALL, kind: "event_change", eventCode: "ABC234" }, "/event/ABC234"]
])("a tap while the app runs opens its %s", async (_, notice, page) => {
  await openApp();
  await see("Quick start");
  const tap = await tapOn(notice);
  await act(async () => device.addNotificationResponseReceivedListener.mock.lastCall[0](tap));
  if (notice === COURT_CALL) await see("Not on this phone yet");
  expect(screen).toHavePathname(page);
});
