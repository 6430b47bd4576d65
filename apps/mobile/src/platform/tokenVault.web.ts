import AsyncStorage from "@react-native-async-storage/async-storage";

const KEY = "token";

// Tabs share one account, so signing in or out in one does the same in the others.
addEventListener("storage", ({ key }) => key === KEY && location.reload());

/** A browser has no keychain. */
export const tokenVault = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token: string) => AsyncStorage.setItem(KEY, token),
  clear: () => AsyncStorage.removeItem(KEY)
};
