import * as Location from "expo-location";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState, Linking } from "react-native";

import { FIX_TIMEOUT_MS } from "@/platform/locationOutcome";

import { ANN, openApp, see, tap } from "./support/openApp";

jest.mock("expo-location", () => ({
  Accuracy: { Balanced: 3, High: 4 },
  getProviderStatusAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn()
}));

const device = jest.mocked(Location);
const PARK = {
  id: "park",
  name: "Fleischmann Park",
  lat: 26.17,
  lng: -81.79,
  city: "Naples",
  region: "FL",
  courtCount: 8
};
const routes = {
  "GET /venues": { items: [PARK], nextCursor: null, total: 1, place: null, otherPlaces: [], unmatched: null },
  "GET /venues/places": { items: [{ kind: "town", label: "Naples, FL", lat: 26.14, lng: -81.79 }] }
};

beforeEach(() => {
  jest.clearAllMocks();
  device.getProviderStatusAsync.mockResolvedValue({ locationServicesEnabled: true });
  device.getForegroundPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  device.getCurrentPositionAsync.mockResolvedValue({
    coords: { latitude: 26.109437, longitude: -81.763219 }
  });
});

async function askForLocation(answer) {
  device.requestForegroundPermissionsAsync.mockResolvedValue(answer);
  const calls = await openApp({ path: "/courts", routes });
  await tap("Near me");
  await see(/never saved/);
  expect(device.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  fireEvent.press(screen.getByText("Use my location"));
  return calls;
}

test("a granted position is coarsened before it is sent", async () => {
  const calls = await askForLocation({ granted: true });
  await see("Near your location");
  await see("4.5 mi");
  expect(calls.map((call) => call.query.near).filter(Boolean)).toEqual(["26.11,-81.76"]);
});

test.each([{ android: { accuracy: "coarse" } }, { ios: { accuracy: "reduced" } }])(
  "an approximate position is used and named: %j",
  async (accuracy) => {
    await askForLocation({ granted: true, ...accuracy });
    await see("Near your approximate location");
  }
);

test("a refusal can be asked again, or replaced by a home point", async () => {
  await askForLocation({ granted: false, canAskAgain: true });
  await see(/You didn't allow location/);
  await see("Try again");
  await see("Set a home point");
  expect(screen.queryByText("Open Settings")).toBeNull();
});

test("a refusal for good offers Settings, and permission given there is noticed on return", async () => {
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await askForLocation({ granted: false, canAskAgain: false });
  await tap("Open Settings");
  expect(openSettings).toHaveBeenCalled();

  device.getForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  await act(async () =>
    jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listen]) => listen("active"))
  );
  await see("Near your location");
  expect(device.getCurrentPositionAsync).toHaveBeenCalledTimes(1);
});

test("location services that are off are named", async () => {
  device.getProviderStatusAsync.mockResolvedValue({ locationServicesEnabled: false });
  await askForLocation({ granted: true });
  await see(/Location services are off/);
});

test("a fix that never comes is given up", async () => {
  device.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  await askForLocation({ granted: true });
  await waitFor(() => expect(device.getCurrentPositionAsync).toHaveBeenCalled());
  await act(async () => jest.advanceTimersByTime(FIX_TIMEOUT_MS));
  await see(/couldn't find your position in time/);
});

test("with no permission the home point is used, and nothing is asked", async () => {
  await openApp({ path: "/courts", routes, profile: { ...ANN, homeLat: 26.14, homeLng: -81.79 } });
  await see("Near your home point, Naples, FL");
  await see("2.1 mi");
  expect(device.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test("a build with no Maps key draws the map from outlines", async () => {
  const marker = { ...PARK, latSpan: 0.1, lngSpan: 0.1, count: 1, venue: PARK };
  await openApp({
    path: "/courts",
    routes: { ...routes, "GET /venues/map": { markers: [marker], towns: [] } }
  });
  await tap("Map", "tab");
  fireEvent(screen.getByLabelText("Map of venues"), "layout", {
    nativeEvent: { layout: { width: 900, height: 600 } }
  });
  await tap(PARK.name);
  await see("Naples, FL · 8 courts");
});

test("an Android phone with only GPS uses it, and is not asked to turn on more", async () => {
  device.getProviderStatusAsync.mockResolvedValue({ locationServicesEnabled: true, networkAvailable: false });
  await askForLocation({ granted: true });
  await see("Near your location");
  expect(device.getCurrentPositionAsync).toHaveBeenCalledWith({
    accuracy: Location.Accuracy.High,
    mayShowUserSettingsDialog: false
  });
});
