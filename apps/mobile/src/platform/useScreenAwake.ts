import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect } from "react";

/** A browser may refuse the lock. The screen then sleeps as usual, and nothing else changes. */
export function useScreenAwake() {
  useEffect(() => {
    const held = activateKeepAwakeAsync().catch(() => {});
    return () => void held.then(() => deactivateKeepAwake()).catch(() => {});
  }, []);
}
