import { useFocusEffect } from "expo-router";
import { useCallback, useRef } from "react";

import { afterPaint } from "./afterPaint";

/** A tab stays mounted, so it must ask again for what it shows each time that it comes back to the front. */
export function useOnReturn(refetch: () => unknown) {
  const wasShown = useRef(false);
  useFocusEffect(
    useCallback(() => {
      const cancel = wasShown.current ? afterPaint(refetch) : undefined;
      wasShown.current = true;
      return cancel;
    }, [refetch])
  );
}
