import { createAction, type UnknownAction } from "@reduxjs/toolkit";

import { EMPTY_SYNC, type SyncState } from "./syncState";

export const syncChanged = createAction<SyncState>("sync/changed");

// A plain reducer: the engine already shares what didn't change, and drafts of a long session are slow.
export const syncReducer = (state = EMPTY_SYNC, action: UnknownAction) =>
  syncChanged.match(action) ? action.payload : state;

export interface SyncRoot {
  sync: SyncState;
}

export interface SyncStore {
  getState(): SyncRoot;
  dispatch(action: UnknownAction): unknown;
}

/** Entries that the server doesn't have: those still waiting, and those it refused. */
export const selectUnsyncedCount = ({ sync }: SyncRoot) => sync.outbox.length + sync.refused.length;
