import { activePlayers, MAX_COURTS, type SessionSettings } from "@pickleball/shared";
import { useState } from "react";

import { CourtStyleSegments } from "@/components/setup/CourtStyleChoice";
import { RuleFields } from "@/components/setup/RuleFields";
import { Button, Sheet, Stepper, Text, Unsaved } from "@/components/ui";

import { useLive } from "../LiveContext";

/** Only what was changed is sent, so another host's change to something else stands. */
export function SettingsSheet() {
  const { session, submit, close } = useLive();
  const [changed, setChanged] = useState<Partial<SessionSettings>>({});
  const shown = { ...session, ...changed };
  const change = (settings: Partial<SessionSettings>) => setChanged({ ...changed, ...settings });

  return (
    <Sheet
      title="Courts and settings"
      onClose={close}
      footer={
        <Button
          kind="primary"
          label="Save"
          onPress={() => submit({ type: "configure", settings: changed })}
        />
      }
    >
      {session.status === "live" && (
        <Text tone="muted">Scoring changes apply to this round too. Courts change from the next.</Text>
      )}
      {session.status === "finished" && (
        <Text tone="muted">Raise or remove the limit under Length to play on.</Text>
      )}
      {session.format === "single_court" ? (
        <CourtStyleSegments
          count={activePlayers(session).length}
          style={shown.courtStyle}
          onChange={(courtStyle) => change({ courtStyle })}
        />
      ) : (
        <Stepper
          label="Courts"
          min={1}
          max={MAX_COURTS}
          value={shown.courts}
          onChange={(courts) => change({ courts })}
        />
      )}
      <RuleFields settings={shown} onChange={change} />
      <Unsaved
        when={Object.entries(changed).some(
          ([name, value]) => session[name as keyof SessionSettings] !== value
        )}
      />
    </Sheet>
  );
}
