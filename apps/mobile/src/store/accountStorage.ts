import type { Profile } from "@pickleball/shared";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { isAnyOf } from "@reduxjs/toolkit";

import { accountApi } from "@/api/accountApi";
import { callServer } from "@/api/callServer";
import { personStorage } from "@/platform/personStorage";
import { SERVER_URL } from "@/platform/serverUrl";
import { tokenVault } from "@/platform/tokenVault";

import { accountClosed, accountOpened, profileChanged, tokenRefused, valueRemembered } from "./account";
import type { AppDispatch, StartListening } from "./createStore";

const PROFILE_KEY = "profile";
const REMEMBERED = "remembered:";

const saveProfile = (profile: Profile) => AsyncStorage.setItem(PROFILE_KEY, JSON.stringify(profile));

async function openAccount(dispatch: AppDispatch, token: string, profile: Profile) {
  dispatch(
    accountOpened({ token, profile, remembered: await personStorage(profile.id).readAll(REMEMBERED) })
  );
}

/** Opens on the cached profile, without waiting for a signal. */
export const restoreAccount = () => async (dispatch: AppDispatch) => {
  // A keychain that can't be read, as after a restore to another phone, holds no token.
  const [token, profile] = await Promise.all([
    tokenVault.read().catch(() => null),
    AsyncStorage.getItem(PROFILE_KEY)
  ]);
  if (token && profile) await openAccount(dispatch, token, JSON.parse(profile));
  else dispatch(accountClosed());
};

/** The last step of every way to sign in. */
export const signInWith = (token: string) => async (dispatch: AppDispatch) => {
  const { data: profile, error } = await callServer<Profile>(SERVER_URL, token, { path: "/me" });
  if (error) throw error;
  await saveProfile(profile);
  await tokenVault.write(token);
  await openAccount(dispatch, token, profile);
};

export function keepAccountStored(listen: StartListening) {
  const { myProfile, changeProfile } = accountApi.endpoints;
  const isProfileAnswer = isAnyOf(myProfile.matchFulfilled, changeProfile.matchFulfilled);
  listen({
    predicate: isProfileAnswer,
    effect: (action, { dispatch }) => void dispatch(profileChanged(action.payload))
  });
  listen({
    actionCreator: profileChanged,
    async effect(_action, { getState }) {
      const { profile } = getState().account;
      if (profile) await saveProfile(profile);
    }
  });
  listen({
    actionCreator: valueRemembered,
    async effect({ payload: { name, value } }, { getState }) {
      const { profile } = getState().account;
      if (!profile) return;
      const storage = personStorage(profile.id);
      await (value === undefined
        ? storage.remove(REMEMBERED + name)
        : storage.write(REMEMBERED + name, value));
    }
  });
  listen({
    matcher: isAnyOf(accountClosed, tokenRefused),
    effect: async () => void (await Promise.all([tokenVault.clear(), AsyncStorage.removeItem(PROFILE_KEY)]))
  });
}
