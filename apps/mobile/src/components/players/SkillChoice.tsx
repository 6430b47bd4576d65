import { SKILL_LEVELS } from "@pickleball/shared";

import { Segments } from "@/components/ui";

const SKILLS = [
  ...SKILL_LEVELS.map((value) => ({ value, label: value.toFixed(1) })),
  { value: null, label: "Unrated" }
];

interface Props {
  label?: string;
  value: number | null;
  onChange(skill: number | null): void;
}

export function SkillChoice(props: Props) {
  return <Segments<number | null> label="Skill" options={SKILLS} {...props} />;
}
