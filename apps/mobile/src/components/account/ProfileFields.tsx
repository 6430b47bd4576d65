import { useController, useWatch } from "react-hook-form";

import { SkillChoice } from "@/components/players/SkillChoice";
import { FormField } from "@/components/ui/FormField";

import { PhotoPicker } from "./PhotoPicker";
import type { ProfileForm } from "./useProfileForm";

export function ProfileFields({ form: { control } }: { form: ProfileForm }) {
  const { field: skill } = useController({ control, name: "skill" });
  return (
    <>
      <PhotoPicker typedName={useWatch({ control, name: "displayName" }) ?? ""} />
      <FormField
        control={control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <SkillChoice
        label="Skill level, for even games"
        value={skill.value ?? null}
        onChange={skill.onChange}
      />
    </>
  );
}
