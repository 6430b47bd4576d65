import * as SecureStore from "expo-secure-store";

const KEY = "token";

export const tokenVault = {
  read: () => SecureStore.getItemAsync(KEY),
  // Readable while the phone is locked, so that a sync under way can finish; never copied to another phone.
  write: (token: string) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY
    }),
  clear: () => SecureStore.deleteItemAsync(KEY)
};
