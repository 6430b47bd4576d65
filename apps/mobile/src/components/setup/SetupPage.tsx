import { useLocalSearchParams } from "expo-router";
import type { ComponentType } from "react";

import { SessionGate } from "./SessionGate";
import { copyForm, type SetupForm } from "./setupForm";

export interface SetupScreenProps {
  /** An earlier session's people and settings, to play again. */
  copied?: SetupForm;
}

export function SetupPage({ screen: SetupScreen }: { screen: ComponentType<SetupScreenProps> }) {
  const { from } = useLocalSearchParams<{ from?: string }>();
  if (!from) return <SetupScreen />;
  return (
    <SessionGate sessionId={from} title="Play again">
      {(session) => <SetupScreen copied={copyForm(session)} />}
    </SessionGate>
  );
}
