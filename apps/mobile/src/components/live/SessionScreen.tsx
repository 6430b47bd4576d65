import { indexSessionNames } from "@pickleball/shared";
import { useLocalSearchParams } from "expo-router";
import { useState, type ReactNode } from "react";

import { Button, Empty, Loading, Screen } from "@/components/ui";
import { useSession } from "@/hooks/session/useSession";
import { useSessionCommands } from "@/hooks/session/useSessionCommands";

import { LiveContext, type Live } from "./LiveContext";
import { SessionTabs } from "./SessionTabs";

const ABSENCES = {
  missing: { icon: "search", title: "No such session", hint: "Ask its host to add you." },
  offline: { icon: "wifi-off", title: "Not on this phone yet", hint: "It will load when you have a signal." }
} as const;

export function SessionScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const state = useSession(id);
  const commands = useSessionCommands(id);
  const [sheet, open] = useState<ReactNode>(null);
  const { session, status } = state;

  if (!session) {
    return (
      <Screen title="Session">
        {status === "missing" || status === "offline" ? (
          <Empty {...ABSENCES[status]}>
            <Button label="Try again" icon="refresh-cw" onPress={() => void state.reload()} />
          </Empty>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  const close = () => open(null);
  const live: Live = {
    ...state,
    ...commands,
    session,
    nameOf: indexSessionNames(session),
    open,
    close,
    submit: async (intent) => void ((await commands.attempt(intent)) && close())
  };
  return (
    <LiveContext value={live}>
      <SessionTabs />
      {sheet}
    </LiveContext>
  );
}
