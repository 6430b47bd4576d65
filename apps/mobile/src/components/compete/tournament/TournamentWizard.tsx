import { newTournamentSchema } from "@pickleball/shared";
import { router } from "expo-router";
import { useState } from "react";

import { usePublishTournamentMutation } from "@/api/competeApi";
import { Button, goBack, Note, Wizard } from "@/components/ui";
import { useTask } from "@/hooks/useTask";

import { KindStep, PreviewStep, TimesStep } from "./steps";
import { TeamsStep } from "./TeamsStep";
import { useTournamentDraft, type TournamentDraft } from "./useTournamentDraft";

const { shape } = newTournamentSchema;

function findTeamsFault({ teams, isTeamRally }: TournamentDraft) {
  if (isTeamRally && teams.length !== 4)
    return `A team rally needs exactly 4 teams, and this has ${teams.length}`;
  return shape.teams.safeParse(teams).error?.issues[0]?.message;
}

const STEPS = [
  {
    title: "What kind of tournament?",
    Body: KindStep,
    findFault: ({ name }: TournamentDraft) => shape.name.safeParse(name).error?.issues[0]?.message
  },
  { title: "Which teams?", Body: TeamsStep, findFault: findTeamsFault },
  {
    title: "Courts and times",
    Body: TimesStep,
    findFault: ({ startsAt }: TournamentDraft) =>
      shape.startsAt.safeParse(startsAt).success ? undefined : "Choose a date and a time"
  },
  { title: "Check the schedule", Body: PreviewStep, findFault: () => undefined }
] as const;

export function TournamentWizard() {
  const { draft, isSaved, change, forget } = useTournamentDraft();
  const [isResumed, setResumed] = useState(isSaved);
  const [index, setIndex] = useState(0);
  const [hasTried, setTried] = useState(false);
  const [publishTournament] = usePublishTournamentMutation();
  const publish = useTask(async () => {
    const { id } = await publishTournament({ ...draft, rally: draft.rally || draft.isTeamRally }).unwrap();
    router.replace(`/tournament/${id}`);
    forget();
  });
  const { title, Body, findFault } = STEPS[index] ?? STEPS[0];
  const isLast = index === STEPS.length - 1;

  function moveTo(next: number) {
    setTried(false);
    setIndex(next);
  }
  function startOver() {
    forget();
    setResumed(false);
  }
  function goOn() {
    if (findFault(draft)) return setTried(true);
    return isLast ? publish.run() : moveTo(index + 1);
  }

  return (
    <Wizard
      name="New tournament"
      title={title}
      step={index + 1}
      stepCount={STEPS.length}
      nextLabel={isLast ? "Publish" : "Next"}
      busy={publish.busy}
      error={isLast ? publish.error : hasTried ? findFault(draft) : null}
      onBack={() => (index === 0 ? goBack() : moveTo(index - 1))}
      onNext={goOn}
    >
      {isResumed && index === 0 && (
        <Note
          text={`This draft has ${draft.teams.length === 1 ? "1 team" : `${draft.teams.length} teams`}.`}
          action={<Button kind="quiet" label="Start over" onPress={startOver} />}
        />
      )}
      <Body draft={draft} change={change} />
    </Wizard>
  );
}
