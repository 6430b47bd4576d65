import { GAME_TARGETS, type GameRules } from "@pickleball/shared";

import { Note, Segments } from "@/components/ui";

const TARGETS = GAME_TARGETS.map((value) => ({ value, label: String(value) }));
const MARGINS = ([1, 2] as const).map((value) => ({ value, label: `Win by ${value}` }));
const SCORING = [
  { value: false, label: "Side-out" },
  { value: true, label: "Rally" }
];

interface Props {
  rules: GameRules;
  isTeamRally?: boolean;
  onChange(rules: Partial<GameRules>): void;
}

export function GameRuleFields({ rules, isTeamRally, onChange }: Props) {
  return (
    <>
      <Segments
        label="Games to"
        options={TARGETS}
        value={rules.target}
        onChange={(target) => onChange({ target })}
      />
      <Segments
        label="Margin"
        options={MARGINS}
        value={rules.winBy}
        onChange={(winBy) => onChange({ winBy })}
      />
      {isTeamRally ? (
        <Note text="A team rally is six games with rally scoring." />
      ) : (
        <Segments
          label="Scoring"
          options={SCORING}
          value={rules.rally}
          onChange={(rally) => onChange({ rally })}
        />
      )}
    </>
  );
}
