import { MAX_ROUNDS, MAX_TIME_LIMIT_MIN, type SessionSettings } from "@pickleball/shared";

import { Column, Segments, Stepper, Toggle } from "@/components/ui";

import { GameRuleFields } from "./GameRuleFields";
import { describeMinutes } from "./setupWords";

const LIMITS = {
  "No limit": { roundLimit: null, timeLimitMin: null },
  Rounds: { roundLimit: 6, timeLimitMin: null },
  Time: { roundLimit: null, timeLimitMin: 90 }
};
type LimitName = keyof typeof LIMITS;
const LIMIT_OPTIONS = (Object.keys(LIMITS) as LimitName[]).map((value) => ({ value, label: value }));

interface Props {
  settings: SessionSettings;
  onChange(settings: Partial<SessionSettings>): void;
}

function LimitFields({ settings: { roundLimit, timeLimitMin }, onChange }: Props) {
  const limit = roundLimit ? "Rounds" : timeLimitMin ? "Time" : "No limit";
  return (
    <>
      <Segments<LimitName>
        label="Length"
        options={LIMIT_OPTIONS}
        value={limit}
        onChange={(name) => name !== limit && onChange(LIMITS[name])}
      />
      {roundLimit !== null && (
        <Stepper
          label="Rounds"
          value={roundLimit}
          min={1}
          max={MAX_ROUNDS}
          onChange={(roundLimit) => onChange({ roundLimit })}
        />
      )}
      {timeLimitMin !== null && (
        <Stepper
          label="Time limit"
          value={timeLimitMin}
          min={15}
          step={15}
          max={MAX_TIME_LIMIT_MIN}
          format={describeMinutes}
          onChange={(timeLimitMin) => onChange({ timeLimitMin })}
        />
      )}
    </>
  );
}

export function RuleFields({ settings, onChange }: Props) {
  const isTeamRally = settings.format === "team_rally" && settings.teamSchedule === "four_teams";
  return (
    <Column>
      <GameRuleFields rules={settings} isTeamRally={isTeamRally} onChange={onChange} />
      {!isTeamRally && <LimitFields settings={settings} onChange={onChange} />}
      <Toggle
        label="Auto-advance"
        detail="The last score draws the next round"
        value={settings.autoAdvance}
        onChange={(autoAdvance) => onChange({ autoAdvance })}
      />
    </Column>
  );
}
