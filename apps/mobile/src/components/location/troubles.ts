import { Platform } from "react-native";

import type { LocationTrouble } from "@/platform/locationOutcome";

export const LOCATION_TROUBLES: Record<LocationTrouble, string> = {
  denied: "You didn't allow location.",
  blocked:
    Platform.OS === "web"
      ? "Location is blocked for this site in your browser's settings."
      : "Location is turned off for this app in Settings.",
  servicesOff: "Location services are off on this phone.",
  noFix: "We couldn't find your position in time."
};
