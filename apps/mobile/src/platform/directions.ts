import type { GeoPoint } from "@pickleball/shared";
import { Linking, Platform } from "react-native";

/** Hands only the destination to the phone's own maps app, which works out the route itself. */
export function openDirections({ lat, lng }: GeoPoint): Promise<unknown> {
  const to = `${lat},${lng}`;
  return Linking.openURL(
    Platform.select({
      ios: `https://maps.apple.com/?daddr=${to}`,
      android: `geo:${to}?q=${to}`,
      default: `https://www.google.com/maps/dir/?api=1&destination=${to}`
    })
  );
}
