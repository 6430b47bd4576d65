import type { ReactNode } from "react";

import { useMyProfileQuery } from "@/api/accountApi";
import { ProfileSetupScreen } from "@/components/account/ProfileSetupScreen";
import { SignInScreen } from "@/components/account/SignInScreen";
import { MeContext } from "@/hooks/useMe";
import { useAppSelector } from "@/store/hooks";
import { SyncProvider } from "@/sync/SyncProvider";

/** Stands in for its page until someone is signed in, so a link that was opened still leads where it should. */
export function SignedIn({ children }: { children: ReactNode }) {
  const profile = useAppSelector((state) => state.account.profile);
  useMyProfileQuery(undefined, { skip: !profile });
  if (!profile) return <SignInScreen />;
  return (
    <MeContext value={profile}>
      <SyncProvider profileId={profile.id}>
        {profile.displayName ? children : <ProfileSetupScreen />}
      </SyncProvider>
    </MeContext>
  );
}
