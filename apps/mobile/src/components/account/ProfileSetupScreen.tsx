import { zodResolver } from "@hookform/resolvers/zod";
import { profileChangeSchema } from "@pickleball/shared";
import { useForm } from "react-hook-form";

import { useChangeProfileMutation } from "@/api/accountApi";
import { Button, Note, Screen } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";
import { useTask } from "@/hooks/useTask";

export function ProfileSetupScreen() {
  const [changeProfile] = useChangeProfileMutation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileChangeSchema),
    defaultValues: { displayName: "" }
  });
  const save = useTask(handleSubmit((change) => changeProfile(change).unwrap()));
  return (
    <Screen
      place="root"
      title="Set up your profile"
      footer={<Button kind="primary" label="Continue" busy={save.busy} onPress={() => save.run()} />}
    >
      <FormField control={control} name="displayName" label="Your name" autoComplete="name" />
      <Note tone="danger" text={save.error} />
    </Screen>
  );
}
