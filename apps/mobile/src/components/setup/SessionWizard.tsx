import { findPlayerLimit, MAX_COURTS } from "@pickleball/shared";
import { useRef, useState } from "react";

import { PlayerPicker, type PlayerPickerHandle } from "@/components/players/PlayerPicker";
import { goBack, Stepper, Wizard } from "@/components/ui";
import { useSetup } from "@/hooks/setup/useSetup";

import { CourtStyleChoice } from "./CourtStyleChoice";
import { FormatStep } from "./FormatStep";
import { ReviewStep } from "./ReviewStep";
import { RuleFields } from "./RuleFields";
import { fillTeams } from "./setupForm";
import type { SetupScreenProps } from "./SetupPage";
import { TeamsStep } from "./TeamsStep";

const TITLES = {
  format: "Pick a format",
  rules: "Set the rules",
  players: "Add players",

  review: "Ready to play"
};
type Step = keyof typeof TITLES;

export function SessionWizard({ copied }: SetupScreenProps) {
  const setup = useSetup("wizard", copied);
  const { form, saving } = setup;
  const { format, courts } = form.settings;
  const [step, setStep] = useState<Step>(copied ? "review" : "format");
  const [failedWith, setFailedWith] = useState<unknown>();
  const picker = useRef<PlayerPickerHandle>(null);

  const hasTeams = format === "team_rally";
  const steps = Object.keys(TITLES) as Step[];
  const index = steps.indexOf(step);
  const findLimit = (count: number) => findPlayerLimit(format, count);

  const problems: Partial<Record<Step, string | null>> = {
    players: findLimit(form.players.length),
    review: hasTeams && form.teams.some((team) => !team.name.trim()) ? "Give each team a name" : null
  };

  const save = (start: boolean) =>
    !problems.review && saving.run(form, start).then(() => setFailedWith(form));

  function goTo(next: Step) {
    const players = step === "players" ? picker.current?.settle() : form.players;
    if (!players) return;
    if (next === "review" && hasTeams) setup.change(fillTeams({ ...form, players }));
    setStep(next);
  }

  const [previous, next] = [steps[index - 1], steps[index + 1]];
  return (
    <Wizard
      name="New session"
      title={step === "review" && hasTeams ? "Make the teams" : TITLES[step]}
      step={index + 1}
      stepCount={steps.length}
      nextLabel={next ? "Next" : "Start"}
      busy={saving.busy}
      error={step === "review" && failedWith === form ? saving.error : problems[step]}
      onBack={() => (previous ? goTo(previous) : goBack())}
      onNext={() => (next ? !problems[step] && goTo(next) : save(true))}
    >
      {step === "format" && <FormatStep setup={setup} />}
      {step === "rules" && format !== "single_court" && (
        <Stepper
          label="Courts"
          value={courts}
          min={1}
          max={hasTeams ? Math.max(2, Math.floor(form.teams.length / 2)) : MAX_COURTS}
          onChange={(courts) => setup.configure({ courts })}
        />
      )}
      {step === "rules" && <RuleFields settings={form.settings} onChange={setup.configure} />}
      {step === "players" && (
        <>
          <PlayerPicker
            ref={picker}
            players={form.players}
            onChange={(players) => setup.change({ players })}
            findLimit={findLimit}
          />
          <CourtStyleChoice setup={setup} />
        </>
      )}
      {step === "review" && hasTeams && <TeamsStep setup={setup} />}
      {step === "review" && <ReviewStep setup={setup} onSaveDraft={() => save(false)} />}
    </Wizard>
  );
}
