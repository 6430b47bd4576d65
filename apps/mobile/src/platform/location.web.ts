import { FIX_TIMEOUT_MS, type LocationOutcome } from "./locationOutcome";

const APPROXIMATE_METRES = 1000;

/** A page can't open the browser's settings. */
export const openLocationSettings = undefined;

const readPermission = () =>
  navigator.permissions?.query({ name: "geolocation" }).then(
    ({ state }) => state,
    () => undefined
  );

export const isLocationAllowed = async () => (await readPermission()) === "granted";

export function locateDevice(precise = false): Promise<LocationOutcome> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      ({ coords }) =>
        resolve({
          status: "found",
          point: { lat: coords.latitude, lng: coords.longitude },
          approximate: coords.accuracy > APPROXIMATE_METRES
        }),
      async (error) => {
        if (error.code !== error.PERMISSION_DENIED) return resolve({ status: "noFix" });
        resolve({ status: (await readPermission()) === "prompt" ? "denied" : "blocked" });
      },
      { enableHighAccuracy: precise, timeout: FIX_TIMEOUT_MS, maximumAge: precise ? 0 : 60_000 }
    );
  });
}
