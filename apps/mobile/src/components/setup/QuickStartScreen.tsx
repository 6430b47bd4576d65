import { findPlayerLimit } from "@pickleball/shared";
import { useRef, useState } from "react";

import { describeRules } from "@/components/live/wording";
import { PlayerPicker, type PlayerPickerHandle } from "@/components/players/PlayerPicker";
import { Button, ListRow, Note, RowGroup, Screen, Sheet } from "@/components/ui";
import { useSetup } from "@/hooks/setup/useSetup";

import { CourtStyleChoice } from "./CourtStyleChoice";
import { ResumedNote } from "./ResumedNote";
import { RuleFields } from "./RuleFields";
import type { SetupScreenProps } from "./SetupPage";
import { describeLimit } from "./setupWords";

export function QuickStartScreen({ copied }: SetupScreenProps) {
  const setup = useSetup("quickStart", copied);
  const { form, saving } = setup;
  const picker = useRef<PlayerPickerHandle>(null);
  const [isEditingRules, setIsEditingRules] = useState(false);
  const [triedWith, setTriedWith] = useState<unknown>();

  function start() {
    const players = picker.current?.settle();
    setTriedWith(players);
    if (players) void saving.run({ ...form, players }, true);
  }

  return (
    <Screen
      title="Quick start"
      subtitle="One court, two to four players"
      footer={
        <>
          <Note tone="danger" text={triedWith === form.players ? saving.error : null} />
          <Button kind="primary" icon="play" label="Start" busy={saving.busy} onPress={start} />
        </>
      }
    >
      <ResumedNote setup={setup} />
      <PlayerPicker
        ref={picker}
        players={form.players}
        onChange={(players) => setup.change({ players })}
        findLimit={(count) => findPlayerLimit("single_court", count)}
      />
      <CourtStyleChoice setup={setup} />
      <RowGroup>
        <ListRow
          icon="sliders"
          title={describeRules(form.settings)}
          detail={describeLimit(form.settings)}
          onPress={() => setIsEditingRules(true)}
        />
      </RowGroup>
      {isEditingRules && (
        <Sheet
          title="Rules"
          onClose={() => setIsEditingRules(false)}
          footer={<Button kind="primary" label="Done" onPress={() => setIsEditingRules(false)} />}
        >
          <RuleFields settings={form.settings} onChange={setup.configure} />
        </Sheet>
      )}
    </Screen>
  );
}
