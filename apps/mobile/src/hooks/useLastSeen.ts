import { useEffect } from "react";

import { useRemembered } from "./useRemembered";

/** What the server last answered, kept on the phone for when there is no signal. */
export function useLastSeen<Data>(name: string, data: Data | undefined) {
  const [kept, keep] = useRemembered<Data>(name);
  useEffect(() => {
    if (data) keep(data);
  }, [data, keep]);
  return data ?? kept;
}
