import type { Profile } from "@pickleball/shared";
import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

export interface AccountState {
  /** False until the phone's storage has been read. */
  restored: boolean;
  token: string | null;
  profile: Profile | null;
  /** Small values that the phone keeps for this person, by name. */
  remembered: Record<string, unknown>;
}

const nobody: AccountState = { restored: true, token: null, profile: null, remembered: {} };

export const accountSlice = createSlice({
  name: "account",
  initialState: { ...nobody, restored: false },
  reducers: {
    accountOpened: (
      _,
      { payload }: PayloadAction<{ token: string; profile: Profile; remembered: Record<string, unknown> }>
    ) => ({ ...payload, restored: true }),
    /** Nobody is signed in any more. Every other slice starts afresh. */
    accountClosed: () => nobody,
    /** Like closing, but what the phone stores for the person stays for their next sign-in. */
    tokenRefused: () => nobody,
    profileChanged(state, { payload }: PayloadAction<Profile>) {
      if (state.profile?.id === payload.id) state.profile = payload;
    },
    valueRemembered(state, { payload }: PayloadAction<{ name: string; value: unknown }>) {
      if (payload.value === undefined) delete state.remembered[payload.name];
      else state.remembered[payload.name] = payload.value;
    }
  }
});

export const { accountOpened, accountClosed, tokenRefused, profileChanged, valueRemembered } =
  accountSlice.actions;
