import { ACCOUNT_DELETED, type AccountStanding } from "@pickleball/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { isAnyOf } from "@reduxjs/toolkit";

import { callAsViewer } from "@/api/api";
import { callServer } from "@/api/callServer";
import { setCrashReportUser } from "@/platform/crashReports";
import { personStorage } from "@/platform/personStorage";
import { discardSavedJson } from "@/platform/saveJson";
import { SERVER_URL } from "@/platform/serverUrl";
import { eraseSync } from "@/sync/savedSync";
import { forgetSyncData } from "@/sync/SyncProvider";

import { accountClosed, accountOpened, tokenRefused } from "./account";
import { socketHeard } from "./connection";
import type { AppDispatch, RootState, StartListening } from "./createStore";

async function wipePhone(dispatch: AppDispatch, profileId: string | undefined) {
  dispatch(accountClosed());
  if (!profileId) return;
  await Promise.all([forgetSyncData(profileId), personStorage(profileId).wipe()]);
  discardSavedJson();
}

/** Each key that holds something for a person has their id as its first. */
const OWNER_OF_KEY = /:([0-9a-f-]{36}):/;

/**
 * A refused token leaves the person's queue and cache for their next sign-in. They go once the server says that
 * the account is gone: no answer is no reason to lose a score.
 */
async function wipeDeletedAccounts(getState: () => RootState) {
  const ownerIds = new Set(
    (await AsyncStorage.getAllKeys()).flatMap((key) => OWNER_OF_KEY.exec(key)?.[1] ?? [])
  );
  for (const id of ownerIds) {
    if (id === getState().account.profile?.id) continue;
    const { data } = await callServer<AccountStanding>(SERVER_URL, null, { path: `/auth/accounts/${id}` });
    if (data?.exists !== false) continue;
    // The open outbox is someone else's if they have signed in since.
    await (getState().account.profile ? eraseSync(AsyncStorage, id) : forgetSyncData(id));
    await personStorage(id).wipe();
    discardSavedJson();
  }
}

export const signOut = (everywhere: boolean) => async (dispatch: AppDispatch, getState: () => RootState) => {
  const profileId = getState().account.profile?.id;
  const { error } = await callAsViewer(
    { dispatch, getState },
    { method: "POST", path: "/auth/sign-out", body: { everywhere } }
  );
  // With no signal this phone can still forget its token, but the others can't be told.
  if (error && everywhere) throw error;
  await wipePhone(dispatch, profileId);
};

export const deleteMyAccount =
  (successors: Record<string, string>) => async (dispatch: AppDispatch, getState: () => RootState) => {
    const profileId = getState().account.profile?.id;
    const { error } = await callAsViewer(
      { dispatch, getState },
      { method: "DELETE", path: "/me", body: { successors } }
    );
    if (error) throw error;
    await wipePhone(dispatch, profileId);
  };

/** Wipes the phone when the account is deleted from another, and keeps crash reports on whoever is signed in. */
export function followAccount(listen: StartListening) {
  listen({
    predicate: (action) => socketHeard.match(action) && action.payload.type === ACCOUNT_DELETED,
    effect: (_action, { dispatch, getState }) => wipePhone(dispatch, getState().account.profile?.id)
  });
  listen({
    predicate: (action, now, before) =>
      isAnyOf(tokenRefused, accountOpened)(action) ||
      now.account.restored !== before.account.restored ||
      (now.connection.online && !before.connection.online),
    effect: (_action, { getState }) => wipeDeletedAccounts(getState)
  });
  listen({
    predicate: (_action, now, before) => now.account.profile?.id !== before.account.profile?.id,
    effect: (_action, { getState }) => setCrashReportUser(getState().account.profile?.id ?? null)
  });
}
