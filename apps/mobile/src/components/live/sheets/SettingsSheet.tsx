import {
  activePlayers,
  GAME_TARGETS,
  listCourtStyles,
  MAX_COURTS,
  MAX_ROUNDS,
  MAX_TIME_LIMIT_MIN,
  type SessionSettings
} from "@pickleball/shared";
import { useState } from "react";

import { Button, RowGroup, Segments, Sheet, Stepper, Toggle } from "@/components/ui";

import { useLive } from "../LiveContext";

const STYLES = {
  rotate: "Rotate",
  fixed_partners: "Keep partners",
  singles: "Singles",
  two_on_one: "Two on one"
};
const showLimit = (value: number) => (value ? String(value) : "None");

/** Only what was changed is sent, so another host's change to something else stands. */
export function SettingsSheet() {
  const { session, submit, close } = useLive();
  const [changed, setChanged] = useState<Partial<SessionSettings>>({});
  const shown = { ...session, ...changed };
  const change = (settings: Partial<SessionSettings>) => setChanged({ ...changed, ...settings });
  const isOneCourt = session.format === "single_court";
  const styles = isOneCourt ? listCourtStyles(activePlayers(session).length) : [];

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
      <RowGroup>
        {!isOneCourt && (
          <Stepper
            label="Courts"
            detail={session.status === "live" ? "From the next round" : undefined}
            min={1}
            max={MAX_COURTS}
            value={shown.courts}
            onChange={(courts) => change({ courts })}
          />
        )}
        <Stepper
          label="Round limit"
          min={0}
          max={MAX_ROUNDS}
          format={showLimit}
          value={shown.roundLimit ?? 0}
          onChange={(limit) => change({ roundLimit: limit || null })}
        />
        <Stepper
          label="Time limit"
          detail="Minutes in all"
          min={0}
          max={MAX_TIME_LIMIT_MIN}
          step={15}
          format={showLimit}
          value={shown.timeLimitMin ?? 0}
          onChange={(limit) => change({ timeLimitMin: limit || null })}
        />
        <Toggle
          label="Auto-advance"
          detail="Draw the next round after the last final"
          value={shown.autoAdvance}
          onChange={(autoAdvance) => change({ autoAdvance })}
        />
      </RowGroup>
      <Segments
        label="Games to"
        options={GAME_TARGETS.map((value) => ({ value, label: String(value) }))}
        value={shown.target}
        onChange={(target) => change({ target })}
      />
      <Segments
        label="Win by"
        options={([1, 2] as const).map((value) => ({ value, label: String(value) }))}
        value={shown.winBy}
        onChange={(winBy) => change({ winBy })}
      />
      {styles.length > 1 && (
        <Segments
          label="From the next round"
          options={styles.map((value) => ({ value, label: STYLES[value] }))}
          value={styles.includes(shown.courtStyle) ? shown.courtStyle : "rotate"}
          onChange={(courtStyle) => change({ courtStyle })}
        />
      )}
    </Sheet>
  );
}
