import { MAX_COURTS, scheduleTournament, SLOT_MINUTES, TOURNAMENT_KINDS } from "@pickleball/shared";

import { GameRuleFields } from "@/components/setup/GameRuleFields";
import { ChoiceCards, Field, Stepper } from "@/components/ui";
import { DateTimeField } from "@/components/ui/DateTimeField";

import { ScheduleList } from "./ScheduleList";
import type { DraftProps } from "./useTournamentDraft";

const KINDS = [
  {
    value: "round_robin",
    label: TOURNAMENT_KINDS.round_robin,
    detail: "4 to 32 teams. Everyone plays everyone."
  },
  { value: "single_elim", label: TOURNAMENT_KINDS.single_elim, detail: "4 to 32 teams. Winners move on." },
  { value: "team_rally", label: "Team rally", detail: "Exactly 4 teams, six games, rally scoring." }
] as const;

export function KindStep({ draft, change }: DraftProps) {
  return (
    <>
      <Field label="Tournament name" value={draft.name} onChangeText={(name) => change({ name })} />
      <ChoiceCards<(typeof KINDS)[number]["value"]>
        label="Kind"
        options={KINDS}
        value={draft.isTeamRally ? "team_rally" : draft.kind}
        onChange={(kind) =>
          change(
            kind === "team_rally" ? { kind: "round_robin", isTeamRally: true } : { kind, isTeamRally: false }
          )
        }
      />
    </>
  );
}

export function TimesStep({ draft, change }: DraftProps) {
  return (
    <>
      <DateTimeField label="Starts" value={draft.startsAt} onChange={(startsAt) => change({ startsAt })} />
      <Stepper
        label="Courts"
        min={1}
        max={MAX_COURTS}
        value={draft.courts}
        onChange={(courts) => change({ courts })}
      />
      <Stepper
        label="Minutes a slot"
        {...SLOT_MINUTES}
        step={5}
        value={draft.slotMin}
        onChange={(slotMin) => change({ slotMin })}
      />
      <GameRuleFields rules={draft} isTeamRally={draft.isTeamRally} onChange={change} />
    </>
  );
}

export const PreviewStep = ({ draft }: DraftProps) => (
  <ScheduleList schedule={scheduleTournament(draft)} teams={draft.teams} />
);
