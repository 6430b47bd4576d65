import AsyncStorage from "@react-native-async-storage/async-storage";

import type { SyncStorage } from "@/sync/savedSync";

export const syncStorage: SyncStorage = {
  ...AsyncStorage,
  watch(key, listener) {
    const watching = new AbortController();
    addEventListener("storage", (event) => event.key === key && listener(), { signal: watching.signal });
    return () => watching.abort();
  }
};
