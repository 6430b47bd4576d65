import { useState } from "react";

import { explainFailure } from "@/api/failure";

/** Runs what a button does, and keeps whether it is under way and why it failed. */
export function useTask<Args extends unknown[]>(task: (...args: Args) => unknown) {
  const [state, setState] = useState<{ busy: boolean; error: string | null }>({ busy: false, error: null });
  async function run(...args: Args) {
    setState({ busy: true, error: null });
    try {
      await task(...args);
      setState({ busy: false, error: null });
    } catch (error) {
      setState({ busy: false, error: explainFailure(error) });
    }
  }
  return { ...state, run };
}
