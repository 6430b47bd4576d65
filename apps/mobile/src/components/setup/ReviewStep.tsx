import { estimateSession, formatLabel } from "@pickleball/shared";

import { countOf, describeRules } from "@/components/live/wording";
import { Button, Field, ListRow, Note, RowGroup } from "@/components/ui";
import type { Setup } from "@/hooks/setup/useSetup";

import { describeGamesEach, describeLimit, describeMinutes } from "./setupWords";

export function ReviewStep({
  setup: { form, configure, saving },
  onSaveDraft
}: {
  setup: Setup;
  onSaveDraft(): void;
}) {
  const { settings, players, teams } = form;
  const estimate = estimateSession(settings, players.length, teams.length || undefined);
  const { minutes, minutesPerRound, courtsInUse, sittingEachRound, gamesEach, equalGamesRounds } = estimate;
  const isUneven = gamesEach ? gamesEach.fewest < gamesEach.most : sittingEachRound > 0;
  const courts = countOf(settings.courts, "court");
  const crowd = [
    courtsInUse < settings.courts ? `Enough for ${courtsInUse} of ${courts}` : `On ${courts}`,
    courtsInUse > 0 && sittingEachRound > 0 && `${sittingEachRound} sitting out each round`
  ];
  return (
    <>
      <Field
        label="Theme (optional)"
        placeholder="Glow night"
        hint="It heads the live screen and the score sheet."
        maxLength={60}
        value={settings.theme ?? ""}
        onChangeText={(theme) => configure({ theme })}
      />
      <RowGroup>
        <ListRow icon="sliders" title={formatLabel(settings.format)} detail={describeRules(settings)} />
        <ListRow
          icon="users"
          title={countOf(players.length, "player")}
          detail={crowd.filter(Boolean).join(", ")}
        />
        <ListRow
          icon="clock"
          title={minutes ? `About ${describeMinutes(minutes)}` : `About ${minutesPerRound} min a round`}
          detail={[describeLimit(settings), describeGamesEach(estimate)].filter(Boolean).join(", ")}
        />
      </RowGroup>
      {isUneven && equalGamesRounds !== null && (
        <Note
          text={`Everyone plays equally often in ${countOf(equalGamesRounds, "round")}, about ${describeMinutes(equalGamesRounds * minutesPerRound)}.`}
          action={
            <Button
              kind="quiet"
              label={`Play ${equalGamesRounds}`}
              onPress={() => configure({ roundLimit: equalGamesRounds, timeLimitMin: null })}
            />
          }
        />
      )}
      <Button icon="save" label="Save as draft" disabled={saving.busy} onPress={onSaveDraft} />
    </>
  );
}
