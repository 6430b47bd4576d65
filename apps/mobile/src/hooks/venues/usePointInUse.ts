import { toNearParam, type GeoPoint } from "@pickleball/shared";
import { useEffect, useMemo } from "react";
import { AppState } from "react-native";

import { isLocationAllowed } from "@/platform/location";
import type { AppDispatch, RootState } from "@/store/createStore";
import { useAppDispatch, useAppSelector } from "@/store/hooks";
import { findDevice } from "@/store/locationSlice";

let isChecking = false;

/** Takes a fix if permission is already held. Every screen that is open asks, and one fix serves them all. */
async function followDevice(dispatch: AppDispatch, getState: () => RootState) {
  if (isChecking) return;
  isChecking = true;
  const allowed = await isLocationAllowed().catch(() => false);
  if (allowed && !["locating", "setAside"].includes(getState().location.status)) void dispatch(findDevice());
  isChecking = false;
}

/** The device's position, else the home point, else none. It never raises a permission prompt. */
export function usePointInUse() {
  const dispatch = useAppDispatch();
  const device = useAppSelector((state) => state.location);
  const { homeLat, homeLng } = useAppSelector((state) => state.account.profile) ?? {};

  useEffect(() => {
    if (device.status === "unasked") void dispatch(followDevice);
    // The player may come back from Settings, or from another town.
    const watch = AppState.addEventListener(
      "change",
      (state) => state === "active" && dispatch(followDevice)
    );
    return () => watch.remove();
  }, [device.status, dispatch]);

  return useMemo(() => {
    const home: GeoPoint | undefined =
      homeLat != null && homeLng != null ? { lat: homeLat, lng: homeLng } : undefined;
    const point = device.status === "found" ? device.point : home;
    return { device, home, point, near: point && toNearParam(point) };
  }, [device, homeLat, homeLng]);
}
