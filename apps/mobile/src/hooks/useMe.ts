import type { Profile } from "@pickleball/shared";
import { createContext, use } from "react";

export const MeContext = createContext<Profile | null>(null);

/** The signed-in person, on any screen behind Sign-in. */
export function useMe(): Profile {
  const me = use(MeContext);
  if (!me) throw new Error("useMe is for screens behind Sign-in");
  return me;
}
