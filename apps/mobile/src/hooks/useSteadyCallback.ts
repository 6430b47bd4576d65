import { useCallback, useLayoutEffect, useRef } from "react";

/** One function for the component's whole life, which calls the latest `handler`. It is for a memoised child. */
export function useSteadyCallback<Args extends unknown[]>(handler: (...args: Args) => void) {
  const latest = useRef(handler);
  useLayoutEffect(() => void (latest.current = handler));
  return useCallback((...args: Args) => latest.current(...args), []);
}
