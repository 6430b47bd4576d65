import { coarsenPoint } from "@pickleball/shared";
import { createAsyncThunk, createSlice } from "@reduxjs/toolkit";

import { locateDevice } from "@/platform/location";
import type { LocationOutcome } from "@/platform/locationOutcome";

type DeviceLocation = LocationOutcome | { status: "unasked" | "locating" | "setAside" };

/** The exact position goes no further than this. */
export const findDevice = createAsyncThunk("location/find", async (): Promise<LocationOutcome> => {
  const outcome = await locateDevice();
  return outcome.status === "found" ? { ...outcome, point: coarsenPoint(outcome.point) } : outcome;
});

/** Never persisted. */
export const locationSlice = createSlice({
  name: "location",
  initialState: (): DeviceLocation => ({ status: "unasked" }),
  reducers: { setDeviceAside: (): DeviceLocation => ({ status: "setAside" }) },
  extraReducers: (builder) =>
    builder
      .addCase(findDevice.pending, (state): DeviceLocation =>
        state.status === "found" ? state : { status: "locating" }
      )
      .addCase(findDevice.fulfilled, (_state, { payload }) => payload)
      .addCase(findDevice.rejected, (): DeviceLocation => ({ status: "noFix" }))
});
