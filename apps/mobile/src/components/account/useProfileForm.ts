import { zodResolver } from "@hookform/resolvers/zod";
import { profileChangeSchema } from "@pickleball/shared";
import { useForm } from "react-hook-form";

import { useChangeProfileMutation } from "@/api/accountApi";
import { useMe } from "@/hooks/useMe";
import { useTask } from "@/hooks/useTask";

export function useProfileForm(onSaved?: () => void) {
  const { displayName, skill } = useMe();
  const [changeProfile] = useChangeProfileMutation();
  const { control, handleSubmit, formState, reset } = useForm({
    resolver: zodResolver(profileChangeSchema),
    values: { displayName, skill },
    resetOptions: { keepDirtyValues: true }
  });
  const save = useTask(
    handleSubmit(async (change) => {
      await changeProfile(change).unwrap();
      reset(change, { keepDirtyValues: false });
      onSaved?.();
    })
  );
  return { control, save, isChanged: formState.isDirty };
}

export type ProfileForm = ReturnType<typeof useProfileForm>;
