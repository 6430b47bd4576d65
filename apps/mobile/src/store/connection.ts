import type { SocketMessage } from "@pickleball/shared";
import { createAction, createSlice, type PayloadAction } from "@reduxjs/toolkit";

export const connectionSlice = createSlice({
  name: "connection",
  initialState: { online: true },
  reducers: {
    reachabilityChanged(state, { payload }: PayloadAction<boolean>) {
      state.online = payload;
    }
  }
});

export const { reachabilityChanged } = connectionSlice.actions;

/** Every message from the server, `ready` and `pong` with the server's time included. */
export const socketHeard = createAction<SocketMessage>("connection/socketHeard");
