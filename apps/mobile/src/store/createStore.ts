import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  isAnyOf,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction
} from "@reduxjs/toolkit";

import { api } from "@/api/api";
import { keepSocketOpen } from "@/realtime/keepSocketOpen";
import { syncReducer } from "@/sync/syncSlice";

import { accountClosed, accountSlice, tokenRefused } from "./account";
import { keepAccountStored } from "./accountStorage";
import { connectionSlice } from "./connection";
import { followAccount } from "./leaveAccount";
import { locationSlice } from "./locationSlice";

const slices = combineSlices(accountSlice, connectionSlice, locationSlice, api, { sync: syncReducer });

export type RootState = ReturnType<typeof slices>;
export type AppDispatch = ThunkDispatch<RootState, undefined, UnknownAction>;
export type StartListening = TypedStartListening<RootState, AppDispatch>;

const isSignOut = isAnyOf(accountClosed, tokenRefused);

// One person's data must never show to the next.
const reducer = (state: RootState | undefined, action: UnknownAction) =>
  slices(state && isSignOut(action) ? { connection: state.connection } : state, action);

export function createStore() {
  const listeners = createListenerMiddleware<RootState, AppDispatch>();
  for (const keep of [keepAccountStored, keepSocketOpen, followAccount]) keep(listeners.startListening);
  return configureStore({
    reducer,
    middleware: (defaults) =>
      defaults({ immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware)
  });
}
