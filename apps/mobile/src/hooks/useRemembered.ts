import { useCallback } from "react";

import { valueRemembered } from "@/store/account";
import { useAppDispatch, useAppSelector } from "@/store/hooks";

/** A small value that outlives a restart, for this person on this phone. Setting undefined forgets it. */
export function useRemembered<Value>(name: string) {
  const dispatch = useAppDispatch();
  const value = useAppSelector((state) => state.account.remembered[name]) as Value | undefined;
  const remember = useCallback(
    (value: Value | undefined) => void dispatch(valueRemembered({ name, value })),
    [dispatch, name]
  );
  return [value, remember] as const;
}
