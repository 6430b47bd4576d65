import { Button, Note, Screen, Text } from "@/components/ui";
import { useAppDispatch } from "@/store/hooks";
import { signOut } from "@/store/leaveAccount";

import { ProfileFields } from "./ProfileFields";
import { useProfileForm } from "./useProfileForm";

export function ProfileSetupScreen() {
  const dispatch = useAppDispatch();
  const form = useProfileForm();
  return (
    <Screen
      place="root"
      title="Set up your profile"
      footer={
        <>
          <Note tone="danger" text={form.save.error} />
          <Button kind="primary" label="Continue" busy={form.save.busy} onPress={() => form.save.run()} />
        </>
      }
    >
      <Text tone="muted">This is what other players see. Only a name is needed.</Text>
      <ProfileFields form={form} />
      <Button kind="quiet" label="Use another address" onPress={() => dispatch(signOut(false))} />
    </Screen>
  );
}
