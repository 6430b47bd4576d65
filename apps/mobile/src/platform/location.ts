import * as Location from "expo-location";
import { Linking } from "react-native";

import { FIX_TIMEOUT_MS, type LocationOutcome } from "./locationOutcome";

export const openLocationSettings: (() => Promise<void>) | undefined = () => Linking.openSettings();

/** Never shows a prompt. */
export async function isLocationAllowed(): Promise<boolean> {
  return (await Location.getForegroundPermissionsAsync()).granted;
}

/** Asks for while-in-use permission if need be, then for one fix. */
export async function locateDevice(precise = false): Promise<LocationOutcome> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { locationServicesEnabled, networkAvailable } = await Location.getProviderStatusAsync();
    if (!locationServicesEnabled) return { status: "servicesOff" };
    // A request can pause the app, and every return to the foreground takes a fix: ask only if we must.
    const held = await Location.getForegroundPermissionsAsync();
    const permission = held.granted ? held : await Location.requestForegroundPermissionsAsync();
    if (!permission.granted) return { status: permission.canAskAgain ? "denied" : "blocked" };
    const fix = await Promise.race([
      Location.getCurrentPositionAsync({
        accuracy: precise || networkAvailable === false ? Location.Accuracy.High : Location.Accuracy.Balanced,
        // Android would offer its network location at each return to the app, also the return from that offer.
        mayShowUserSettingsDialog: false
      }),
      new Promise<null>((resolve) => (timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS)))
    ]);
    if (!fix) return { status: "noFix" };
    const approximate = permission.android?.accuracy === "coarse" || permission.ios?.accuracy === "reduced";
    return { status: "found", point: { lat: fix.coords.latitude, lng: fix.coords.longitude }, approximate };
  } catch {
    return { status: "noFix" };
  } finally {
    clearTimeout(timer);
  }
}
