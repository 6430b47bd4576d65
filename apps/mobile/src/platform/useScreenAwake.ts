import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { useEffect, useId } from "react";

/** A browser may refuse the lock. The screen then sleeps as usual, and nothing else changes. */
export function useScreenAwake() {
  // Under the library's one default tag, a screen that closes would end the lock of the one that replaced it.
  const tag = useId();
  useEffect(() => {
    const held = activateKeepAwakeAsync(tag).catch(() => {});
    return () => void held.then(() => deactivateKeepAwake(tag)).catch(() => {});
  }, [tag]);
}
