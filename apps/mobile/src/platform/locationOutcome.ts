import type { GeoPoint } from "@pickleball/shared";

/** "blocked" is a refusal that only the phone's or the browser's settings can undo. */
export type LocationTrouble = "denied" | "blocked" | "servicesOff" | "noFix";

export type LocationOutcome =
  { status: "found"; point: GeoPoint; approximate: boolean } | { status: LocationTrouble };

export const FIX_TIMEOUT_MS = 12_000;
