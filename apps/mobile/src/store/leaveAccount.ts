import { ACCOUNT_DELETED } from "@pickleball/shared";

import { callAsViewer } from "@/api/api";
import { setCrashReportUser } from "@/platform/crashReports";
import { personStorage } from "@/platform/personStorage";
import { discardSavedJson } from "@/platform/saveJson";
import { forgetSyncData } from "@/sync/SyncProvider";

import { accountClosed } from "./account";
import { socketHeard } from "./connection";
import type { AppDispatch, RootState, StartListening } from "./createStore";

async function wipePhone(dispatch: AppDispatch, profileId: string | undefined) {
  dispatch(accountClosed());
  if (!profileId) return;
  await Promise.all([forgetSyncData(profileId), personStorage(profileId).wipe()]);
  discardSavedJson();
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
    predicate: (_action, now, before) => now.account.profile?.id !== before.account.profile?.id,
    effect: (_action, { getState }) => setCrashReportUser(getState().account.profile?.id ?? null)
  });
}
