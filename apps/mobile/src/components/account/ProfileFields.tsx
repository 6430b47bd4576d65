import { SKILL_LEVELS } from "@pickleball/shared";
import { useController, useWatch } from "react-hook-form";

import { Segments } from "@/components/ui";
import { FormField } from "@/components/ui/FormField";

import { PhotoPicker } from "./PhotoPicker";
import type { ProfileForm } from "./useProfileForm";

const SKILLS = [
  ...SKILL_LEVELS.map((value) => ({ value, label: value.toFixed(1) })),
  { value: null, label: "Not sure" }
];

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
      <Segments
        label="Skill level, for even games"
        options={SKILLS}
        value={skill.value}
        onChange={skill.onChange}
      />
    </>
  );
}
