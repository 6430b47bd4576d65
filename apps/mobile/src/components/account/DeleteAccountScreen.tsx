import { useState } from "react";

import { Button, Empty, Screen, Text } from "@/components/ui";
import { useAppSelector } from "@/store/hooks";

import { DeletionForm } from "./DeletionForm";
import { DeletionTerms } from "./DeletionTerms";
import { returnHome } from "./returnHome";
import { SignInScreen } from "./SignInScreen";

/** A public page, so that someone who no longer has the app can read the terms, sign in and leave. */
export function DeleteAccountScreen() {
  const profile = useAppSelector((state) => state.account.profile);
  const [step, setStep] = useState<"terms" | "signIn" | "deleted">("terms");

  if (step === "deleted")
    return (
      <Screen
        place="root"
        title="Account deleted"
        footer={<Button kind="primary" label="Done" onPress={returnHome} />}
      >
        <Empty
          icon="check-circle"
          title="Thanks for playing"
          hint="You can sign up again with the same address, as a new person."
        />
      </Screen>
    );
  if (profile) return <DeletionForm name={profile.displayName} onDeleted={() => setStep("deleted")} />;
  if (step === "signIn") return <SignInScreen />;
  return (
    <Screen
      title="Delete your account"
      footer={<Button kind="primary" label="Sign in to continue" onPress={() => setStep("signIn")} />}
    >
      <Text tone="muted">
        Sign in to show that the Pickleball Organizer account is yours. Nothing is deleted until you confirm.
      </Text>
      <DeletionTerms />
    </Screen>
  );
}
